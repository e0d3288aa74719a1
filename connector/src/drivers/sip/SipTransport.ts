import type { Socket as UdpSocket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';
import { createServer, type Server, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import type { Logger } from 'pino';
import sip from 'sip';
import { bindUdpSocket } from './bindUdpSocket';
import type { SipConfig } from './config';
import { readStreamMessages } from './readStreamMessages';

const MAX_CONNECTIONS_PER_ADDRESS = 32;
/** Exceeds both the longest registration interval and the longest call. */
const IDLE_TIMEOUT_MS = 900_000;
const KEEP_ALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelay: 30_000, noDelay: true };

/** The path on which a message arrived. It is the only way to send one. */
export interface Flow {
  protocol: 'UDP' | 'TCP' | 'TLS';
  remoteAddress: string;
  remotePort: number;
  /** The connector's `address:port`. */
  localHost: string;
  sendMessage(message: object): void;
}

/**
 * Owns the SIP sockets. The transports in `sip` resolve and connect to hosts that a message names,
 * and neither report a bind error nor close their connections. This one only accepts and responds.
 */
export class SipTransport extends EventEmitter<{
  message: [text: string, flow: Flow];
  flowClose: [flow: Flow];
}> {
  private readonly servers: Server[] = [];
  private readonly connections = new Set<Socket>();
  private udpSocket: UdpSocket | null = null;

  constructor(
    private readonly address: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  async start({ tls, port, panels }: SipConfig): Promise<void> {
    if (tls) {
      const options = { ...KEEP_ALIVE_OPTIONS, cert: tls.certificate, key: tls.key };
      const server = createTlsServer(options, (socket) => this.readConnection('TLS', socket));
      server.on('tlsClientError', (error, socket) => {
        this.logger.warn({ reason: error.message }, 'SIP TLS handshake failed');
        socket.destroy();
      });
      await this.startServer(server, tls.port);
    }
    if (panels.some((panel) => panel.unencryptedAddress)) {
      const server = createServer(KEEP_ALIVE_OPTIONS, (socket) =>
        this.readConnection('TCP', socket),
      );
      await this.startServer(server, port);
      await this.startUdpSocket(port);
    }
  }

  async stop(): Promise<void> {
    const listeners = [...this.servers.splice(0), ...(this.udpSocket ? [this.udpSocket] : [])];
    this.udpSocket = null;
    for (const connection of this.connections) connection.destroy();
    await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  }

  private async startUdpSocket(port: number): Promise<void> {
    this.udpSocket = await bindUdpSocket(this.address, port, this.logger);
    this.udpSocket.on('message', (datagram, remote) => {
      // `send` throws for port 0.
      if (remote.port === 0) return;
      this.emit('message', datagram.toString('latin1'), {
        protocol: 'UDP',
        remoteAddress: remote.address,
        remotePort: remote.port,
        localHost: `${this.address}:${port}`,
        sendMessage: (message) => {
          const payload = Buffer.from(sip.stringify(message), 'latin1');
          this.udpSocket?.send(payload, remote.port, remote.address);
        },
      });
    });
  }

  private async startServer(server: Server, port: number): Promise<void> {
    server.on('connection', (socket) => this.trackConnection(socket));
    await once(server.listen(port, this.address), 'listening');
    server.on('error', (error) =>
      this.logger.warn({ err: error }, 'cannot accept a SIP connection'),
    );
    this.servers.push(server);
  }

  private trackConnection(socket: Socket): void {
    const peerConnections = [...this.connections].filter(
      ({ remoteAddress }) => remoteAddress === socket.remoteAddress,
    );
    if (peerConnections.length >= MAX_CONNECTIONS_PER_ADDRESS) socket.destroy();
    this.connections.add(socket);
    socket.once('close', () => this.connections.delete(socket));
  }

  private readConnection(protocol: Flow['protocol'], socket: Socket): void {
    const flow: Flow = {
      protocol,
      remoteAddress: socket.remoteAddress ?? '',
      remotePort: socket.remotePort ?? 0,
      localHost: `${this.address}:${socket.localPort}`,
      sendMessage(message) {
        if (socket.writable) socket.write(sip.stringify(message), 'latin1');
      },
    };
    socket
      .setTimeout(IDLE_TIMEOUT_MS, () => socket.destroy())
      .on('error', (error) => this.logger.info({ reason: error.message }, 'SIP connection failed'))
      .once('close', () => this.emit('flowClose', flow));
    readStreamMessages(socket, (text) => this.emit('message', text, flow));
  }
}
