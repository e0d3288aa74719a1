# PostgreSQL and SMTP are external services, named in .env. See docs/deployment.md.
name: foyer

services:
  backend:
    build: .
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      TRUST_PROXY: 1
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    deploy:
      replicas: 2
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - "fetch('http://127.0.0.1:3000/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"
      interval: 15s
      timeout: 5s
      start_period: 60s
    stop_grace_period: 60s
    restart: unless-stopped

  nginx:
    image: nginx:1.28-alpine
    depends_on:
      - backend
    ports:
      - '80:8080'
      - '443:8443'
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./nginx/certs:/etc/nginx/certs:ro
    restart: unless-stopped

  coturn:
    image: coturn/coturn:4.6
    # Docker would otherwise start a proxy for each of the thousands of relay ports.
    network_mode: host
    entrypoint: turnserver
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --static-auth-secret=${TURN_SECRET:?Set TURN_SECRET in .env}
      - --external-ip=${TURN_EXTERNAL_IP:?Set TURN_EXTERNAL_IP in .env}
    volumes:
      - ./coturn/turnserver.conf:/etc/coturn/turnserver.conf:ro
    restart: unless-stopped
