import { EventEmitter } from 'node:events';
import type { IceCandidate as IceCandidateInit } from '@foyer/contract/media';
import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contract/timing';
import {
  IceCandidate,
  MediaStream,
  RTCPeerConnection,
  RtpHeader,
  RtpPacket,
  type PeerConfig,
  type RTCRtpSender,
  type RTCRtpTransceiver,
  type SessionDescription,
} from 'werift';
import type { VideoSource } from '../drivers/types';
import { CommandError, describeError } from '../errors';
import { hasIpAddress } from './offer';

interface MediaSessionEvents {
  audio: [packet: RtpPacket];
  /** The phone sent authenticated RTP or RTCP. A phone without a microphone sends only RTCP. */
  activity: [];
  /** Precedes `close` if the backend does not already know that the session has ended. */
  abort: [reason: string];
  close: [];
}

/** The WebRTC connection to one phone. */
export class MediaSession extends EventEmitter<MediaSessionEvents> {
  private readonly peer: RTCPeerConnection;
  private readonly stream = new MediaStream();
  private readonly senders = new Map<string, RTCRtpSender>();
  private negotiation?: Promise<string>;
  private inactivityTimer?: NodeJS.Timeout;
  private isClosed = false;
  private readonly connectTimer = setTimeout(
    () => this.abort('peer did not connect'),
    CALL_DISCONNECT_TIMEOUT_MS,
  );

  constructor(iceConfig: Partial<PeerConfig>) {
    super();
    this.peer = new RTCPeerConnection({ ...iceConfig, bundlePolicy: 'max-bundle' });
    this.peer.onRemoteTransceiverAdded.subscribe((transceiver) => this.addSender(transceiver));
    this.peer.onTrack.subscribe((track) => {
      if (track.kind === 'audio') {
        track.onReceiveRtp.subscribe((packet) => this.emit('audio', packet));
      }
    });
    this.peer.connectionStateChange.subscribe((state) => {
      if (state === 'failed') this.abort('peer connection failed');
    });
  }

  /** Returns the SDP answer to an offer from `prepareOffer`, and sends `video` once connected. */
  async answerOffer(offer: SessionDescription, video: VideoSource | null): Promise<string> {
    this.assertOpen();
    this.negotiation = this.negotiateAnswer(offer, video);
    const sdp = await this.negotiation.catch((error: unknown) => {
      this.close();
      throw new CommandError('invalid_offer', error);
    });
    this.assertOpen();
    return sdp;
  }

  async addCandidates(candidates: IceCandidateInit[]): Promise<void> {
    for (const { candidate } of candidates) {
      // Every section is bundled on the transport of the first.
      const candidateInit = { candidate, sdpMLineIndex: 0 };
      if (hasIpAddress(IceCandidate.fromJSON(candidateInit))) {
        await this.peer.addIceCandidate(candidateInit);
      }
    }
  }

  sendPacket(kind: 'audio' | 'video', { header, payload }: RtpPacket): void {
    const sender = this.senders.get(kind);
    if (this.isClosed || sender?.transport?.state !== 'connected') return;
    // Starts with the first packet, because a phone that receives nothing need not send RTCP.
    this.inactivityTimer ??= setTimeout(
      () => this.abort('peer stopped responding'),
      CALL_DISCONNECT_TIMEOUT_MS,
    );
    // sendRtp mutates the header, and the source's header extensions were not negotiated here.
    const { sequenceNumber, timestamp, marker } = header;
    sender
      .sendRtp(new RtpPacket(new RtpHeader({ sequenceNumber, timestamp, marker }), payload))
      .catch((error: unknown) => this.abort(describeError(error)));
  }

  abort(reason: string): void {
    if (this.isClosed) return;
    this.emit('abort', reason);
    this.close();
  }

  /** Stops the media immediately. The session's owner then calls `releaseSockets`. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.connectTimer);
    clearTimeout(this.inactivityTimer);
    this.emit('close');
    this.removeAllListeners();
  }

  async releaseSockets(): Promise<void> {
    // werift leaks the sockets that it binds if it is closed while gathering candidates.
    await Promise.allSettled([this.negotiation]);
    await this.peer.close();
  }

  private assertOpen(): void {
    if (this.isClosed) throw new CommandError('media_session_closed');
  }

  private addSender(transceiver: RTCRtpTransceiver): void {
    transceiver.setDirection(transceiver.kind === 'audio' ? 'sendrecv' : 'sendonly');
    transceiver.sender.setStreams([this.stream]);
    this.senders.set(transceiver.kind, transceiver.sender);
  }

  private async negotiateAnswer(
    offer: SessionDescription,
    video: VideoSource | null,
  ): Promise<string> {
    const codecs = Object.fromEntries(offer.media.map(({ kind, rtp }) => [kind, rtp.codecs]));
    this.peer.setConfiguration({ codecs });
    await this.peer.setRemoteDescription({ type: 'offer', sdp: offer.string });
    for (const transport of this.peer.dtlsTransports) {
      transport.onRtp.subscribe(() => this.handleActivity());
      transport.onRtcp.subscribe(() => this.handleActivity());
      transport.onStateChange.subscribe((state) => {
        if (state === 'connected') this.handleConnect(video);
        if (state === 'closed') this.abort('peer closed the connection');
      });
    }
    const answer = await this.peer.setLocalDescription(await this.peer.createAnswer());
    return answer.string;
  }

  private handleConnect(video: VideoSource | null): void {
    clearTimeout(this.connectTimer);
    if (this.isClosed || !video) return;
    const unsubscribe = video.onPacket((packet) => this.sendPacket('video', packet));
    this.once('close', unsubscribe);
    this.senders.get('video')?.onPictureLossIndication.subscribe(() => video.requestKeyframe());
    video.requestKeyframe();
  }

  private handleActivity(): void {
    if (this.isClosed) return;
    this.inactivityTimer?.refresh();
    this.emit('activity');
  }
}
