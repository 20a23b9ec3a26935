# The networked set-up. Put TOKEN_SECRET, DATABASE_PASSWORD and S3_SECRET in a .env file beside this one.
services:
  rung:
    build: .
    restart: unless-stopped
    ports: ['127.0.0.1:3001:3001']
    environment:
      PUBLIC_URL: ${PUBLIC_URL:-http://localhost:3001}
      TOKEN_SECRET: ${TOKEN_SECRET:?Set it to at least 32 random characters}
      DATABASE_URL: postgres://rung:${DATABASE_PASSWORD:?}@postgres/rung
      REDIS_URL: redis://redis:6379
      S3_ENDPOINT: http://files:8333
      S3_BUCKET: rung
      S3_ACCESS_KEY_ID: rung
      S3_SECRET_ACCESS_KEY: ${S3_SECRET:?}
      SMTP_URL: ${SMTP_URL:-}
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-0}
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
    image: chrislusf/seaweedfs
    restart: unless-stopped
    command: server -dir=/data -s3 -master.telemetry=false
    environment: { AWS_ACCESS_KEY_ID: rung, AWS_SECRET_ACCESS_KEY: '${S3_SECRET:?}' }
    volumes: ['files:/data']

  bucket:
    image: chrislusf/seaweedfs
    entrypoint: sh -c "echo 's3.bucket.create -name rung' | weed shell -master=files:9333"
    depends_on: [files]

volumes:
  database:
  files:
