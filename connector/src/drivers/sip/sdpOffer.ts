import {
  parse,
  parsePayloads,
  type MediaDescription,
  type SessionDescription,
} from 'sdp-transform';
import { z } from 'zod';
import type { AudioCodec } from '../types';
import { SRTP_SUITE } from './srtp';

const STATIC_CODECS: Record<number, string> = { 0: 'PCMU', 8: 'PCMA' };
/** A key with an optional lifetime. werift does not implement a master key identifier. */
const INLINE_KEY_PATTERN = /^inline:([A-Za-z\d+/]{40})(\|[\d^]+)?$/;

const mediaPortSchema = z.int().min(1024).max(65_534);

export class UnacceptableOfferError extends Error {}

/** An accepted media section. It has no address, because media only goes to the panel's own. */
export interface OfferedStream<Codec extends string = string> {
  section: MediaDescription;
  codec: Codec;
  payloadType: number;
  formatParameters?: string;
  dtmfPayloadType?: number;
  rtcpPort: number;
  crypto: { tag: number; key: string } | null;
  isPanelSending: boolean;
  isPanelReceiving: boolean;
}

export interface Offer {
  sections: MediaDescription[];
  audio: OfferedStream<AudioCodec>;
  video: OfferedStream | null;
}

interface OfferPolicy {
  requiresSrtp: boolean;
  audioCodecs: AudioCodec[];
}

/** Returns the first of the section's payload types that has one of `codecs`. */
function findPayload<Codec extends string>(
  section: MediaDescription,
  codecs: Codec[],
): { codec: Codec; payloadType: number } | undefined {
  for (const payloadType of parsePayloads(section.payloads ?? '-')) {
    const rtpMap = section.rtp.find(({ payload }) => payload === payloadType);
    const name = rtpMap ? String(rtpMap.codec).toUpperCase() : STATIC_CODECS[payloadType];
    const codec = codecs.find((candidate) => candidate === name);
    const hasValidRate = section.type === 'video' || (rtpMap?.rate ?? 8000) === 8000;
    if (codec && hasValidRate && payloadType < 128) return { codec, payloadType };
  }
  return undefined;
}

function findCrypto(section: MediaDescription): OfferedStream['crypto'] {
  for (const { id, suite, config, sessionConfig } of section.crypto ?? []) {
    const key = INLINE_KEY_PATTERN.exec(config)?.[1];
    // Session parameters can disable encryption or authentication.
    if (suite === SRTP_SUITE && key && !sessionConfig) return { tag: id, key };
  }
  return null;
}

function selectStream<Codec extends string>(
  session: SessionDescription,
  type: 'audio' | 'video',
  codecs: Codec[],
  requiresSrtp: boolean,
): OfferedStream<Codec> | null {
  for (const section of session.media) {
    if (section.type !== type || !/^RTP\/S?AVPF?$/.test(section.protocol)) continue;
    const payload = findPayload(section, codecs);
    if (!payload || !mediaPortSchema.safeParse(section.port).success) continue;
    const crypto = findCrypto(section);
    if (!crypto && (requiresSrtp || section.protocol.includes('SAVP'))) continue;

    const direction = section.direction ?? session.direction ?? 'sendrecv';
    const isLegacyHold = (section.connection ?? session.connection)?.ip === '0.0.0.0';
    const fmtp = section.fmtp.find((entry) => entry.payload === payload.payloadType);
    return {
      ...payload,
      section,
      crypto,
      formatParameters: fmtp && String(fmtp.config),
      dtmfPayloadType: findPayload(section, ['TELEPHONE-EVENT'])?.payloadType,
      rtcpPort: mediaPortSchema.catch(section.port + 1).parse(section.rtcp?.port),
      isPanelSending: direction.startsWith('send'),
      isPanelReceiving: direction.includes('recv') && !isLegacyHold,
    };
  }
  return null;
}

/** Selects one G.711 section and at most one H.264 section. */
export function parseOffer(sdp: string, { requiresSrtp, audioCodecs }: OfferPolicy): Offer {
  const session = parse(sdp);
  const audio = selectStream(session, 'audio', audioCodecs, requiresSrtp);
  if (!audio) {
    const encryption = requiresSrtp ? ` with SRTP (${SRTP_SUITE})` : '';
    throw new UnacceptableOfferError(
      `the offer has no ${audioCodecs.join(' or ')} audio${encryption}`,
    );
  }
  const video = selectStream(session, 'video', ['H264'], requiresSrtp);
  return { sections: session.media, audio, video };
}
