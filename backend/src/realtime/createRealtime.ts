import type { Server as HttpServer } from 'node:http';
import { CONTROLLER_NAMESPACE } from '@foyer/contract/controllerProtocol';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server, type Namespace } from 'socket.io';
import type { Config } from '../config';
import { createPgPool } from '../core/pgPool';
import { ControllerGateway } from './ControllerGateway';

/** Fits a base64-encoded image of `MAX_IMAGE_BYTES`. */
export const MAX_SOCKET_MESSAGE_BYTES = 3_000_000;

// One connection listens and one publishes. A second publisher would reorder events.
const ADAPTER_POOL_SIZE = 2;

export interface Realtime {
  phones: Namespace;
  controllers: ControllerGateway;
  attachServer(httpServer: HttpServer): void;
  /** Disconnects every socket and closes the HTTP server. */
  closeServer(): Promise<void>;
  closePool(): Promise<void>;
}

export function createRealtime(config: Config, logger: Logger): Realtime {
  const pool = createPgPool(config.DATABASE_URL, ADAPTER_POOL_SIZE, logger);
  const server = new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error({ err: error }, 'Socket.IO adapter failed'),
    }),
    // Long polling would require sticky sessions at the load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  return {
    phones: server.of('/'),
    controllers: new ControllerGateway(server.of(CONTROLLER_NAMESPACE)),
    attachServer: (httpServer) => server.attach(httpServer),
    closeServer: () => server.close(),
    closePool: () => pool.end(),
  };
}
