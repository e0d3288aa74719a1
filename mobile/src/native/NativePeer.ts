import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  type RTCRtpSender,
} from 'react-native-webrtc';
import { z } from 'zod';
import type { Peer, PeerOptions } from '../services/webRtc';
import { logError } from '../utils/errors';

const inboundVideoStatsSchema = z.object({
  type: z.literal('inbound-rtp'),
  framesDecoded: z.number(),
});

export class NativePeer implements Peer {
  private readonly connection: RTCPeerConnection;
  private readonly audioSender: RTCRtpSender | null;
  private microphoneStream: MediaStream | null = null;
  private videoStream: MediaStream | null = null;
  private microphoneStart: Promise<boolean> | null = null;
  private isMuted = false;
  private isClosed = false;

  constructor({ iceServers, hasAudio, onIceCandidate, onStateChange, onVideoStream }: PeerOptions) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection = connection;
    this.audioSender = hasAudio
      ? connection.addTransceiver('audio', { direction: 'sendrecv' }).sender
      : null;
    connection.addTransceiver('video', { direction: 'recvonly' });

    connection.addEventListener('icecandidate', (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
      onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    });
    connection.addEventListener('connectionstatechange', () => {
      const state = connection.connectionState;
      // Unlike a browser, react-native-webrtc also reports the state change caused by close().
      if (state !== 'new' && !this.isClosed) onStateChange(state);
    });
    connection.addEventListener('track', ({ track }) => {
      if (track?.kind !== 'video') return;
      this.videoStream = new MediaStream([track]);
      onVideoStream(this.videoStream.toURL());
    });
  }

  async createOffer(): Promise<string> {
    const offer = await this.connection.createOffer();
    await this.connection.setLocalDescription(offer);
    return offer.sdp;
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
  }

  startMicrophone(): Promise<boolean> {
    this.microphoneStart ??= this.attachMicrophone().catch((error: unknown) => {
      logError(error);
      return false;
    });
    return this.microphoneStart;
  }

  setMicrophoneMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    for (const track of this.microphoneStream?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }

  async getDecodedFrameCount(): Promise<number> {
    const report = await this.connection.getStats();
    for (const stats of report.values()) {
      const videoStats = inboundVideoStatsSchema.safeParse(stats).data;
      if (videoStats) return videoStats.framesDecoded;
    }
    return 0;
  }

  close(): void {
    this.isClosed = true;
    this.microphoneStream?.release();
    this.videoStream?.release();
    this.microphoneStream = null;
    this.videoStream = null;
    this.connection.close();
  }

  private async attachMicrophone(): Promise<boolean> {
    if (!this.audioSender) return false;
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    // The call can end while the permission prompt is open.
    if (this.isClosed || !track) {
      stream.release();
      return false;
    }
    this.microphoneStream = stream;
    track.enabled = !this.isMuted;
    await this.audioSender.replaceTrack(track);
    // replaceTrack resolves even if the native call fails.
    return this.audioSender.track === track;
  }
}
