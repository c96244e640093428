# Packs the project and installs the package, as `npm run test:package` does.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN mkdir /opt/ovens && npm pack --pack-destination /opt/ovens
WORKDIR /opt/ovens
RUN echo '{ "allowScripts": { "better-sqlite3": true, "bcrypt": true, "@scarf/scarf": false } }' > package.json \
  && npm install --no-audit --no-fund ./oven-production-*.tgz && rm ./*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/ovens /opt/ovens
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/ovens/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=8000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["oven-production"]
CMD ["serve"]
