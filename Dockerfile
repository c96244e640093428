# Packs the project and installs the package, as `npm run test:package` does.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack && mkdir /opt/ovens && tar -xzf oven-production-*.tgz -C /opt/ovens --strip-components=1
WORKDIR /opt/ovens/dist
RUN npm ci --no-audit --no-fund

FROM node:24-bookworm-slim
COPY --from=build /opt/ovens /opt/ovens
RUN install -d -o node -g node -m 700 /data && ln -s /opt/ovens/bin/oven-production.mjs /usr/local/bin/oven-production
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["oven-production"]
CMD ["serve"]
