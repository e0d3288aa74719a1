import { describe, expect, it, vi } from 'vitest';
import { useSkippableTimeouts } from '../support/connectorContext';
import { waitUntil } from '../../../test/support/waitUntil';
import { createRequest, getStatus } from './support/FakePanel';
import { openPanelMedia } from './support/panelMedia';
import {
  HAS_SECOND_LOOPBACK_ADDRESS,
  sendInvite,
  startConnectedCall,
  startIncomingCall,
} from './support/sipContext';

describe('SIP call setup', () => {
  it.each([
    ['sip:12@127.0.0.1', '12'],
    ['sip:012@127.0.0.1:5060;transport=udp', '012'],
    ['sip:1%2301@127.0.0.1', '1#01'],
    ['sip:0@127.0.0.1', null],
    ['sip:127.0.0.1', null],
  ])('maps %s to the dialCode %s', async (uri, expected) => {
    const { call } = await startIncomingCall({ uri });

    expect(call.dialCode).toBe(expected);
  });

  it.each([
    ['a control character in the number', { uri: 'sip:1%002@127.0.0.1' }, 404],
    ['a required extension', { headers: { Require: '100rel' } }, 420],
    ['no offer', { body: '' }, 488],
    ['no G.711', { editOffer: (offer: string) => offer.replace('9 0 8 101', '9 101') }, 488],
  ])('rejects an INVITE with %s', async (_title, options, expected) => {
    const { panel, invite } = await sendInvite(options);

    expect(getStatus(await panel.waitForResponse(invite))).toBe(expected);
  });

  it.each([
    ['a video panel', {}, 183],
    ['a panel with earlyMedia: false', { lanPanel: { earlyMedia: 'false' } }, 180],
    ['an audio-only panel', { editOffer: (offer: string) => offer.split('m=video')[0]! }, 180],
  ])('signals ringing to %s', async (_title, options, expected) => {
    const { panel, invite, call } = await startIncomingCall(options);

    call.startRinging();

    expect(getStatus(await panel.waitForResponse(invite, 101))).toBe(expected);
  });

  it('starts one call for a retransmitted INVITE', async () => {
    const { panel, invite, calls } = await startIncomingCall();

    panel.sendRequest(invite);
    await panel.flushMessages();

    expect(panel.listResponses(invite).map(getStatus)).toEqual([100, 100]);
    expect(calls).toHaveLength(1);
  });

  it('retransmits the 200 while there is no ACK', async () => {
    useSkippableTimeouts();
    const { panel, invite, call } = await startIncomingCall();

    call.acceptCall();
    vi.advanceTimersByTime(1_500);
    await panel.flushMessages();

    expect(panel.listResponses(invite).map(getStatus).slice(0, 4)).toEqual([100, 200, 200, 200]);
  });

  it('ends a call that has no ACK after 32 s', async () => {
    useSkippableTimeouts();
    const { call, hangUps } = await startIncomingCall();

    call.acceptCall();
    vi.advanceTimersByTime(32_000);

    expect(hangUps.count).toBe(1);
  });

  it('keeps an acknowledged call after 32 s', async () => {
    useSkippableTimeouts();
    const { hangUps } = await startConnectedCall();

    vi.advanceTimersByTime(32_000);

    expect(hangUps.count).toBe(0);
  });

  it('rejects a 17th simultaneous call from one panel', async () => {
    const { panel, media } = await startIncomingCall();
    const createInvite = () => panel.signRequest(createRequest('INVITE', { body: media.offer }));
    await Promise.all(
      Array.from({ length: 15 }, async () => panel.sendRequest(await createInvite())),
    );

    expect(await panel.fetchStatus(await createInvite())).toBe(486);
  });
});

describe('SIP call teardown', () => {
  it('ends a ringing call on CANCEL', async () => {
    const { panel, invite, hangUps } = await startIncomingCall();

    expect(await panel.fetchStatus({ ...invite, method: 'CANCEL', body: '' })).toBe(200);

    expect(getStatus(await panel.waitForResponse(invite))).toBe(487);
    expect(hangUps.count).toBe(1);
  });

  it('keeps a connected call on a late CANCEL', async () => {
    const { panel, invite, hangUps } = await startConnectedCall();

    await panel.fetchStatus({ ...invite, method: 'CANCEL', body: '' });

    expect(hangUps.count).toBe(0);
  });

  it('answers a retransmitted BYE, and reports one hang-up', async () => {
    const { panel, createDialogRequest, hangUps } = await startConnectedCall();
    const bye = createDialogRequest('BYE');

    panel.sendRequest(bye);
    panel.sendRequest(bye);
    await panel.flushMessages();

    expect(panel.listResponses(bye).map(getStatus)).toEqual([200, 200]);
    expect(hangUps.count).toBe(1);
  });

  it('rejects a ringing call with 480 on hangUp, without invoking onHangUp', async () => {
    const { panel, invite, call, hangUps } = await startIncomingCall();

    call.hangUp();

    expect(getStatus(await panel.waitForResponse(invite))).toBe(480);
    expect(hangUps.count).toBe(0);
  });

  it.each(['UDP', 'TCP', 'TLS'] as const)(
    'sends BYE on the %s flow of the call',
    async (protocol) => {
      const { panel, call } = await startConnectedCall({ protocol });

      call.hangUp();

      expect(await panel.waitForRequest('BYE')).toContain('BYE sip:panel@panel.invalid SIP/2.0');
    },
  );

  it('defers BYE until the ACK', async () => {
    const { panel, call, acknowledgeAnswer } = await startIncomingCall({ protocol: 'TCP' });

    call.acceptCall();
    call.hangUp();
    await panel.flushMessages();
    expect(panel.listRequests('BYE')).toEqual([]);

    await acknowledgeAnswer();
    expect(await panel.waitForRequest('BYE')).toContain('CSeq: 1 BYE');
  });

  it('sends BYE when the driver stops', async () => {
    const { panel, driver } = await startConnectedCall();

    await driver.stop();

    expect(await panel.waitForRequest('BYE')).toContain('CSeq: 1 BYE');
  });

  it('ends a call whose connection closes', async () => {
    const { panel, hangUps } = await startConnectedCall({ protocol: 'TLS' });

    panel.closeConnection();

    expect(await waitUntil(() => hangUps.count)).toBe(1);
  });

  it('keeps a call when a simultaneous call from another panel ends', async () => {
    const { panel, connectPanel, calls, createDialogRequest } = await startConnectedCall();
    const secondPanel = await connectPanel('TLS');
    const { offer } = await openPanelMedia(true);
    secondPanel.sendRequest(
      await secondPanel.signRequest(createRequest('INVITE', { body: offer })),
    );

    (await waitUntil(() => calls[1])).hangUp();

    expect(calls.map(({ relay }) => relay)).toEqual([1, 2]);
    expect(await panel.fetchStatus(createDialogRequest('OPTIONS'))).toBe(200);
  });
});

describe('SIP requests within a dialog', () => {
  it.each([
    ['an incorrect To tag', { toTag: 'incorrect' }, 481],
    ['an old CSeq', { sequence: 1 }, 500],
  ])('rejects a BYE with %s', async (_title, overrides, expected) => {
    const { panel, createDialogRequest } = await startConnectedCall();

    expect(await panel.fetchStatus(createDialogRequest('BYE', overrides))).toBe(expected);
  });

  it.runIf(HAS_SECOND_LOOPBACK_ADDRESS)('rejects a BYE from another address', async () => {
    const { connectPanel, createDialogRequest } = await startConnectedCall();
    const otherHost = await connectPanel('UDP', '127.0.0.2');

    expect(await otherHost.fetchStatus(createDialogRequest('BYE'))).toBe(481);
  });

  it.each([
    ['UDP', 481],
    ['TLS', 200],
  ] as const)(
    'answers a BYE for a TLS call on a new %s flow with %i',
    async (protocol, expected) => {
      const { connectPanel, createDialogRequest } = await startConnectedCall({ protocol: 'TLS' });
      const newFlow = await connectPanel(protocol);

      expect(await newFlow.fetchStatus(createDialogRequest('BYE'))).toBe(expected);
    },
  );
});
