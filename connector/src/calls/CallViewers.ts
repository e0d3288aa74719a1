import { EventEmitter } from 'node:events';
import type { RtpPacket } from 'werift';
import type { PanelCall, Unsubscribe } from '../drivers/types';
import { CommandError } from '../errors';
import { CachedVideoSource } from '../media/CachedVideoSource';
import type { MediaSession } from '../media/MediaSession';
import type { MediaRequest, MediaSessionRegistry } from '../media/MediaSessionRegistry';
import { prepareOffer } from '../media/offer';

const MAX_VIEWER_COUNT = 4;

/** The media sessions of one call. All receive video; only the answerer's carries audio. */
export class CallViewers extends EventEmitter<{
  answererAudio: [packet: RtpPacket];
  answererActivity: [];
}> {
  private readonly sessionsByViewerId = new Map<string, MediaSession>();
  private readonly video: CachedVideoSource | null;
  private answererId: string | null = null;
  private unsubscribeAudio?: Unsubscribe;

  constructor(
    private readonly panelCall: PanelCall,
    private readonly mediaSessions: MediaSessionRegistry,
  ) {
    super();
    this.video = panelCall.video && new CachedVideoSource(panelCall.video);
  }

  /** Returns the SDP answer. The session replaces any previous one of the same viewer. */
  openSession(request: MediaRequest): Promise<string> {
    const { viewerId, sdp } = request;
    this.assertNoOtherAnswerer(viewerId);
    const previousSession = this.sessionsByViewerId.get(viewerId);
    if (!previousSession && this.sessionsByViewerId.size >= MAX_VIEWER_COUNT) {
      throw new CommandError('viewer_limit');
    }
    const offer = prepareOffer(sdp, {
      audio: this.panelCall.audioCodec,
      video: this.video?.codec ?? null,
    });
    previousSession?.close();

    const session = this.mediaSessions.createSession(request);
    this.sessionsByViewerId.set(viewerId, session);
    session.once('close', () => this.sessionsByViewerId.delete(viewerId));
    session.on('audio', (packet) => {
      if (viewerId === this.answererId) this.emit('answererAudio', packet);
    });
    session.on('activity', () => {
      if (viewerId === this.answererId) this.emit('answererActivity');
    });
    return session.answerOffer(offer, this.video);
  }

  /** Idempotent for the same `answererId`. */
  setAnswerer(answererId: string): void {
    this.assertNoOtherAnswerer(answererId);
    this.answererId = answererId;
    this.unsubscribeAudio ??= this.panelCall.onAudio((packet) => {
      this.sessionsByViewerId.get(answererId)?.sendPacket('audio', packet);
    });
    for (const [viewerId, session] of this.sessionsByViewerId) {
      if (viewerId !== answererId) session.close();
    }
  }

  close(): void {
    this.unsubscribeAudio?.();
    this.video?.close();
    for (const session of this.sessionsByViewerId.values()) session.close();
  }

  private assertNoOtherAnswerer(viewerId: string): void {
    if (this.answererId !== null && this.answererId !== viewerId) {
      throw new CommandError('answered_elsewhere');
    }
  }
}
