import type { RtpPacket } from 'werift';
import { AudioSequencer } from '../../media/AudioSequencer';
import { playAudio } from '../../media/playAudio';
import { fetchSnapshot } from '../http/fetchSnapshot';
import type { AudioCodec, PanelCall, Unsubscribe, VideoSource } from '../types';
import type { CallMedia } from './CallMedia';
import type { PanelConfig } from './config';
import type { Dialog } from './Dialog';
import { PanelVideo } from './PanelVideo';
import { createTone } from './tones';

export class SipPanelCall implements PanelCall {
  readonly relay: number;
  readonly audioCodec: AudioCodec;
  readonly video: VideoSource | null;
  private readonly sequencer = new AudioSequencer();
  private ringback: AbortController | null = null;

  constructor(
    private readonly panel: PanelConfig,
    readonly dialCode: string | null,
    private readonly dialog: Dialog,
    private readonly media: CallMedia,
  ) {
    const { audio, video } = media.initialOffer;
    this.relay = panel.relay;
    this.audioCodec = audio.codec;
    this.video = media.video && new PanelVideo(dialog, media.video, video?.formatParameters);
    dialog.once('end', () => this.ringback?.abort());
  }

  startRinging(): void {
    if (this.dialog.state !== 'early' || this.ringback) return;
    const hasEarlyMedia = this.panel.earlyMedia && this.video !== null;
    this.dialog.sendRinging(hasEarlyMedia);
    if (hasEarlyMedia) void this.playRingback();
  }

  acceptCall(): void {
    this.ringback?.abort();
    this.dialog.acceptInvite();
  }

  hangUp(): void {
    this.dialog.hangUp();
  }

  sendAudio(packet: RtpPacket): void {
    this.media.audio.sendPacket(this.sequencer.renumberPacket(packet));
  }

  onAudio(listener: (packet: RtpPacket) => void): Unsubscribe {
    this.media.audio.on('packet', listener);
    return () => this.media.audio.off('packet', listener);
  }

  onHangUp(listener: () => void): void {
    this.dialog.once('remoteHangUp', listener);
  }

  async captureSnapshot(): Promise<Buffer | null> {
    return this.panel.snapshot ? fetchSnapshot(this.panel.snapshot) : null;
  }

  /** A panel does not generate its own ringback tone during early media (RFC 3960, 3.2). */
  private async playRingback(): Promise<void> {
    this.ringback = new AbortController();
    const { signal } = this.ringback;
    const samples = createTone('ringback', this.audioCodec);
    while (!signal.aborted) await playAudio(samples, (packet) => this.sendAudio(packet), signal);
  }
}
