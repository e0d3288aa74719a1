import type { RtpPacket } from 'werift';
import type { AnnouncementName, Announcements } from '../assets';
import type { PanelCall } from '../drivers/types';
import { AudioSequencer } from '../media/AudioSequencer';
import { playAudio } from '../media/playAudio';

/** The RTP stream to a panel's speaker: the answerer's audio, interrupted by announcements. */
export class PanelAudioOutput {
  private readonly sequencer = new AudioSequencer();
  private readonly abortController = new AbortController();
  private activeAnnouncement: Promise<void> | null = null;

  constructor(
    private readonly panelCall: PanelCall,
    private readonly announcements: Announcements,
  ) {}

  forwardPacket(packet: RtpPacket): void {
    if (!this.activeAnnouncement) this.sendPacket(packet);
  }

  /** Connects the call if it is still ringing. Ignored during another announcement. */
  playAnnouncement(name: AnnouncementName): Promise<void> {
    this.panelCall.acceptCall();
    this.activeAnnouncement ??= playAudio(
      this.announcements[name][this.panelCall.audioCodec],
      (packet) => this.sendPacket(packet),
      this.abortController.signal,
    ).finally(() => {
      this.activeAnnouncement = null;
    });
    return this.activeAnnouncement;
  }

  async waitForAnnouncement(): Promise<void> {
    await Promise.allSettled([this.activeAnnouncement]);
  }

  stop(): void {
    this.abortController.abort();
  }

  private sendPacket(packet: RtpPacket): void {
    this.panelCall.sendAudio(this.sequencer.renumberPacket(packet));
  }
}
