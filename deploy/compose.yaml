name: couples-household

x-database-url: &database-url postgres://household:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/household

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: household
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username household
      interval: 5s

  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    environment:
      DATABASE_URL: *database-url
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # Safe because only Caddy can reach this service: it publishes no port.
      TRUSTED_PROXIES: 1
      SIGN_UP: ${SIGN_UP:-on}
      SUPPORT_URL: ${SUPPORT_URL:-}
    depends_on:
      database: { condition: service_healthy }
    logging:
      driver: local

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  backup:
    image: postgres:17
    restart: unless-stopped
    init: true
    entrypoint: ['sh', '-c', 'while sh /backup.sh; do sleep 86400; done']
    environment:
      DATABASE_URL: *database-url
      BACKUP_DIR: /backups
      BACKUPS_KEPT: ${BACKUPS_KEPT:-14}
    volumes:
      - ./backup.sh:/backup.sh:ro
      - ./backups:/backups
    depends_on:
      database: { condition: service_healthy }

volumes:
  database:
  certificates:
