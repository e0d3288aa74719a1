import type { Peer, PeerOptions, WebRtc } from '../../mobile/src/services/webRtc';

class FakePeer implements Peer {
  isMicrophoneStarted = false;
  isMicrophoneMuted = false;
  isClosed = false;
  private decodedFrameCount = 0;

  constructor(
    readonly options: PeerOptions,
    private readonly webRtc: FakeWebRtc,
  ) {}

  async createOffer(): Promise<string> {
    return 'fake-offer';
  }

  async acceptAnswer(): Promise<void> {
    this.options.onVideoStream('fake-stream');
    this.options.onStateChange('connected');
  }

  async startMicrophone(): Promise<boolean> {
    this.isMicrophoneStarted = this.webRtc.isMicrophoneAvailable;
    return this.isMicrophoneStarted;
  }

  setMicrophoneMuted(isMuted: boolean): void {
    this.isMicrophoneMuted = isMuted;
  }

  async getDecodedFrameCount(): Promise<number> {
    if (this.webRtc.isVideoAvailable) this.decodedFrameCount++;
    return this.decodedFrameCount;
  }

  close(): void {
    this.isClosed = true;
  }
}

export class FakeWebRtc implements WebRtc {
  readonly peers: FakePeer[] = [];
  isVideoAvailable = true;
  isMicrophoneAvailable = true;

  createPeer(options: PeerOptions): Peer {
    const peer = new FakePeer(options, this);
    this.peers.push(peer);
    return peer;
  }
}
