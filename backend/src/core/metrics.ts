import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Realtime } from '../realtime/createRealtime';

export interface Metrics {
  registry: Registry;
  httpRequestSeconds: Histogram<'method' | 'route' | 'status'>;
  socketRequestSeconds: Histogram<'event' | 'result'>;
  pushFailures: Counter<'platform'>;
}

/** Labels hold route templates and codes only, never an id or a name. */
export function createMetrics({ phones, pushConnections, controllers }: Realtime): Metrics {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: 'foyer_connected_sockets',
    help: 'Sockets connected to this node',
    labelNames: ['kind'],
    registers,
    collect() {
      this.set({ kind: 'phone' }, phones.namespace.sockets.size);
      this.set({ kind: 'push' }, pushConnections.namespace.sockets.size);
      this.set({ kind: 'controller' }, controllers.namespace.sockets.size);
    },
  });
  return {
    registry,
    httpRequestSeconds: new Histogram({
      name: 'foyer_http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    socketRequestSeconds: new Histogram({
      name: 'foyer_socket_request_duration_seconds',
      help: 'Duration of acknowledged socket events from phones and controllers',
      labelNames: ['event', 'result'],
      registers,
    }),
    pushFailures: new Counter({
      name: 'foyer_push_failures_total',
      help: 'Push messages that were not accepted for delivery',
      labelNames: ['platform'],
      registers,
    }),
  };
}
