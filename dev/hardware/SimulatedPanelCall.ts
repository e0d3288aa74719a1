import { EventEmitter } from 'node:events';
import type { RtpPacket } from 'werift';
import type { PanelCall, Unsubscribe } from '../../connector/src/drivers/types';
import { AudioSequencer } from '../../connector/src/media/AudioSequencer';
import { playAudio } from '../../connector/src/media/playAudio';
import { readAsset, readClipFrames } from './assets';
import { ClipVideoSource } from './ClipVideoSource';
import type { SimulatedSpeaker } from './SimulatedSpeaker';

const CLIP_FRAMES = readClipFrames('visitor-1.ivf');
const SNAPSHOT = readAsset('visitor-1.jpg');
const VOICE_SAMPLES = readAsset('visitor-voice.ul');

export type PanelCallState = 'idle' | 'ringing' | 'connected';

export interface PanelSettings {
  isVideoEnabled: boolean;
}

/** A call with early media: video and the visitor's voice are both sent while it rings. */
export class SimulatedPanelCall implements PanelCall {
  readonly audioCodec = 'PCMU';
  readonly video = new ClipVideoSource(CLIP_FRAMES, () => this.settings.isVideoEnabled);
  state: PanelCallState = 'ringing';
  private readonly events = new EventEmitter<{ audio: [RtpPacket]; hangUp: [] }>();
  private readonly abortController = new AbortController();

  constructor(
    readonly relay: number,
    readonly dialCode: string | null,
    private readonly speaker: SimulatedSpeaker,
    private readonly settings: PanelSettings,
  ) {}

  startRinging(): void {
    void this.playVoice();
  }

  acceptCall(): void {
    if (this.state === 'ringing') this.state = 'connected';
  }

  hangUp(): void {
    this.state = 'idle';
    this.abortController.abort();
    this.video.stop();
  }

  hangUpFromPanel(): void {
    if (this.state === 'idle') return;
    this.hangUp();
    this.events.emit('hangUp');
  }

  sendAudio(packet: RtpPacket): void {
    if (this.state !== 'idle') this.speaker.playPayload(packet.payload);
  }

  onAudio(listener: (packet: RtpPacket) => void): Unsubscribe {
    this.events.on('audio', listener);
    return () => this.events.off('audio', listener);
  }

  onHangUp(listener: () => void): void {
    this.events.once('hangUp', listener);
  }

  async captureSnapshot(): Promise<Buffer> {
    return SNAPSHOT;
  }

  private async playVoice(): Promise<void> {
    const { signal } = this.abortController;
    const sequencer = new AudioSequencer();
    while (!signal.aborted) {
      await playAudio(
        VOICE_SAMPLES,
        (packet) => this.events.emit('audio', sequencer.renumberPacket(packet)),
        signal,
      );
    }
  }
}
