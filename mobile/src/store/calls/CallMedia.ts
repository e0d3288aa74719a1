import { CALL_DISCONNECT_TIMEOUT_MS, VIDEO_TIMEOUT_MS } from '@foyer/contract/timing';
import { create } from 'zustand';
import { MediaConnection } from '../../api/MediaConnection';
import type { Peer, PeerState } from '../../services/webRtc';
import { logError } from '../../utils/errors';
import type { TrackedCall } from './callStore';
import { observeVideoFrames } from './videoFrames';

const REOPEN_DELAY_MS = 2_000;

export interface CallMediaState {
  connectionState: 'connecting' | 'connected' | 'reconnecting';
  streamUrl: string | null;
  /** True while frames are being decoded. */
  hasVideo: boolean;
  /** True from `VIDEO_TIMEOUT_MS` after Answer. */
  isVideoDue: boolean;
  isMicrophoneUnavailable: boolean;
}

export const useCallMediaStore = create<CallMediaState>(() => ({
  connectionState: 'connecting',
  streamUrl: null,
  hasVideo: false,
  isVideoDue: false,
  isMicrophoneUnavailable: false,
}));

type Timer = ReturnType<typeof setTimeout>;

/** The media of one call, across as many connections as network failures make necessary. */
export class CallMedia {
  private connection: MediaConnection | null = null;
  /** Null until the offer and answer have been exchanged. */
  private peer: Peer | null = null;
  private isActive = false;
  private isMuted = false;
  private stopObservingFrames?: () => void;
  private reopenTimer?: Timer;
  private videoTimer?: Timer;
  private disconnectTimer?: Timer;

  constructor(
    readonly callId: string,
    private readonly onDisconnectTimeout: () => void,
  ) {}

  /** Replaces any previous connection. */
  async openConnection(): Promise<void> {
    this.closeConnection();
    const connection = new MediaConnection(
      { callId: this.callId },
      {
        onStateChange: (state) => {
          if (this.connection === connection) this.handlePeerState(state);
        },
        onVideoStream: (streamUrl) => {
          if (this.connection === connection) useCallMediaStore.setState({ streamUrl });
        },
      },
    );
    this.connection = connection;
    try {
      await connection.open();
      if (connection.peer) this.attachPeer(connection.peer);
    } catch (error) {
      if (this.connection !== connection) return;
      logError(error);
      this.closeConnection();
      this.scheduleReopen();
    }
  }

  applyCall({ phase, isMuted }: TrackedCall): void {
    this.isMuted = isMuted;
    this.peer?.setMicrophoneMuted(isMuted);
    if (phase === 'ringing') return;
    this.videoTimer ??= setTimeout(
      () => useCallMediaStore.setState({ isVideoDue: true }),
      VIDEO_TIMEOUT_MS,
    );
    if (phase !== 'active' || this.isActive) return;

    this.isActive = true;
    this.updateDisconnectTimer();
    // A phone that exceeded the viewer limit while ringing is accepted as the answerer.
    if (this.connection) this.startMicrophone().catch(logError);
    else void this.openConnection();
  }

  close(): void {
    this.closeConnection();
    clearTimeout(this.videoTimer);
    clearTimeout(this.disconnectTimer);
    useCallMediaStore.setState(useCallMediaStore.getInitialState());
  }

  private attachPeer(peer: Peer): void {
    this.peer = peer;
    peer.setMicrophoneMuted(this.isMuted);
    this.stopObservingFrames = observeVideoFrames(peer, (hasVideo) =>
      useCallMediaStore.setState({ hasVideo }),
    );
    this.startMicrophone().catch(logError);
  }

  private async startMicrophone(): Promise<void> {
    const { peer } = this;
    if (!peer || !this.isActive) return;
    const isStarted = await peer.startMicrophone();
    if (peer !== this.peer) return;
    useCallMediaStore.setState({ isMicrophoneUnavailable: !isStarted });
  }

  private closeConnection(): void {
    const { connection } = this;
    this.connection = null;
    this.peer = null;
    clearTimeout(this.reopenTimer);
    this.stopObservingFrames?.();
    connection?.close();
    useCallMediaStore.setState({ streamUrl: null, hasVideo: false });
    this.setConnected(false);
  }

  private handlePeerState(state: PeerState): void {
    if (state === 'connecting') return;
    this.setConnected(state === 'connected');
    // The delay lets a `disconnected` peer recover by itself.
    if (state === 'connected') clearTimeout(this.reopenTimer);
    else this.scheduleReopen();
  }

  private scheduleReopen(): void {
    clearTimeout(this.reopenTimer);
    this.reopenTimer = setTimeout(() => this.openConnection(), REOPEN_DELAY_MS);
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected) useCallMediaStore.setState({ connectionState: 'connected' });
    else if (useCallMediaStore.getState().connectionState === 'connected') {
      useCallMediaStore.setState({ connectionState: 'reconnecting' });
    }
    this.updateDisconnectTimer();
  }

  private updateDisconnectTimer(): void {
    if (useCallMediaStore.getState().connectionState === 'connected') {
      clearTimeout(this.disconnectTimer);
      this.disconnectTimer = undefined;
    } else if (this.isActive) {
      this.disconnectTimer ??= setTimeout(this.onDisconnectTimeout, CALL_DISCONNECT_TIMEOUT_MS);
    }
  }
}
