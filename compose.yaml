# The networked set-up. Put TOKEN_SECRET, DATABASE_PASSWORD and S3_SECRET in a .env file beside this one,
# each made with `openssl rand -hex 32`. Any other setting of docs/operating.md can go there too.
services:
  rung:
    build: .
    restart: unless-stopped
    stop_grace_period: 1m
    env_file: .env
    ports: ['127.0.0.1:3001:3001']
    environment:
      TOKEN_SECRET: ${TOKEN_SECRET:?Set it to at least 32 random characters}
      DATABASE_URL: postgres://rung:${DATABASE_PASSWORD:?}@postgres/rung
      REDIS_URL: redis://redis:6379
      S3_ENDPOINT: http://files:8333
      S3_BUCKET: rung
      S3_ACCESS_KEY_ID: rung
      S3_SECRET_ACCESS_KEY: ${S3_SECRET:?}
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }
      bucket: { condition: service_completed_successfully }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment: { POSTGRES_USER: rung, POSTGRES_PASSWORD: '${DATABASE_PASSWORD:?}' }
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck: { test: pg_isready -h 127.0.0.1 -U rung, interval: 2s, retries: 30 }

  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save ''

  files:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -dir=/data -s3 -master.telemetry=false
    environment: { AWS_ACCESS_KEY_ID: rung, AWS_SECRET_ACCESS_KEY: '${S3_SECRET:?}' }
    volumes: ['files:/data']

  bucket:
    image: chrislusf/seaweedfs:4.18
    # It keeps trying, because the store takes a while to start.
    entrypoint:
      - sh
      - -c
      - until printf 's3.bucket.create -name rung\ns3.bucket.list\n' | weed shell -master=files:9333 | grep 'rung.*size'; do sleep 2; done
    depends_on: [files]

volumes:
  database:
  files:
