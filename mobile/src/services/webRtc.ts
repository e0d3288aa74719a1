import type { IceCandidate, IceServer } from '@foyer/contract/media';

export type PeerState = 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerOptions {
  iceServers: IceServer[];
  /** Adds a send-and-receive audio transceiver with no track. Video is always receive-only. */
  hasAudio: boolean;
  onIceCandidate(candidate: IceCandidate): void;
  onStateChange(state: PeerState): void;
  /** `streamUrl` is the value that `VideoView` renders. */
  onVideoStream(streamUrl: string): void;
}

export interface Peer {
  /** Sets the local description and returns its SDP. */
  createOffer(): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  /** Sends the microphone without renegotiation. Resolves false if it is unavailable. */
  startMicrophone(): Promise<boolean>;
  setMicrophoneMuted(isMuted: boolean): void;
  getDecodedFrameCount(): Promise<number>;
  /** Closes the connection and releases the microphone. */
  close(): void;
}

export interface WebRtc {
  createPeer(options: PeerOptions): Peer;
}
