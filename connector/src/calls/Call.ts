import { randomUUID } from 'node:crypto';
import type { ReportResponse } from '@foyer/contract/controllerProtocol';
import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contract/timing';
import type { Logger } from 'pino';
import type { AnnouncementName, Announcements } from '../assets';
import { ReportRejectedError, type BackendClient } from '../client/BackendClient';
import type { PanelCall } from '../drivers/types';
import { describeError } from '../errors';
import { encodeImage } from '../media/images';
import type { MediaRequest, MediaSessionRegistry } from '../media/MediaSessionRegistry';
import { CallViewers } from './CallViewers';
import { PanelAudioOutput } from './PanelAudioOutput';

export interface CallDependencies {
  announcements: Announcements;
  backend: BackendClient;
  mediaSessions: MediaSessionRegistry;
  logger: Logger;
}

/** The signalling and deadlines of one panel call. */
export class Call {
  readonly sessionId = randomUUID();
  private readonly backend: BackendClient;
  private readonly logger: Logger;
  private readonly viewers: CallViewers;
  private readonly audioOutput: PanelAudioOutput;
  private state: 'starting' | 'ringing' | 'answered' | 'ended' = 'starting';
  private wasDoorOpened = false;
  private startReport?: Promise<void>;
  private deadlineTimer?: NodeJS.Timeout;
  private backendTimer?: NodeJS.Timeout;
  private mediaTimer?: NodeJS.Timeout;

  constructor(
    private readonly panelCall: PanelCall,
    { announcements, backend, mediaSessions, logger }: CallDependencies,
    private readonly onHangUp: () => void,
  ) {
    this.backend = backend;
    this.logger = logger.child({ sessionId: this.sessionId });
    this.audioOutput = new PanelAudioOutput(panelCall, announcements);
    this.viewers = new CallViewers(panelCall, mediaSessions);
    this.viewers.on('answererAudio', (packet) => this.audioOutput.forwardPacket(packet));
    this.viewers.on('answererActivity', () => this.mediaTimer?.refresh());
  }

  get isEnded(): boolean {
    return this.state === 'ended';
  }

  start(): void {
    this.panelCall.onHangUp(() => void this.abort('panel hung up'));
    if (!this.backend.isConnected) {
      this.end('backend is disconnected');
      return;
    }
    this.startBackendTimer();
    this.reportStart();
    this.panelCall.startRinging();
    void this.uploadSnapshot();
  }

  /** Also called after a reconnect, when the response carries any state that the call missed. */
  reportStart(): void {
    this.startReport = this.sendStartReport();
  }

  /** Ends the call unless the backend responds to a `call:start` before the timeout. */
  startBackendTimer(): void {
    this.backendTimer ??= this.scheduleEnd('backend timeout', CALL_DISCONNECT_TIMEOUT_MS);
  }

  openSession(request: MediaRequest): Promise<string> {
    return this.viewers.openSession(request);
  }

  connectAnswerer(viewerId: string, callDeadline: string): void {
    this.viewers.setAnswerer(viewerId);
    this.state = 'answered';
    this.setDeadline(callDeadline);
    this.mediaTimer ??= this.scheduleEnd('media timeout', CALL_DISCONNECT_TIMEOUT_MS);
    this.panelCall.acceptCall();
  }

  announceDoorOpen(): void {
    this.wasDoorOpened = true;
    this.playAnnouncement('door-open');
  }

  /** Closes the media sessions immediately, and hangs up after any announcement. */
  end(reason: string): void {
    const isUnanswered = this.state === 'starting' || this.state === 'ringing';
    if (isUnanswered && !this.wasDoorOpened) this.playAnnouncement('nobody-available');
    this.releaseResources(reason);
  }

  /** Hangs up without waiting for an announcement, and reports `call:end`. */
  async abort(reason: string): Promise<void> {
    this.audioOutput.stop();
    if (this.isEnded) return;
    this.releaseResources(reason);
    await this.reportEnd();
  }

  private releaseResources(reason: string): void {
    this.logger.info({ reason }, 'call ended');
    this.state = 'ended';
    for (const timer of [this.deadlineTimer, this.backendTimer, this.mediaTimer]) {
      clearTimeout(timer);
    }
    this.viewers.close();
    void this.audioOutput.waitForAnnouncement().then(() => {
      this.panelCall.hangUp();
      this.onHangUp();
    });
  }

  private async sendStartReport(): Promise<void> {
    try {
      const response = await this.backend.sendReport('call:start', {
        sessionId: this.sessionId,
        relay: this.panelCall.relay,
        dialCode: this.panelCall.dialCode,
        sentAt: this.backend.clock.getDateTime(),
      });
      if (!this.isEnded) this.applyStartResponse(response);
    } catch (error) {
      this.logger.warn({ err: error }, 'call:start failed');
      if (error instanceof ReportRejectedError && this.state === 'starting') this.end('rejected');
    }
  }

  private applyStartResponse(response: ReportResponse<'call:start'>): void {
    clearTimeout(this.backendTimer);
    this.backendTimer = undefined;
    if (response.status === 'answered') {
      this.connectAnswerer(response.viewerId, response.callDeadline);
    } else if (response.status !== 'ringing') {
      this.end(response.status);
    } else if (this.state !== 'answered') {
      // The state check matters because `call:answered` can overtake a `ringing` response.
      this.state = 'ringing';
      this.setDeadline(response.ringDeadline);
    }
  }

  private async reportEnd(): Promise<void> {
    await this.startReport;
    await this.backend.sendReportWithRetry('call:end', { sessionId: this.sessionId });
  }

  private async uploadSnapshot(): Promise<void> {
    try {
      const jpeg = await this.panelCall.captureSnapshot();
      if (!jpeg) return;
      await this.startReport;
      const payload = { sessionId: this.sessionId, ...encodeImage(jpeg) };
      await this.backend.sendReportWithRetry('call:snapshot', payload);
    } catch (error) {
      this.logger.warn({ reason: describeError(error) }, 'snapshot failed');
    }
  }

  private playAnnouncement(name: AnnouncementName): void {
    this.audioOutput.playAnnouncement(name).catch((error: unknown) => {
      this.logger.error({ err: error, announcement: name }, 'announcement failed');
    });
  }

  private setDeadline(deadline: string): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = this.scheduleEnd('deadline', this.backend.clock.getRemainingMs(deadline));
  }

  private scheduleEnd(reason: string, delayMs: number): NodeJS.Timeout {
    return setTimeout(() => {
      this.end(reason);
      void this.reportEnd();
    }, delayMs);
  }
}
