# One machine: the database, a server and a worker, with photos on a shared volume. Put a TLS proxy in front.
# Not run by the project's checks, which have no Docker engine. Settings come from .env: see docs/deployment.md.
x-outfit: &outfit
  build: .
  # The server and the worker need the same settings, CHANNEL3_API_KEY included.
  env_file: .env
  environment:
    DATABASE_URL: postgres://outfit:${POSTGRES_PASSWORD:?set it in .env}@database/outfit
  volumes:
    - data:/data
  depends_on:
    database:
      condition: service_healthy
  init: true
  restart: unless-stopped
  # A scan in hand may take 30 s to finish.
  stop_grace_period: 40s

services:
  database:
    image: pgvector/pgvector:pg18
    environment:
      POSTGRES_USER: outfit
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username outfit
      interval: 5s
    restart: unless-stopped

  server:
    <<: *outfit
    command: serve
    ports:
      - 127.0.0.1:8787:8787

  worker:
    <<: *outfit
    command: worker

volumes:
  database:
  data:
