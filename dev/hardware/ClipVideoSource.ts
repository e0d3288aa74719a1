import { EventEmitter } from 'node:events';
import { RtpHeader, RtpPacket } from 'werift';
import type { Unsubscribe, VideoCodec, VideoSource } from '../../connector/src/drivers/types';
import { FRAME_RATE } from './assets';

const MAX_PAYLOAD_BYTES = 1_100;
const CLOCK_TICKS_PER_MS = 90;
/** The S bit of the VP8 payload descriptor (RFC 7741, 4.2). */
const START_OF_PARTITION = 0x10;

/** Plays VP8 frames in a loop as RTP, while it has a listener. */
export class ClipVideoSource implements VideoSource {
  readonly codec: VideoCodec = { name: 'VP8' };
  private readonly events = new EventEmitter<{ packet: [RtpPacket] }>();
  private frameTimer?: NodeJS.Timeout;
  private frameIndex = 0;
  private sequenceNumber = 0;

  constructor(
    private readonly frames: Buffer[],
    private readonly isEnabled: () => boolean = () => true,
  ) {}

  onPacket(listener: (packet: RtpPacket) => void): Unsubscribe {
    this.events.on('packet', listener);
    this.frameTimer ??= setInterval(() => this.sendFrame(), 1000 / FRAME_RATE);
    return () => {
      this.events.off('packet', listener);
      if (this.events.listenerCount('packet') === 0) this.stop();
    };
  }

  /** Restarts the clip, because only its first frame is a keyframe. */
  requestKeyframe(): void {
    this.frameIndex = 0;
    this.frameTimer?.refresh();
    this.sendFrame();
  }

  stop(): void {
    clearInterval(this.frameTimer);
    this.frameTimer = undefined;
  }

  private sendFrame(): void {
    const frame = this.frames[this.frameIndex];
    if (!frame || !this.isEnabled()) return;
    this.frameIndex = (this.frameIndex + 1) % this.frames.length;
    const timestamp = Math.round(performance.now() * CLOCK_TICKS_PER_MS) >>> 0;
    for (let offset = 0; offset < frame.length; offset += MAX_PAYLOAD_BYTES) {
      const endOffset = offset + MAX_PAYLOAD_BYTES;
      const descriptor = Buffer.of(offset === 0 ? START_OF_PARTITION : 0);
      const payload = Buffer.concat([descriptor, frame.subarray(offset, endOffset)]);
      this.sequenceNumber = (this.sequenceNumber + 1) & 0xffff;
      const marker = endOffset >= frame.length;
      const header = new RtpHeader({ sequenceNumber: this.sequenceNumber, timestamp, marker });
      this.events.emit('packet', new RtpPacket(header, payload));
    }
  }
}
