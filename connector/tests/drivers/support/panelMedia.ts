import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { RtpHeader, RtpPacket } from 'werift';

export const PANEL_SRTP_KEY = Buffer.alloc(30, 7).toString('base64');

export async function bindTestSocket(address = '127.0.0.1') {
  const socket = createSocket('udp4');
  await once(socket.bind(0, address), 'listening');
  onTestFinished(() => void socket.close());
  return socket;
}

export async function openMediaPort(address?: string) {
  const socket = await bindTestSocket(address);
  const datagrams: Buffer[] = [];
  socket.on('message', (datagram) => datagrams.push(datagram));
  return {
    datagrams,
    port: socket.address().port,
    /** Sends to the port of the `kind` section in the connector's `answer`. */
    sendDatagram(answer: string, kind: 'audio' | 'video', datagram: Buffer) {
      const port = Number(new RegExp(`m=${kind} (\\d+)`).exec(answer)![1]);
      return new Promise((resolve) => socket.send(datagram, port, '127.0.0.1', resolve));
    },
  };
}

export function createPacket(payloadHex: string, header: Partial<RtpHeader> = {}) {
  return new RtpPacket(new RtpHeader({ ssrc: 1, ...header }), Buffer.from(payloadHex, 'hex'));
}

export async function openPanelMedia(hasSrtp: boolean) {
  const [audio, video, videoRtcp] = [
    await openMediaPort(),
    await openMediaPort(),
    await openMediaPort(),
  ];
  const profile = hasSrtp ? 'RTP/SAVP' : 'RTP/AVP';
  const cryptoLines = hasSrtp
    ? [`a=crypto:1 AES_CM_128_HMAC_SHA1_80 inline:${PANEL_SRTP_KEY}`]
    : [];
  const offer = [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    'c=IN IP4 127.0.0.1',
    't=0 0',
    `m=audio ${audio.port} ${profile} 9 0 8 101`,
    'a=rtpmap:101 telephone-event/8000',
    'a=sendrecv',
    ...cryptoLines,
    `m=video ${video.port} ${profile} 96`,
    'a=rtpmap:96 H264/90000',
    'a=fmtp:96 profile-level-id=42e01f;packetization-mode=1',
    `a=rtcp:${videoRtcp.port}`,
    ...cryptoLines,
    '',
  ].join('\r\n');
  return { audio, video, videoRtcp, offer };
}
