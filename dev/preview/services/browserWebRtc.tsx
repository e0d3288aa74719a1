import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { VideoViewProps } from '../../../mobile/src/services/views';
import type { Peer, PeerOptions, WebRtc } from '../../../mobile/src/services/webRtc';

declare global {
  interface Window {
    /** The open connections, whose statistics the acceptance tests read. */
    peerConnections: Set<RTCPeerConnection>;
  }
}

window.peerConnections = new Set();
const videoStreams = new Map<string, MediaStream>();

class BrowserPeer implements Peer {
  private readonly connection: RTCPeerConnection;
  private readonly audioSender: RTCRtpSender | null;
  private readonly speaker = Object.assign(new Audio(), { autoplay: true });
  private readonly videoStream = new MediaStream();
  private microphoneTrack: MediaStreamTrack | undefined;
  private isMuted = false;

  constructor({ iceServers, hasAudio, onIceCandidate, onStateChange, onVideoStream }: PeerOptions) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    connection.addTransceiver('video', { direction: 'recvonly' });
    this.audioSender = hasAudio ? connection.addTransceiver('audio').sender : null;
    connection.onicecandidate = ({ candidate }) => {
      if (candidate?.candidate) {
        onIceCandidate({
          candidate: candidate.candidate,
          sdpMid: candidate.sdpMid,
          sdpMLineIndex: candidate.sdpMLineIndex,
        });
      }
    };
    connection.onconnectionstatechange = () => {
      if (connection.connectionState !== 'new') onStateChange(connection.connectionState);
    };
    connection.ontrack = ({ track }) => {
      if (track.kind === 'audio') {
        this.speaker.srcObject = new MediaStream([track]);
        return;
      }
      this.videoStream.addTrack(track);
      videoStreams.set(this.videoStream.id, this.videoStream);
      onVideoStream(this.videoStream.id);
    };
    this.connection = connection;
    window.peerConnections.add(connection);
  }

  async createOffer(): Promise<string> {
    const offer = await this.connection.createOffer();
    await this.connection.setLocalDescription(offer);
    return String(offer.sdp);
  }

  acceptAnswer(sdp: string): Promise<void> {
    return this.connection.setRemoteDescription({ type: 'answer', sdp });
  }

  async startMicrophone(): Promise<boolean> {
    try {
      [this.microphoneTrack] = (
        await navigator.mediaDevices.getUserMedia({ audio: true })
      ).getTracks();
      this.setMicrophoneMuted(this.isMuted);
      await this.audioSender?.replaceTrack(this.microphoneTrack ?? null);
      return true;
    } catch (error) {
      console.warn('The microphone is unavailable:', error);
      this.microphoneTrack?.stop();
      return false;
    }
  }

  setMicrophoneMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (this.microphoneTrack) this.microphoneTrack.enabled = !isMuted;
  }

  async getDecodedFrameCount(): Promise<number> {
    const reports = [...(await this.connection.getStats()).values()];
    return (
      reports.find((report) => report.type === 'inbound-rtp' && report.kind === 'video')
        ?.framesDecoded ?? 0
    );
  }

  close(): void {
    this.microphoneTrack?.stop();
    this.connection.close();
    videoStreams.delete(this.videoStream.id);
    window.peerConnections.delete(this.connection);
  }
}

export const browserWebRtc: WebRtc = { createPeer: (options) => new BrowserPeer(options) };

export function BrowserVideoView({ streamUrl, objectFit, style }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = videoStreams.get(streamUrl) ?? null;
  }, [streamUrl]);
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ width: '100%', height: '100%', objectFit }}
      />
    </View>
  );
}
