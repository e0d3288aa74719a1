import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getText, pressButton } from '../acceptance/actions';
import { getMediaStatistics } from '../support/previewStack';
import {
  POLL_OPTIONS,
  startAnsweredCall,
  startAppStack,
  startRingingCall,
  type AppStack,
} from './support/app';
import { decodeDoorOpenMessage } from './support/baresip';
import { measureMedia } from './support/measureMedia';
import { PULSE_REQUEST } from './support/site';

let stack: AppStack;
beforeAll(async () => {
  stack = await startAppStack();
});
afterAll(() => stack.stop());

describe.each([
  { transport: 'udp', codec: 'PCMA' },
  { transport: 'tls', codec: 'PCMU' },
] as const)('a call from baresip over $transport with $codec', (options) => {
  it('decodes video before the answer', async () => {
    const { phone } = await startRingingCall(stack, options);

    const getFrameCount = async () => (await getMediaStatistics(phone)).decodedFrameCount;

    await expect.poll(getFrameCount, POLL_OPTIONS).toBeGreaterThan(0);
  });

  it('carries video, and audio in both directions', async () => {
    const getMedia = await measureMedia(await startAnsweredCall(stack, options));

    await expect
      .poll(getMedia, POLL_OPTIONS)
      .toEqual({ videoAtPhone: true, audioAtPhone: true, audioAtPanel: true });
  });

  it('pulses the relay and plays the door-open message on Unlock', async () => {
    const { phone, panel, relayDevice } = await startAnsweredCall(stack, options);
    const message = await decodeDoorOpenMessage(options.codec);

    await pressButton(phone, 'Unlock');

    await expect
      .poll(async () => (await panel.readReceivedAudio()).includes(message), POLL_OPTIONS)
      .toBe(true);
    expect(relayDevice.requests).toEqual([PULSE_REQUEST]);
  });

  it('ends at the panel when the app hangs up', async () => {
    const { phone, panel } = await startAnsweredCall(stack, options);

    await pressButton(phone, 'Hang up');

    await expect.poll(() => panel.program.output, POLL_OPTIONS).toContain('session closed');
  });

  it('ends in the app when the panel hangs up', async () => {
    const { phone, panel } = await startAnsweredCall(stack, options);

    panel.sendKeys('/hangup\n');

    expect(await getText(phone, 'Call ended').textContent()).toBe('Call ended');
  });
});

describe('a re-INVITE from baresip', () => {
  it('keeps the media', async () => {
    const call = await startAnsweredCall(stack, { transport: 'tls' });

    call.panel.sendKeys('/reinvite\n');
    await call.panel.program.waitForOutput(/INVITE sip:foyer@.*200 OK.*ACK sip:foyer@/s);

    await expect
      .poll(await measureMedia(call), POLL_OPTIONS)
      .toEqual({ videoAtPhone: true, audioAtPhone: true, audioAtPanel: true });
  });
});
