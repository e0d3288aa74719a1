import { EventEmitter } from 'node:events';
import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import { HEARTBEAT_INTERVAL_MS } from '@foyer/contract/timing';
import type { Logger } from 'pino';
import { ReportRejectedError, type BackendClient } from './BackendClient';

interface HeartbeatOptions {
  backend: BackendClient;
  getStatus(): ReportPayload<'controller:heartbeat'>;
  logger: Logger;
}

/** Reports the controller's status, and synchronizes the server clock from each response. */
export class Heartbeat extends EventEmitter<{ success: []; failure: [] }> {
  private intervalTimer?: NodeJS.Timeout;

  constructor(private readonly options: HeartbeatOptions) {
    super();
  }

  start(): void {
    this.intervalTimer = setInterval(() => void this.reportStatus(), HEARTBEAT_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.intervalTimer);
  }

  /** Sends a heartbeat if connected. Never rejects. */
  async reportStatus(): Promise<void> {
    const { backend, logger } = this.options;
    if (!backend.isConnected) return;
    try {
      await this.measureRoundTripMs();
      this.emit('success');
    } catch (error) {
      logger.warn({ err: error }, 'heartbeat failed');
      // A heartbeat without a response indicates a half-open TCP connection.
      if (!(error instanceof ReportRejectedError)) backend.reconnect();
      this.emit('failure');
    }
  }

  async measureRoundTripMs(): Promise<number> {
    const { backend, getStatus } = this.options;
    const sentAt = performance.now();
    const { serverTime } = await backend.sendReport('controller:heartbeat', getStatus());
    const receivedAt = performance.now();
    backend.clock.addSample(Date.parse(serverTime), sentAt, receivedAt);
    return receivedAt - sentAt;
  }
}
