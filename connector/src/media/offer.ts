import { SessionDescription, type IceCandidate, type RTCRtpCodecParameters } from 'werift';
import { z } from 'zod';
import type { AudioCodec, VideoCodec } from '../drivers/types';
import { CommandError } from '../errors';

const H264_BASELINE_PROFILE = '42';

const candidateAddressSchema = z.object({
  ip: z.union([z.ipv4(), z.ipv6()]),
  port: z.int().min(1).max(65_535),
});

/** Null where the source has no media of that kind. */
interface SourceCodecs {
  audio: AudioCodec | null;
  video: VideoCodec | null;
}

/** False for a host name, which werift would resolve by DNS or, for `.local`, by multicast. */
export function hasIpAddress(candidate: IceCandidate | undefined): boolean {
  return candidateAddressSchema.safeParse(candidate).success;
}

/** Returns `profile_idc`, which ascends from Baseline through Main to High. */
function getH264Profile(formatParameters = ''): number {
  const profile = /profile-level-id=([\da-f]{2})/i.exec(formatParameters)?.[1];
  return parseInt(profile ?? H264_BASELINE_PROFILE, 16);
}

/** Selects the lowest offered profile that includes the source's, or else the highest. */
function selectH264Codec(
  offeredCodecs: RTCRtpCodecParameters[],
  formatParameters?: string,
): RTCRtpCodecParameters | undefined {
  const sourceProfile = getH264Profile(formatParameters);
  // A receiver in packetization mode 1 also accepts the packets of mode 0.
  const codecs = offeredCodecs
    .filter(({ parameters }) => parameters?.includes('packetization-mode=1'))
    .sort((first, second) => getH264Profile(first.parameters) - getH264Profile(second.parameters));
  return (
    codecs.find(({ parameters }) => getH264Profile(parameters) >= sourceProfile) ?? codecs.at(-1)
  );
}

function selectCodec(
  offeredCodecs: RTCRtpCodecParameters[],
  source: { name: string; formatParameters?: string } | null,
): RTCRtpCodecParameters | undefined {
  // werift cannot reject one section of a bundle, so it is accepted and carries no packets.
  if (!source) return offeredCodecs[0];
  const codecs = offeredCodecs.filter(({ name }) => name.toUpperCase() === source.name);
  return source.name === 'H264' ? selectH264Codec(codecs, source.formatParameters) : codecs[0];
}

function parseOffer(sdp: string): SessionDescription {
  try {
    const offer = SessionDescription.parse(sdp);
    const kinds = offer.media
      .map(({ kind }) => kind)
      .sort()
      .join();
    if (!['audio', 'video', 'audio,video'].includes(kinds)) {
      throw new RangeError(`expected one audio or video section or both, received [${kinds}]`);
    }
    return offer;
  } catch (error) {
    throw new CommandError('invalid_offer', error);
  }
}

/**
 * Parses a phone's offer, and reduces each section to the source's codec and to candidates with IP
 * addresses. werift matches codecs by name alone, and sends with the first match.
 */
export function prepareOffer(sdp: string, sourceCodecs: SourceCodecs): SessionDescription {
  const offer = parseOffer(sdp);
  const audioCodec = sourceCodecs.audio && { name: sourceCodecs.audio };
  for (const media of offer.media) {
    const sourceCodec = media.kind === 'audio' ? audioCodec : sourceCodecs.video;
    const codec = selectCodec(media.rtp.codecs, sourceCodec);
    if (!codec) throw new CommandError('unsupported_codec');
    media.rtp.codecs = [codec];
    media.fmt = [codec.payloadType];
    media.iceCandidates = media.iceCandidates.filter(hasIpAddress);
  }
  return offer;
}
