import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../support/listenOnLoopback';

/** A TCP proxy that represents a site's internet connection. */
export class TcpProxy {
  rejectedConnectionCount = 0;
  private isOnline = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.handleConnection(socket));

  constructor(private readonly backendPort: number) {}

  /** Returns the proxy's URL. */
  start() {
    return listenOnLoopback(this.server);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (!isOnline) for (const socket of this.sockets) socket.destroy();
  }

  stop() {
    this.setOnline(false);
    this.server.close();
  }

  private handleConnection(socket: Socket) {
    if (!this.isOnline) {
      this.rejectedConnectionCount++;
      socket.destroy();
      return;
    }
    this.sockets.add(socket);
    pipeline(socket, connect(this.backendPort, '127.0.0.1'), socket, () =>
      this.sockets.delete(socket),
    );
  }
}
