import { EventEmitter } from 'node:events';
import { vi } from 'vitest';
import { RtpHeader, RtpPacket } from 'werift';
import type {
  AudioCodec,
  CameraDriver,
  InputChange,
  PanelCall,
  PanelDriver,
  PanelListener,
  RelayDriver,
  VideoCodec,
} from '../../src/drivers/types';

export const VP8_KEYFRAME = Buffer.from('100000009d012a8002e001', 'hex');
export const VP8_DELTA_FRAME = Buffer.from('1001000000000000000000', 'hex');

export function createPacket(payload: Buffer | string, header: Partial<RtpHeader> = {}) {
  return new RtpPacket(new RtpHeader(header), Buffer.from(payload));
}

export function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

class FakeRtpSource {
  private readonly events = new EventEmitter();
  private sequenceNumber = 0;

  onPacket(listener: (packet: RtpPacket) => void) {
    this.events.on('packet', listener);
    return () => this.events.off('packet', listener);
  }

  emitPayload(payload: Buffer | string) {
    const sequenceNumber = ++this.sequenceNumber;
    const packet = createPacket(payload, { sequenceNumber, timestamp: sequenceNumber * 3_000 });
    this.events.emit('packet', packet);
  }
}

export class FakeVideoStream extends FakeRtpSource {
  requestKeyframe = vi.fn();
  close = vi.fn(async () => undefined);
  endStream = () => {};

  constructor(readonly codec: VideoCodec = { name: 'VP8' }) {
    super();
  }

  onEnd(listener: () => void) {
    this.endStream = listener;
  }
}

export class FakePanelCall implements PanelCall {
  relay = 1;
  dialCode: string | null = '12';
  audioCodec: AudioCodec = 'PCMU';
  video: FakeVideoStream | null = new FakeVideoStream();
  state = 'new';
  readonly microphone = new FakeRtpSource();
  readonly receivedPackets: RtpPacket[] = [];
  captureSnapshot: PanelCall['captureSnapshot'] = async () => Buffer.from('visitor');
  hangUpFromPanel = () => {};

  get receivedAudio() {
    return Buffer.concat(this.receivedPackets.map(({ payload }) => payload));
  }

  startRinging() {
    this.state = 'ringing';
  }

  acceptCall() {
    this.state = 'connected';
  }

  hangUp() {
    this.state = 'ended';
  }

  sendAudio(packet: RtpPacket) {
    if (this.state !== 'ended') this.receivedPackets.push(packet);
  }

  onAudio(listener: (packet: RtpPacket) => void) {
    return this.microphone.onPacket(listener);
  }

  onHangUp(listener: () => void) {
    this.hangUpFromPanel = listener;
  }
}

function createListeningDriver<Listener>() {
  return {
    listener: undefined as Listener,
    async start(listener: Listener) {
      this.listener = listener;
    },
    stop: vi.fn(async () => undefined),
  };
}

function createRelayDriver() {
  return {
    supportsPulseSeconds: true,
    pulseRelay: vi.fn<RelayDriver['pulseRelay']>(async () => 'pulsed'),
    checkConnection: vi.fn<RelayDriver['checkConnection']>(async () => undefined),
  };
}

export function createFakeDrivers() {
  const relay = createRelayDriver();
  const secondRelay = createRelayDriver();
  const cameraStream = new FakeVideoStream();
  const camera = {
    key: 'gate',
    name: 'Gate',
    captureSnapshot: vi.fn<CameraDriver['captureSnapshot']>(async () => Buffer.from('gate')),
    checkConnection: vi.fn<CameraDriver['checkConnection']>(async () => undefined),
    openStream: vi.fn<CameraDriver['openStream']>(async () => cameraStream),
  };
  const panel = {
    ...createListeningDriver<PanelListener>(),
    testPanels: vi.fn<PanelDriver['testPanels']>(async () => [
      { name: 'Front panel', status: 'passed', detail: 'Registered' },
    ]),
  };
  const inputs = createListeningDriver<(change: InputChange) => void>();
  const relays = new Map([
    [1, relay],
    [2, secondRelay],
  ]);
  const drivers = { panel, relays, cameras: [camera], inputs };
  return { drivers, panel, relay, secondRelay, camera, cameraStream, inputs };
}
