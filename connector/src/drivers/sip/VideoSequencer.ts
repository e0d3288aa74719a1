import { RtpHeader, RtpPacket, uint16Gt } from 'werift';
import { ParameterSetCache } from './ParameterSetCache';

/** 40 ms of the 90 kHz video clock. */
const FRAME_TICKS = 3_600;
const MAX_REORDER_DISTANCE = 100;

/** Returns `to - from` as a signed 16-bit value. */
function getSequenceDistance(from: number, to: number): number {
  return ((to - from) << 16) >> 16;
}

/** Numbers a panel's video as one stream, across inserted parameter sets and changes of SSRC. */
export class VideoSequencer {
  private readonly parameterSets: ParameterSetCache;
  private ssrc: number | null = null;
  private sequenceOffset = 0;
  private timestampOffset = 0;
  /** The source's sequence number of the packet that followed the newest insertion. */
  private insertionSequenceNumber: number | null = null;
  private newestHeader: RtpHeader | null = null;

  constructor(formatParameters?: string) {
    this.parameterSets = new ParameterSetCache(formatParameters);
  }

  /** Returns the packets to forward in place of `packet`. */
  renumberPacket(packet: RtpPacket): RtpPacket[] {
    const { header, payload } = packet;
    if (header.ssrc !== this.ssrc) this.startSource(header);
    const insertedPayload = this.parameterSets.inspectPacket(packet);
    if (!insertedPayload) return [this.createPacket(header, payload, header.marker)];

    const insertedPacket = this.createPacket(header, insertedPayload, false);
    this.sequenceOffset++;
    this.insertionSequenceNumber = header.sequenceNumber;
    return [insertedPacket, this.createPacket(header, payload, header.marker)];
  }

  private startSource({ ssrc, sequenceNumber, timestamp }: RtpHeader): void {
    this.ssrc = ssrc;
    this.insertionSequenceNumber = null;
    if (!this.newestHeader) return;
    this.sequenceOffset = this.newestHeader.sequenceNumber + 1 - sequenceNumber;
    this.timestampOffset = this.newestHeader.timestamp + FRAME_TICKS - timestamp;
  }

  /** A reordered packet from before the newest insertion keeps the previous offset. */
  private mapSequenceNumber(sequenceNumber: number): number {
    const distance = getSequenceDistance(
      sequenceNumber,
      this.insertionSequenceNumber ?? sequenceNumber,
    );
    if (Math.abs(distance) > MAX_REORDER_DISTANCE) this.insertionSequenceNumber = null;
    return (sequenceNumber + this.sequenceOffset - (distance > 0 ? 1 : 0)) & 0xffff;
  }

  private createPacket(source: RtpHeader, payload: Buffer, marker: boolean): RtpPacket {
    const sequenceNumber = this.mapSequenceNumber(source.sequenceNumber);
    const timestamp = (source.timestamp + this.timestampOffset) >>> 0;
    const header = new RtpHeader({ sequenceNumber, timestamp, marker });
    if (!this.newestHeader || uint16Gt(sequenceNumber, this.newestHeader.sequenceNumber)) {
      this.newestHeader = header;
    }
    return new RtpPacket(header, payload);
  }
}
