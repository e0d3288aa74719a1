import { describe, expect, it } from 'vitest';
import { RtcpPacketConverter, RtpPacket } from 'werift';
import { createSrtpContext } from '../../src/drivers/sip/srtp';
import { waitUntil } from '../../../test/support/waitUntil';
import { DEVICE_PASSWORD } from './support/FakeDevice';
import { JPEG, startFakeDevice } from './support/fixtures';
import { createPacket, openMediaPort, openPanelMedia, PANEL_SRTP_KEY } from './support/panelMedia';
import {
  HAS_SECOND_LOOPBACK_ADDRESS,
  startConnectedCall,
  startIncomingCall,
} from './support/sipContext';

async function receivePacket({ datagrams }: { datagrams: Buffer[] }) {
  return RtpPacket.deSerialize(await waitUntil(() => datagrams[0]));
}

function encryptPacket(key: string, { payload, header }: RtpPacket) {
  return createSrtpContext(key).rtp.encrypt(payload, header);
}

describe('SIP audio', () => {
  it.each([
    ['9 0 8', 'PCMU', 0],
    ['9 8 0', 'PCMA', 8],
  ])('for the payload types %s, sends %s as type %i', async (payloads, codec, payloadType) => {
    const { call, media } = await startConnectedCall({
      editOffer: (offer) => offer.replace('AVP 9 0 8', `AVP ${payloads}`),
    });

    call.sendAudio(createPacket('aabb'));

    expect(call.audioCodec).toBe(codec);
    expect((await receivePacket(media.audio)).header.payloadType).toBe(payloadType);
  });

  it("sends to the panel's own address when the offer names another", async () => {
    const { call, media } = await startConnectedCall({
      editOffer: (offer) => offer.replaceAll('127.0.0.1', '127.0.0.2'),
    });

    call.sendAudio(createPacket('aabb'));

    expect((await receivePacket(media.audio)).payload.toString('hex')).toBe('aabb');
  });

  it.runIf(HAS_SECOND_LOOPBACK_ADDRESS)('drops RTP from another address', async () => {
    const { media, answer, audioPayloads } = await startConnectedCall();
    const otherHost = await openMediaPort('127.0.0.2');

    await otherHost.sendDatagram(answer, 'audio', createPacket('01').serialize());
    await media.audio.sendDatagram(answer, 'audio', createPacket('02').serialize());

    expect(await waitUntil(() => audioPayloads[0])).toBe('02');
  });

  it('plays a ringback tone during early media', async () => {
    const { call, media } = await startIncomingCall();

    call.startRinging();

    expect((await receivePacket(media.audio)).payload.toString('hex', 0, 4)).toBe('ffbfb0aa');
  });
});

describe('SRTP', () => {
  it('encrypts with the key in the answer', async () => {
    const { call, media, answer } = await startConnectedCall({ protocol: 'TLS' });
    const decryptor = createSrtpContext(/inline:(\S+)/.exec(answer)![1]!);

    call.sendAudio(createPacket('aabb'));

    const plaintext = decryptor.rtp.decrypt(await waitUntil(() => media.audio.datagrams[0]));
    expect(RtpPacket.deSerialize(plaintext).payload.toString('hex')).toBe('aabb');
  });

  it('drops an unencrypted packet', async () => {
    const { media, answer, audioPayloads } = await startConnectedCall({ protocol: 'TLS' });

    await media.audio.sendDatagram(answer, 'audio', createPacket('01'.repeat(160)).serialize());
    await media.audio.sendDatagram(
      answer,
      'audio',
      encryptPacket(PANEL_SRTP_KEY, createPacket('02')),
    );

    expect(await waitUntil(() => audioPayloads[0])).toBe('02');
  });

  it('rejects an unencrypted video section, and keeps the audio', async () => {
    const editOffer = (offer: string) =>
      offer.replace('SAVP 96', 'AVP 96').replace(/a=crypto.*\r\n$/, '');

    const { call, answer } = await startConnectedCall({ protocol: 'TLS', editOffer });

    expect(call.video).toBeNull();
    expect(answer).toContain('m=video 0 ');
  });
});

describe('SIP video', () => {
  it('forwards H.264 before the call is accepted', async () => {
    const { panel, invite, call, media } = await startIncomingCall();
    const packet = new Promise<RtpPacket>((resolve) => call.video!.onPacket(resolve));
    call.startRinging();
    const answer = await panel.waitForResponse(invite, 183);

    await media.video.sendDatagram(
      answer,
      'video',
      createPacket('41aa', { payloadType: 96 }).serialize(),
    );

    expect((await packet).payload.toString('hex')).toBe('41aa');
  });

  it('requests a keyframe by INFO', async () => {
    const { panel, call } = await startConnectedCall();

    call.video!.requestKeyframe();

    expect(await panel.waitForRequest('INFO')).toContain('<picture_fast_update/>');
  });

  it('repeats a PLI while no keyframe arrives', async () => {
    const { call, media } = await startConnectedCall();

    call.video!.requestKeyframe();

    const packets = RtcpPacketConverter.deSerialize(
      await waitUntil(() => media.videoRtcp.datagrams[1]),
    );
    expect(packets).toMatchObject([{ type: 201 }, { type: 206, feedback: { count: 1 } }]);
  });

  it("captures a snapshot from the panel's URL", async () => {
    const { url } = await startFakeDevice(JPEG);
    const { call } = await startIncomingCall({
      lanPanel: { snapshot: { url, password: DEVICE_PASSWORD } },
    });

    expect(await call.captureSnapshot()).toEqual(JPEG);
  });
});

describe('re-INVITE', () => {
  it('moves the audio to a new port', async () => {
    const { panel, call, createDialogRequest } = await startConnectedCall();
    const newMedia = await openPanelMedia(false);

    await panel.fetchResponse(createDialogRequest('INVITE', { body: newMedia.offer }));
    call.sendAudio(createPacket('aabb'));

    expect((await receivePacket(newMedia.audio)).payload.toString('hex')).toBe('aabb');
  });

  it('answers a hold with recvonly and a new session version', async () => {
    const { panel, media, createDialogRequest } = await startConnectedCall();
    const body = media.offer.replace('sendrecv', 'sendonly');

    const answer = await panel.fetchResponse(createDialogRequest('INVITE', { body }));

    expect(answer).toMatch(/o=- \d+ 2 .*a=recvonly.*m=video/s);
  });

  it('sends no audio between a hold and its resumption', async () => {
    const { panel, call, media, createDialogRequest } = await startConnectedCall();
    const holdOffer = media.offer.replace('sendrecv', 'sendonly');
    await panel.fetchResponse(createDialogRequest('INVITE', { body: holdOffer }));
    panel.sendRequest(createDialogRequest('ACK'));

    call.sendAudio(createPacket('01'));
    await panel.fetchResponse(createDialogRequest('INVITE', { body: media.offer }));
    call.sendAudio(createPacket('02'));

    expect((await receivePacket(media.audio)).payload.toString('hex')).toBe('02');
  });

  it('answers a refresh without an offer with the unchanged description', async () => {
    const { panel, answer, createDialogRequest } = await startConnectedCall();

    const response = await panel.fetchResponse(createDialogRequest('INVITE'));

    expect(response.split('\r\n\r\n')[1]).toBe(answer.split('\r\n\r\n')[1]);
  });

  it('decrypts with a new SRTP key', async () => {
    const { panel, media, answer, audioPayloads, createDialogRequest } = await startConnectedCall({
      protocol: 'TLS',
    });
    const newKey = Buffer.alloc(30, 9).toString('base64');

    await panel.fetchResponse(
      createDialogRequest('INVITE', { body: media.offer.replaceAll(PANEL_SRTP_KEY, newKey) }),
    );
    await media.audio.sendDatagram(answer, 'audio', encryptPacket(newKey, createPacket('02')));

    expect(await waitUntil(() => audioPayloads[0])).toBe('02');
  });

  it('rejects a downgrade to plain RTP, and keeps the call', async () => {
    const { panel, hangUps, createDialogRequest } = await startConnectedCall({ protocol: 'TLS' });
    const { offer } = await openPanelMedia(false);

    expect(await panel.fetchStatus(createDialogRequest('INVITE', { body: offer }))).toBe(488);
    expect(hangUps.count).toBe(0);
  });
});
