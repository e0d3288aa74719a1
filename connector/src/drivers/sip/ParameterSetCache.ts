import type { RtpPacket } from 'werift';
import { getNalType, listNalUnits, NAL_TYPES } from '../../media/h264';

const FRAGMENT_START_BIT = 0x80;
const HIGHEST_NAL_REF_IDC = 0x60;

/** Returns the type of the NAL unit that starts in `nalUnit`, which may be an FU-A fragment. */
function getStartedNalType(nalUnit: Buffer): number | null {
  const type = getNalType(nalUnit);
  if (type !== NAL_TYPES.fuA) return type;
  return (nalUnit[1] ?? 0) & FRAGMENT_START_BIT ? getNalType(nalUnit.subarray(1)) : null;
}

function createStapA(nalUnits: Buffer[]): Buffer {
  const parts = nalUnits.flatMap((unit) => [
    Buffer.from([unit.length >> 8, unit.length & 0xff]),
    unit,
  ]);
  return Buffer.concat([Buffer.from([HIGHEST_NAL_REF_IDC | NAL_TYPES.stapA]), ...parts]);
}

/** Many panels send the SPS and PPS only once, or only in SDP, but every new viewer needs them. */
export class ParameterSetCache {
  private sps: Buffer | undefined;
  private pps: Buffer | undefined;
  private hasSpsSinceLastSlice = false;
  private lastSliceTimestamp: number | null = null;

  constructor(formatParameters = '') {
    const encodedSets = /sprop-parameter-sets=([^;\s]+)/i.exec(formatParameters)?.[1] ?? '';
    const nalUnits = encodedSets.split(',').map((encodedSet) => Buffer.from(encodedSet, 'base64'));
    this.sps = nalUnits.find((nalUnit) => getNalType(nalUnit) === NAL_TYPES.sps);
    this.pps = nalUnits.find((nalUnit) => getNalType(nalUnit) === NAL_TYPES.pps);
  }

  /** Returns the payload to insert before `packet` if it starts a keyframe without an SPS. */
  inspectPacket({ header, payload }: RtpPacket): Buffer | null {
    let isSpsMissing = false;
    for (const nalUnit of listNalUnits(payload)) {
      if (getNalType(nalUnit) === NAL_TYPES.sps) this.sps = nalUnit;
      if (getNalType(nalUnit) === NAL_TYPES.pps) this.pps = nalUnit;

      const type = getStartedNalType(nalUnit);
      if (type === NAL_TYPES.sps) this.hasSpsSinceLastSlice = true;
      if (type !== NAL_TYPES.idr && type !== NAL_TYPES.slice) continue;
      const isFirstIdrSlice =
        type === NAL_TYPES.idr && header.timestamp !== this.lastSliceTimestamp;
      isSpsMissing ||= isFirstIdrSlice && !this.hasSpsSinceLastSlice;
      this.hasSpsSinceLastSlice = false;
      this.lastSliceTimestamp = header.timestamp;
    }
    return isSpsMissing && this.sps && this.pps ? createStapA([this.sps, this.pps]) : null;
  }
}
