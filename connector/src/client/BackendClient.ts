import { EventEmitter } from 'node:events';
import { acknowledgementSchema } from '@foyer/contract/common';
import {
  CONTROLLER_NAMESPACE,
  controllerReports,
  type ReportName,
  type ReportPayload,
  type ReportResponse,
} from '@foyer/contract/controllerProtocol';
import type { Logger } from 'pino';
import { io, type Socket } from 'socket.io-client';
import { registerCommands, type CommandHandlers } from './commands';
import { ServerClock } from './ServerClock';

const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 5_000;
const MAX_PENDING_RETRY_COUNT = 100;
const TRANSIENT_ERROR_CODES = ['internal_error', 'rate_limited'];

interface BackendClientOptions {
  backendUrl: string;
  serial: string;
  secret: string;
  logger: Logger;
}

/** The backend received a report and acknowledged it with an error. */
export class ReportRejectedError extends Error {
  readonly isTransient: boolean;

  constructor(name: ReportName, { code, message }: { code: string; message: string }) {
    super(`backend rejected ${name} with ${code}: ${message}`);
    this.isTransient = TRANSIENT_ERROR_CODES.includes(code);
  }
}

/** The Socket.IO connection to the backend. A failed connection attempt also emits `disconnect`. */
export class BackendClient extends EventEmitter<{ connect: []; disconnect: [] }> {
  readonly clock = new ServerClock();
  private readonly pendingRetries: (() => Promise<void>)[] = [];
  private socket: Socket | null = null;
  private reconnectTimer?: NodeJS.Timeout;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  constructor(private readonly options: BackendClientOptions) {
    super();
  }

  get isConnected(): boolean {
    return this.socket?.connected ?? false;
  }

  connect(handlers: CommandHandlers): void {
    const { backendUrl, serial, secret, logger } = this.options;
    // Socket.IO's own reconnection replays buffered events, and stops after a rejected handshake
    // or a server-side disconnect. Each attempt therefore uses a new socket.
    const socket = io(new URL(CONTROLLER_NAMESPACE, backendUrl).href, {
      auth: { serial, secret },
      transports: ['websocket'],
      timeout: RESPONSE_TIMEOUT_MS,
      forceNew: true,
      reconnection: false,
    });
    this.socket = socket;
    registerCommands(socket, handlers, logger);
    socket.on('connect', () => this.handleConnect());
    socket.on('connect_error', (error) => this.scheduleReconnect(handlers, error.message));
    socket.on('disconnect', (reason) => this.scheduleReconnect(handlers, reason));
  }

  /** Drops the current connection, which schedules a new one. */
  reconnect(): void {
    if (this.isConnected) this.socket?.disconnect();
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.off().disconnect();
    this.socket = null;
  }

  /** Rejects immediately while disconnected: a report is never buffered. */
  async sendReport<Name extends ReportName>(
    name: Name,
    payload: ReportPayload<Name>,
  ): Promise<ReportResponse<Name>> {
    if (!this.socket?.connected) throw new Error(`cannot send ${name} while disconnected`);
    const response = acknowledgementSchema.parse(
      await this.socket.timeout(RESPONSE_TIMEOUT_MS).emitWithAck<string>(name, payload),
    );
    if (!response.ok) throw new ReportRejectedError(name, response.error);
    return controllerReports[name].response.parse(response.data) as ReportResponse<Name>;
  }

  /** Sends an idempotent report, and queues it for `retryReports` after a transient failure. */
  async sendReportWithRetry<Name extends 'call:snapshot' | 'call:end' | 'media:closed'>(
    name: Name,
    payload: ReportPayload<Name>,
  ): Promise<void> {
    try {
      await this.sendReport(name, payload);
    } catch (error) {
      this.options.logger.debug({ err: error, report: name }, 'report failed');
      if (error instanceof ReportRejectedError && !error.isTransient) return;
      this.pendingRetries.push(() => this.sendReportWithRetry(name, payload));
      if (this.pendingRetries.length > MAX_PENDING_RETRY_COUNT) this.pendingRetries.shift();
    }
  }

  retryReports(): void {
    for (const retryReport of this.pendingRetries.splice(0)) void retryReport();
  }

  private handleConnect(): void {
    this.options.logger.info('connected to the backend');
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.emit('connect');
  }

  private scheduleReconnect(handlers: CommandHandlers, reason: string): void {
    this.close();
    const delayMs = Math.round(this.reconnectDelayMs * (0.5 + Math.random() / 2));
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    this.reconnectTimer = setTimeout(() => this.connect(handlers), delayMs);
    this.options.logger.warn({ reason, delayMs }, 'not connected to the backend');
    this.emit('disconnect');
  }
}
