import { describe, expect, it, vi } from 'vitest';
import { RtpPacket } from 'werift';
import { loadAnnouncements } from '../../src/assets';
import { createTone } from '../../src/drivers/sip/tones';
import { useSkippableTimeouts } from '../support/connectorContext';
import { createPacket } from './support/panelMedia';
import { sendInvite } from './support/sipContext';

const announcements = await loadAnnouncements();

async function startKeypadCall() {
  const context = await sendInvite({ uri: 'sip:9999@127.0.0.1' });
  const answer = await context.acknowledgeAnswer();
  let timestamp = 0;
  return {
    ...context,
    async sendInfoKeys(signals: Iterable<string>, contentType = 'application/dtmf-relay') {
      for (const signal of signals) {
        const body =
          contentType === 'application/dtmf' ? signal : `Signal=${signal}\r\nDuration=160\r\n`;
        const headers = { 'Content-Type': contentType };
        await context.panel.fetchResponse(context.createDialogRequest('INFO', { headers, body }));
      }
    },
    /** Sends each key as a start packet and three end packets. */
    async sendRtpKeys(keys: string) {
      for (const key of keys) {
        timestamp += 1600;
        const eventCode = `0${'0123456789*#'.indexOf(key).toString(16)}`;
        for (const suffix of ['0a00a0', '8a0320', '8a0320', '8a0320']) {
          const packet = createPacket(eventCode + suffix, { payloadType: 101, timestamp });
          await context.media.audio.sendDatagram(answer, 'audio', packet.serialize());
        }
      }
    },
  };
}

describe('SIP keypad', () => {
  it('submits an RFC 4733 code with repeated digits', async () => {
    const { sendRtpKeys, codes } = await startKeypadCall();

    await sendRtpKeys('0044#');

    await expect.poll(() => codes).toEqual([[1, '0044']]);
  });

  it('starts no panel call', async () => {
    const { sendInfoKeys, calls } = await startKeypadCall();

    await sendInfoKeys('0044#');

    expect(calls).toEqual([]);
  });

  it.each([
    ['application/dtmf-relay', ['4', '8', '2', '1', '#']],
    ['application/dtmf-relay', ['4', '8', '2', '1', '11']],
    ['application/dtmf-relay', ['7', '*', '4', '8', '2', '1', '#']],
    ['application/dtmf-relay', ['#', '4', '8', '2', '1', '#']],
    ['application/dtmf', ['4', '8', '2', '1', '#']],
  ])('submits 4821 for the %s signals %j', async (contentType, signals) => {
    const { sendInfoKeys, codes } = await startKeypadCall();

    await sendInfoKeys(signals, contentType);

    expect(codes).toEqual([[1, '4821']]);
  });

  it('counts a key that is sent by both methods once', async () => {
    const { sendInfoKeys, sendRtpKeys, codes } = await startKeypadCall();

    await sendInfoKeys('4');
    await sendRtpKeys('4');
    await sendInfoKeys('821#');

    expect(codes).toEqual([[1, '4821']]);
  });

  it('submits the digits after a 5 s pause', async () => {
    useSkippableTimeouts();
    const { sendInfoKeys, codes } = await startKeypadCall();
    await sendInfoKeys('4821');

    await vi.advanceTimersByTimeAsync(5_000);

    expect(codes).toEqual([[1, '4821']]);
  });

  it('submits one code per call', async () => {
    const { sendInfoKeys, codes } = await startKeypadCall();

    await sendInfoKeys('1111#4821#');

    expect(codes).toEqual([[1, '1111']]);
  });

  it('discards the digits when the panel hangs up', async () => {
    useSkippableTimeouts();
    const { panel, createDialogRequest, sendInfoKeys, codes } = await startKeypadCall();
    await sendInfoKeys('4821');

    await panel.fetchResponse(createDialogRequest('BYE'));
    await vi.advanceTimersByTimeAsync(5_000);

    expect(codes).toEqual([]);
  });

  it('hangs up after 45 s without a code', async () => {
    useSkippableTimeouts();
    const { panel } = await startKeypadCall();

    vi.advanceTimersByTime(45_000);

    expect(await panel.waitForRequest('BYE')).toContain('CSeq: 1 BYE');
  });

  it.each([
    ['the door-open message', '4821#', announcements['door-open'].PCMU],
    ['the denied tone', '1111#', createTone('denied', 'PCMU')],
  ])('plays %s for %s before it hangs up', async (_title, keys, expectedSamples) => {
    const { panel, sendInfoKeys, media } = await startKeypadCall();

    await sendInfoKeys(keys);
    await panel.waitForRequest('BYE');

    const payloads = media.audio.datagrams.map(
      (datagram) => RtpPacket.deSerialize(datagram).payload,
    );
    expect(Buffer.concat(payloads).toString('hex')).toBe(expectedSamples.toString('hex'));
  });
});
