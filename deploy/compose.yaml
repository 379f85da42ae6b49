# One server on SQLite, behind Caddy, which gets and renews the certificate. Put .env beside this file.
name: cargo-booking

services:
  server:
    build: ..
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      TRUSTED_PROXIES: 172.30.77.0/24
    volumes:
      - data:/data
    read_only: true
    tmpfs: /tmp
    cap_drop: [ALL]
    security_opt: ["no-new-privileges:true"]
    ulimits:
      nofile: 65536
    stop_grace_period: 40s
    logging: &rotated
      driver: local

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?put DOMAIN=cargo.example.com in .env}
      SERVERS: server:3000
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging: *rotated

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.77.0/24

volumes:
  data:
  certificates:
