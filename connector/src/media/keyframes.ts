import { Vp8RtpPayload, type RtpPacket } from 'werift';
import type { VideoCodec } from '../drivers/types';
import { getNalType, listNalUnits, NAL_TYPES } from './h264';

/** A one-byte payload descriptor and the ten-byte keyframe header. */
const MIN_VP8_KEYFRAME_BYTES = 11;

/** True if a decoder without prior state can start at this packet. */
export function isKeyframeStart(codec: VideoCodec, { payload }: RtpPacket): boolean {
  if (codec.name === 'H264') {
    return listNalUnits(payload).some((nalUnit) => getNalType(nalUnit) === NAL_TYPES.sps);
  }
  return payload.length >= MIN_VP8_KEYFRAME_BYTES && Vp8RtpPayload.deSerialize(payload).isKeyframe;
}
