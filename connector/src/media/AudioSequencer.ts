import { randomInt } from 'node:crypto';
import { RtpHeader, RtpPacket, uint16Gt } from 'werift';
import { SAMPLES_PER_MS, SAMPLES_PER_PACKET } from './playAudio';

/**
 * Renumbers consecutive G.711 streams as one. Offsets are constant within a stream, so the
 * receiver's jitter buffer can still detect loss and reordering.
 */
export class AudioSequencer {
  private ssrc: number | null = null;
  private sequenceOffset = 0;
  private timestampOffset = 0;
  private lastSequenceNumber = randomInt(2 ** 15);
  private endTimestamp = randomInt(2 ** 31);
  /** The monotonic time at which the newest packet finishes playing. */
  private endTime = performance.now();

  renumberPacket({ header, payload }: RtpPacket): RtpPacket {
    const isNewStream = header.ssrc !== this.ssrc;
    if (isNewStream) this.startStream(header);
    const sequenceNumber = (header.sequenceNumber + this.sequenceOffset) & 0xffff;
    const timestamp = (header.timestamp + this.timestampOffset) >>> 0;
    if (uint16Gt(sequenceNumber, this.lastSequenceNumber)) {
      this.lastSequenceNumber = sequenceNumber;
      this.endTimestamp = timestamp + payload.length;
      this.endTime = performance.now() + payload.length / SAMPLES_PER_MS;
    }
    const marker = isNewStream || header.marker;
    return new RtpPacket(new RtpHeader({ sequenceNumber, timestamp, marker }), payload);
  }

  private startStream({ ssrc, sequenceNumber, timestamp }: RtpHeader): void {
    // The RTP clock also advances while nothing is sent (RFC 3550, 5.1).
    const gapSampleCount = Math.max(0, performance.now() - this.endTime) * SAMPLES_PER_MS;
    const gapPacketCount = Math.floor(gapSampleCount / SAMPLES_PER_PACKET);
    this.ssrc = ssrc;
    this.sequenceOffset = this.lastSequenceNumber + 1 - sequenceNumber;
    this.timestampOffset = this.endTimestamp + gapPacketCount * SAMPLES_PER_PACKET - timestamp;
  }
}
