import { Vp8RtpPayload, type RtpPacket } from 'werift';
import type { VideoCodec } from '../drivers/types';

const NAL_TYPE_MASK = 0x1f;
const NAL_TYPE_SPS = 7;
const NAL_TYPE_STAP_A = 24;
/** A one-byte payload descriptor and the ten-byte keyframe header. */
const MIN_VP8_KEYFRAME_BYTES = 11;

/** Lists the packet's own type, or the types that a STAP-A aggregates (RFC 6184, 5.7.1). */
function listNalTypes(payload: Buffer): number[] {
  const packetType = (payload[0] ?? 0) & NAL_TYPE_MASK;
  if (packetType !== NAL_TYPE_STAP_A) return [packetType];
  const types: number[] = [];
  for (let offset = 1; offset + 2 < payload.length; offset += 2 + payload.readUInt16BE(offset)) {
    types.push(payload.readUInt8(offset + 2) & NAL_TYPE_MASK);
  }
  return types;
}

/** True if a decoder without prior state can start at this packet. */
export function isKeyframeStart(codec: VideoCodec, { payload }: RtpPacket): boolean {
  if (codec.name === 'H264') return listNalTypes(payload).includes(NAL_TYPE_SPS);
  return payload.length >= MIN_VP8_KEYFRAME_BYTES && Vp8RtpPayload.deSerialize(payload).isKeyframe;
}
