FROM node:20.20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20.20-bookworm-slim
WORKDIR /app
COPY --from=build /tmp/rung-*.tgz /tmp/
RUN npm init --yes && SCARF_ANALYTICS=false npm install /tmp/rung-*.tgz && install -d -o node -m 700 /data
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data PATH=/app/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 3001
HEALTHCHECK --start-period=60s CMD node -e "fetch('http://127.0.0.1:3001/api/v1/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["rung", "serve"]
