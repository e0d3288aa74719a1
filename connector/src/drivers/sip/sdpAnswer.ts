import type { MediaDescription } from 'sdp-transform';
import type { OfferedStream } from './sdpOffer';
import { SRTP_SUITE } from './srtp';

interface LocalStream {
  localPort: number;
  localKey: string;
}

function createSection({ section, crypto }: OfferedStream, local: LocalStream): MediaDescription {
  return {
    ...createRejectedSection(section),
    port: local.localPort,
    crypto: crypto
      ? [{ id: crypto.tag, suite: SRTP_SUITE, config: `inline:${local.localKey}` }]
      : [],
  };
}

export function createRejectedSection(section: MediaDescription): MediaDescription {
  const { type, protocol, payloads, mid } = section;
  return { type, protocol, payloads, mid, port: 0, rtp: [], fmtp: [] };
}

function getAudioDirection(offered: OfferedStream): MediaDescription['direction'] {
  if (offered.isPanelSending) return offered.isPanelReceiving ? 'sendrecv' : 'recvonly';
  return offered.isPanelReceiving ? 'sendonly' : 'inactive';
}

export function createAudioSection(offered: OfferedStream, local: LocalStream): MediaDescription {
  const { codec, payloadType, dtmfPayloadType } = offered;
  const section = createSection(offered, local);
  section.rtp.push({ payload: payloadType, codec, rate: 8000 });
  if (dtmfPayloadType !== undefined) {
    section.rtp.push({ payload: dtmfPayloadType, codec: 'telephone-event', rate: 8000 });
    section.fmtp.push({ payload: dtmfPayloadType, config: '0-15' });
  }
  const payloads = section.rtp.map(({ payload }) => payload).join(' ');
  return { ...section, payloads, ptime: 20, direction: getAudioDirection(offered) };
}

export function createVideoSection(offered: OfferedStream, local: LocalStream): MediaDescription {
  const { codec, payloadType: payload, formatParameters } = offered;
  // These two parameters must be symmetric (RFC 6184, 8.2.2).
  const config = formatParameters?.match(/(profile-level-id|packetization-mode)=\w+/gi)?.join(';');
  return {
    ...createSection(offered, local),
    payloads: String(payload),
    rtp: [{ payload, codec, rate: 90_000 }],
    fmtp: config ? [{ payload, config }] : [],
    rtcpFb: offered.section.rtcpFb?.some(({ subtype }) => subtype === 'pli')
      ? [{ payload, type: 'nack', subtype: 'pli' }]
      : [],
    direction: offered.isPanelSending ? 'recvonly' : 'inactive',
  };
}
