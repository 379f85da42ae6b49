# One server on SQLite, behind Caddy, which gets and renews the certificate. Put .env beside this file.
name: cargo-booking

services:
  server:
    build: ..
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      # Both IPv4 and IPv6, since Caddy may come by either.
      HOST: "::"
      PORT: 3000
      DATA_DIR: /data
      TRUSTED_PROXIES: 172.30.77.0/24,fd5c:a760:b00c:77::/64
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
    # Without it, Docker relays IPv6 users from the gateway's address, and they all share one sign-in limit.
    enable_ipv6: true
    ipam:
      config:
        - subnet: 172.30.77.0/24
        - subnet: fd5c:a760:b00c:77::/64

volumes:
  data:
  certificates:
