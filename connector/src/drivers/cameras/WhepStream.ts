import { EventEmitter } from 'node:events';
import { RTCPeerConnection, useH264, type RtpPacket } from 'werift';
import { createIceConfig } from '../../media/iceConfig';
import type { CameraStream, Unsubscribe, VideoCodec } from '../types';
import { MEDIAMTX_ADDRESS, requestMediaMtx } from './requestMediaMtx';

const INACTIVITY_TIMEOUT_MS = 15_000;

/** One WHEP session with MediaMTX. It has no audio section, so a camera's audio is never read. */
export class WhepStream implements CameraStream {
  readonly codec: VideoCodec = { name: 'H264' };
  private readonly events = new EventEmitter<{ packet: [RtpPacket]; end: [] }>();
  private readonly peer: RTCPeerConnection;
  private readonly inactivityTimer = setTimeout(
    () => this.events.emit('end'),
    INACTIVITY_TIMEOUT_MS,
  );
  private sessionPath: string | null = null;

  constructor(private readonly port: number) {
    // Full ICE connects about 300 ms sooner than ICE-lite. The loopback URL only displaces werift's
    // default, a public STUN server: openSession disables STUN before candidates are gathered.
    const iceServers = [{ urls: [`stun:${MEDIAMTX_ADDRESS}:${port}`] }];
    this.peer = new RTCPeerConnection({
      ...createIceConfig(iceServers, MEDIAMTX_ADDRESS),
      codecs: { video: [useH264()] },
    });
  }

  /** Resolves before ICE connects, so that the viewer's handshake runs concurrently. */
  async openSession(pathName: string): Promise<void> {
    const { dtlsTransport } = this.peer.addTransceiver('video', { direction: 'recvonly' });
    dtlsTransport.iceTransport.connection.stunServer = undefined;
    dtlsTransport.onRtp.subscribe((packet) => {
      this.inactivityTimer.refresh();
      this.events.emit('packet', packet);
    });
    dtlsTransport.onStateChange.subscribe((state) => {
      if (state === 'closed' || state === 'failed') this.events.emit('end');
    });

    const offer = await this.peer.setLocalDescription(await this.peer.createOffer());
    const { status, headers, body } = await requestMediaMtx(this.port, `/${pathName}/whep`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/sdp' },
      body: offer.string,
    });
    if (status === 404) throw new Error(`MediaMTX has no stream on the path ${pathName}`);
    this.sessionPath = headers.get('location');
    await this.peer.setRemoteDescription({ type: 'answer', sdp: body });
  }

  onPacket(listener: (packet: RtpPacket) => void): Unsubscribe {
    this.events.on('packet', listener);
    return () => this.events.off('packet', listener);
  }

  onEnd(listener: () => void): void {
    this.events.once('end', listener);
  }

  requestKeyframe(): void {
    // MediaMTX does not forward keyframe requests to an RTSP source.
  }

  async close(): Promise<void> {
    clearTimeout(this.inactivityTimer);
    this.events.removeAllListeners();
    await this.peer.close();
    // MediaMTX reads from the camera until the session is deleted.
    if (this.sessionPath) await requestMediaMtx(this.port, this.sessionPath, { method: 'DELETE' });
  }
}
