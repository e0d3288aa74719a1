import type { DeviceEventCode, TestItem } from '@foyer/contract/controllerProtocol';
import type { RtpPacket } from 'werift';

export type Unsubscribe = () => void;

export type AudioCodec = 'PCMU' | 'PCMA';

export interface VideoCodec {
  name: 'H264' | 'VP8';
  /** The source's SDP `a=fmtp` parameters. */
  formatParameters?: string;
}

/** Encoded video as RTP. Listeners share each packet and must not mutate it. */
export interface VideoSource {
  codec: VideoCodec;
  onPacket(listener: (packet: RtpPacket) => void): Unsubscribe;
  requestKeyframe(): void;
}

/** One call from a door panel. */
export interface PanelCall {
  /** The relay of the entrance that the panel is mounted at. */
  relay: number;
  /** The dialled unit, or null for a call that names no unit. */
  dialCode: string | null;
  audioCodec: AudioCodec;
  /** Null for an audio-only panel. */
  video: VideoSource | null;
  /** Signals ringing, and starts early media where the panel allows it. */
  startRinging(): void;
  /** Connects the call, so that audio can flow in both directions. Idempotent. */
  acceptCall(): void;
  /** Rejects a ringing call or ends a connected one. Idempotent; does not invoke `onHangUp`. */
  hangUp(): void;
  /** Sends G.711 in `audioCodec`. The driver sets the payload type and SSRC. */
  sendAudio(packet: RtpPacket): void;
  onAudio(listener: (packet: RtpPacket) => void): Unsubscribe;
  /** Invoked once if the panel ends the call. */
  onHangUp(listener: () => void): void;
  /** Returns a JPEG, or null if the panel has no snapshot source. */
  captureSnapshot(): Promise<Buffer | null>;
}

export interface DeviceEventInput {
  code: DeviceEventCode;
  detail: string;
  relay: number | null;
}

export interface PanelListener {
  handleCall(call: PanelCall): void;
  /** Resolves with whether the door opened. */
  handleKeypadCode(relay: number, code: string): Promise<boolean>;
  handleDeviceEvent(event: DeviceEventInput): void;
}

/** The result of one self-test check. */
export type CheckResult = Omit<TestItem, 'name'>;

export interface PanelDriver {
  start(listener: PanelListener): Promise<void>;
  stop(): Promise<void>;
  /** Returns one or more report items for each panel. */
  testPanels(): Promise<TestItem[]>;
}

export interface RelayDriver {
  /** False where the pulse length is configured on the device. */
  supportsPulseSeconds: boolean;
  /**
   * Asks the device for a pulse that the device itself times. Resolves `unknown` if the request
   * was sent but no response arrived, and rejects if the relay definitely did not pulse.
   * `signal` aborts when the command expires; no request may be sent after that.
   */
  pulseRelay(pulseSeconds: number, signal: AbortSignal): Promise<'pulsed' | 'unknown'>;
  /** Rejects if the device is unreachable or rejects the credentials. It never pulses. */
  checkConnection(): Promise<void>;
}

export interface CameraStream extends VideoSource {
  /** Invoked once if the source ends the stream. */
  onEnd(listener: () => void): void;
  close(): Promise<void>;
}

export interface CameraDriver {
  key: string;
  name: string;
  /** Returns a JPEG. */
  captureSnapshot(): Promise<Buffer>;
  /** Rejects if the camera is unreachable. */
  checkConnection(): Promise<void>;
  openStream(): Promise<CameraStream>;
}

/** The state of a door contact (active when open), an exit button, a tamper switch or an input. */
export interface InputChange {
  type: 'door' | 'exit' | 'tamper' | 'input';
  relay: number;
  name: string;
  isActive: boolean;
}

export interface InputDriver {
  start(listener: (change: InputChange) => void): Promise<void>;
  stop(): Promise<void>;
}

export interface Drivers {
  panel: PanelDriver | null;
  /** Keyed by relay number, 1 to 8. */
  relays: Map<number, RelayDriver>;
  cameras: CameraDriver[];
  inputs: InputDriver | null;
}
