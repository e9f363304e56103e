# Not built by the project's checks, which have no Docker engine. It installs the package that they do test.
FROM node:24-slim AS build
WORKDIR /checkout
COPY . .
RUN mv "$(npm run -s pack:server)" /outfit.tgz

FROM node:24-slim
RUN --mount=from=build,source=/outfit.tgz,target=/outfit.tgz \
  npm install --global /outfit.tgz && npm cache clean --force && install -d -o node -g node /data
USER node
ENV OUTFIT_HOME=/data OUTFIT_MODELS=/data/models
EXPOSE 8787
ENTRYPOINT ["outfit"]
CMD ["serve"]
