import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRequest, getHeader, getStatus } from './support/FakePanel';
import { openPanelMedia } from './support/panelMedia';
import {
  HAS_SECOND_LOOPBACK_ADDRESS,
  startIncomingCall,
  startSipDriver,
} from './support/sipContext';

describe('SIP authentication', () => {
  it.each(['REGISTER', 'INVITE'])('challenges a %s without credentials', async (method) => {
    const { panel } = await startSipDriver();

    expect(await panel.fetchStatus(createRequest(method))).toBe(401);
  });

  it('challenges an INVITE from a registered panel', async () => {
    const { panel } = await startSipDriver();
    await panel.sendRegister();

    expect(await panel.fetchStatus(createRequest('INVITE'))).toBe(401);
  });

  it.each([
    ['an incorrect password', { password: 'incorrect' }],
    ['an unknown username', { username: 'unknown' }],
    ['the credentials of a TLS panel over UDP', { username: 'tls-panel' }],
  ])('starts no call for %s', async (_title, account) => {
    const { panel, calls } = await startSipDriver();
    const { offer } = await openPanelMedia(true);
    const invite = await Object.assign(panel, account).signRequest(
      createRequest('INVITE', { body: offer }),
    );

    expect(await panel.fetchStatus(invite)).toBe(403);
    expect(calls).toEqual([]);
  });

  it('starts no second call for replayed credentials', async () => {
    const { panel, invite, calls } = await startIncomingCall();

    expect(await panel.fetchStatus({ ...invite, callId: 'replay', branch: 'replay' })).toBe(401);
    expect(calls).toHaveLength(1);
  });

  it('accepts a used nonce with a higher nonce count', async () => {
    const { panel } = await startSipDriver();
    const first = await panel.signRequest(createRequest('REGISTER'));
    await panel.fetchStatus(first);
    const nonce = / nonce="([^"]+)"/.exec(first.headers.Authorization)![1];

    const second = await panel.signRequest(createRequest('REGISTER'), { nonce, nc: '00000002' });

    expect(await panel.fetchStatus(second)).toBe(200);
  });

  it('accepts a digest without qop once, whatever nonce count a replay adds', async () => {
    const { panel } = await startSipDriver();
    const request = await panel.signRequest(createRequest('REGISTER'), {
      qop: undefined,
      nc: undefined,
      cnonce: undefined,
    });
    const headers = { Authorization: `${request.headers.Authorization}, nc=00000002` };

    expect(await panel.fetchStatus(request)).toBe(200);
    expect(await panel.fetchStatus(createRequest('REGISTER', { headers }))).toBe(401);
  });

  it('reports a nonce older than 60 s as stale', async () => {
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => void vi.useRealTimers());
    const { panel } = await startSipDriver();
    const request = await panel.signRequest(createRequest('REGISTER'));

    vi.advanceTimersByTime(61_000);

    expect(getHeader(await panel.fetchResponse(request), 'WWW-Authenticate')).toContain(
      'stale=true',
    );
  });

  it('rejects a nonce that it did not issue', async () => {
    const { panel } = await startSipDriver();
    const request = await panel.signRequest(createRequest('REGISTER'), {
      nonce: '999999999-aa.bb',
    });

    expect(await panel.fetchStatus(request)).toBe(401);
  });

  it.runIf(HAS_SECOND_LOOPBACK_ADDRESS)(
    'sends no challenge over UDP to an address that is not configured',
    async () => {
      const { connectPanel } = await startSipDriver();
      const panel = await connectPanel('UDP', '127.0.0.2');

      expect(getStatus(await panel.fetchResponse(createRequest('REGISTER')))).toBe(403);
    },
  );

  it('rejects plain RTP from a panel without an unencryptedAddress', async () => {
    const { panel } = await startSipDriver({ protocol: 'TLS' });
    const { offer } = await openPanelMedia(false);

    const invite = await panel.signRequest(createRequest('INVITE', { body: offer }));

    expect(await panel.fetchStatus(invite)).toBe(488);
  });
});
