FROM node:20.20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20.20-bookworm-slim
WORKDIR /opt/rung
COPY --from=build /tmp/rung-*.tgz /tmp/
RUN npm init --yes && SCARF_ANALYTICS=false npm install /tmp/rung-*.tgz && install -d -o node -m 700 /data
ENV HOST=0.0.0.0 DATA_DIR=/data PATH=/opt/rung/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 3001
CMD ["rung", "serve"]
