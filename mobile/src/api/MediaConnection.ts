import type { IceCandidate } from '@foyer/contract/media';
import { getServices } from '../services';
import type { Peer, PeerOptions } from '../services/webRtc';
import { logError } from '../utils/errors';
import {
  addIceCandidates,
  closeMediaSession,
  listIceServers,
  postOffer,
  type MediaSource,
} from './media';

/** One WebRTC session with a call or a camera, negotiated through the media endpoints. */
export class MediaConnection {
  peer: Peer | null = null;
  private mediaSessionId: string | null = null;
  private readonly pendingCandidates: IceCandidate[] = [];
  private isClosed = false;

  constructor(
    private readonly source: MediaSource,
    private readonly listeners: Pick<PeerOptions, 'onStateChange' | 'onVideoStream'>,
  ) {}

  /** Call `close` even if this rejects. `close` may be called while it is in progress. */
  async open(): Promise<void> {
    const iceServers = await listIceServers();
    if (this.isClosed) return;
    const peer = getServices().webRtc.createPeer({
      ...this.listeners,
      iceServers,
      hasAudio: 'callId' in this.source,
      onIceCandidate: (candidate) => {
        this.pendingCandidates.push(candidate);
        this.sendPendingCandidates();
      },
    });
    this.peer = peer;

    const mediaSession = await postOffer(this.source, await peer.createOffer());
    if (this.isClosed) return closeMediaSession(mediaSession.id);
    this.mediaSessionId = mediaSession.id;
    this.sendPendingCandidates();
    await peer.acceptAnswer(mediaSession.sdp);
  }

  close(): void {
    this.isClosed = true;
    this.peer?.close();
    this.peer = null;
    if (this.mediaSessionId) closeMediaSession(this.mediaSessionId).catch(logError);
    this.mediaSessionId = null;
  }

  private sendPendingCandidates(): void {
    if (!this.mediaSessionId || this.pendingCandidates.length === 0) return;
    addIceCandidates(this.mediaSessionId, this.pendingCandidates.splice(0)).catch(logError);
  }
}
