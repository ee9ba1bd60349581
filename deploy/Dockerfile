# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
RUN npm install --global --prefix /opt/app /tmp/couples-household-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/app /opt/app
RUN install -d -o node -g node /data /backups
ENV PATH=/opt/app/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data BACKUP_DIR=/backups NODE_ENV=production
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 3000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["couples-household"]
