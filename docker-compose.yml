# The large set-up on one machine. Copy .env.example to .env and fill it in. Only Caddy is reachable from outside.
name: ovens

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  caddy:
    <<: *service
    image: caddy:2.11
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN:?set DOMAIN in .env}
      UPSTREAMS: server:8000
      ADMIN_SOCKET: /tmp/admin.sock
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    networks: [front]

  server:
    <<: *service
    build: .
    init: true
    stop_grace_period: 30s
    environment:
      PUBLIC_URL: https://${DOMAIN}
      TRUST_PROXY: '1'
      # The password crosses only the `storage` network. Between machines, use DATABASE_CA_FILE instead.
      DATABASE_URL: mysql://ovens:${MYSQL_PASSWORD}@mysql:3306/ovens?allowPublicKeyRetrieval=true
      REDIS_URL: redis://:${REDIS_PASSWORD}@redis:6379
      S3_ENDPOINT: http://files:8333
      S3_BUCKET: ovens
      S3_ACCESS_KEY_ID: ovens
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY}
      BACKUP_DIR: /backups
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    volumes:
      - server:/data
      - ${BACKUP_FOLDER:-./backups}:/backups
    networks: [front, storage]
    depends_on:
      mysql: { condition: service_healthy }
      redis: { condition: service_started }
      bucket: { condition: service_completed_successfully }

  mysql:
    <<: *service
    image: mysql:9.6
    command: [--skip-log-bin, --mysqlx=OFF]
    environment:
      MYSQL_ROOT_PASSWORD: ${MYSQL_ROOT_PASSWORD:?set MYSQL_ROOT_PASSWORD in .env}
      MYSQL_DATABASE: ovens
      MYSQL_USER: ovens
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?set MYSQL_PASSWORD in .env}
    volumes: [mysql:/var/lib/mysql]
    networks: [storage]
    healthcheck:
      # Over TCP, which MySQL opens only once its first set-up is over.
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 5s
      start_period: 120s

  redis:
    <<: *service
    image: valkey/valkey:9.1
    command: [valkey-server, --save, '', --requirepass, '${REDIS_PASSWORD:?set REDIS_PASSWORD in .env}']
    networks: [storage]

  files:
    <<: *service
    image: &seaweed chrislusf/seaweedfs:4.18
    # Only S3 asks for a key, so the rest listens inside the container alone.
    command:
      - server
      - -dir=/data
      - -ip=127.0.0.1
      - -ip.bind=127.0.0.1
      - -master.telemetry=false
      - -master.volumePreallocate=false
      - -s3
      - -s3.ip.bind=0.0.0.0
      - -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: ovens
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?set S3_SECRET_ACCESS_KEY in .env}
    volumes: [files:/data]
    networks: [storage]
    healthcheck:
      test: [CMD, wget, -q, -O, /dev/null, 'http://127.0.0.1:8333/healthz']
      interval: 5s
      start_period: 60s

  # Makes the bucket, and has each file flushed to disk before it is acknowledged.
  bucket:
    image: *seaweed
    network_mode: service:files
    entrypoint: [sh, -c]
    command:
      - |
        weed shell -master=127.0.0.1:9333 <<END
        s3.bucket.create -name ovens
        fs.configure -locationPrefix=/buckets/ovens/ -fsync -apply
        END
    depends_on:
      files: { condition: service_healthy }

networks:
  front:
  storage:
    internal: true

volumes:
  caddy:
  server:
  mysql:
  files:
