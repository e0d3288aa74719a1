import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { CONTROLLER_NAMESPACE } from '@foyer/contract/controllerProtocol';
import { PUSH_PING_INTERVAL_MS, PUSH_SOCKET_PATH } from '@foyer/contract/push';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server, type ServerOptions } from 'socket.io';
import type { Config } from '../config';
import type { BackgroundTasks } from '../core/BackgroundTasks';
import { MAX_PUSH_SOCKET_MESSAGE_BYTES, MAX_SOCKET_MESSAGE_BYTES } from '../core/limits';
import { AdapterPool } from './AdapterPool';
import { ControllerGateway } from './ControllerGateway';
import { RoomGateway } from './RoomGateway';

/** A phone in Doze mode can be slow to respond to a ping. */
const PUSH_PING_TIMEOUT_MS = 60_000;

// Long polling would require sticky sessions at the load balancer.
const SERVER_OPTIONS: Partial<ServerOptions> = { transports: ['websocket'], serveClient: false };

export interface Realtime {
  phones: RoomGateway;
  pushConnections: RoomGateway;
  controllers: ControllerGateway;
  adapterPool: AdapterPool;
  attachServers(httpServer: HttpServer): void;
  /** Disconnects every socket, and resolves once the HTTP server has no connections. */
  closeServers(): Promise<void>;
}

/** Resolves once this node receives the events of other nodes. */
export async function createRealtime(
  config: Config,
  logger: Logger,
  activeRequests: BackgroundTasks,
): Promise<Realtime> {
  const adapterPool = new AdapterPool(config.DATABASE_URL, logger);
  const server = new Server({
    ...SERVER_OPTIONS,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool as unknown as Pool, {
      errorHandler: (error) => logger.error({ err: error }, 'Socket.IO adapter failed'),
    }),
  });
  // The ping interval is a setting of the server, so push connections need their own.
  const pushServer = new Server({
    ...SERVER_OPTIONS,
    maxHttpBufferSize: MAX_PUSH_SOCKET_MESSAGE_BYTES,
    path: PUSH_SOCKET_PATH,
    pingInterval: PUSH_PING_INTERVAL_MS,
    pingTimeout: PUSH_PING_TIMEOUT_MS,
  });
  const phones = new RoomGateway(server.sockets, server.sockets, 'phones');
  const pushConnections = new RoomGateway(pushServer.sockets, server.sockets, 'push');
  const controllers = new ControllerGateway(server.of(CONTROLLER_NAMESPACE), activeRequests);

  await once(adapterPool, 'listening');
  // Events were lost while this node was not listening. Every client refetches when it reconnects.
  adapterPool.on('listening', () => {
    for (const { namespace } of [phones, pushConnections, controllers]) {
      for (const socket of namespace.sockets.values()) socket.conn.close();
    }
  });

  return {
    phones,
    pushConnections,
    controllers,
    adapterPool,
    attachServers(httpServer) {
      server.attach(httpServer);
      pushServer.attach(httpServer);
    },
    async closeServers() {
      await Promise.all([server.close(), pushServer.close()]);
    },
  };
}
