FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build
# Only the server's dependencies, at the versions that the tests ran on.
RUN npm ci --omit=dev --workspaces=false --ignore-scripts --no-audit --no-fund

FROM node:24-bookworm-slim
# Valhalla, which finds routes, needs libbsd.
RUN apt-get update && apt-get install -y --no-install-recommends libbsd0 && rm -rf /var/lib/apt/lists/*
COPY --from=build /source/package.json /opt/cargo-booking/package.json
COPY --from=build /source/node_modules /opt/cargo-booking/node_modules
COPY --from=build /source/dist /opt/cargo-booking/dist
RUN ln -s /opt/cargo-booking/dist/cli.js /usr/local/bin/cargo-booking && install -d -o node -g node -m 700 /data
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:' + process.env.PORT + '/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["cargo-booking"]
CMD ["serve"]
