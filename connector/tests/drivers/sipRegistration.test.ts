import { describe, expect, it, vi } from 'vitest';
import { useSkippableTimeouts } from '../support/connectorContext';
import { createRequest, getHeader, getStatus } from './support/FakePanel';
import { startFakeDevice } from './support/fixtures';
import { startSipDriver } from './support/sipContext';

describe('SIP registration', () => {
  it.each(['UDP', 'TCP', 'TLS'] as const)('registers a panel over %s', async (protocol) => {
    const { panel } = await startSipDriver({ protocol });

    expect(getStatus(await panel.sendRegister())).toBe(200);
  });

  it.each([
    ['60', '60'],
    ['3600', '300'],
    ['invalid', '300'],
  ])('answers Expires: %s with %s', async (requested, expected) => {
    const { panel } = await startSipDriver();

    expect(getHeader(await panel.sendRegister({ Expires: requested }), 'Expires')).toBe(expected);
  });

  it('reports panel_registered once across a refresh', async () => {
    const { panel, events } = await startSipDriver();

    await panel.sendRegister();
    await panel.sendRegister();

    expect(events).toEqual([{ code: 'panel_registered', detail: 'Gate', relay: 1 }]);
  });

  it.each([
    ['<sip:panel@panel.invalid>', 'panel_unregistered'],
    ['*', 'panel_unregistered'],
    ['<sip:previous@panel.invalid>', 'panel_registered'],
  ])('after the removal of contact %s, the last event is %s', async (Contact, expected) => {
    const { panel, events } = await startSipDriver();
    await panel.sendRegister();

    await panel.sendRegister({ Contact, Expires: '0' });

    expect(events.at(-1)?.code).toBe(expected);
  });

  it('reports panel_unregistered when a registration expires', async () => {
    useSkippableTimeouts();
    const { panel, events } = await startSipDriver();
    await panel.sendRegister({ Expires: '60' });

    vi.advanceTimersByTime(92_000);

    expect(events.at(-1)?.code).toBe('panel_unregistered');
  });
});

describe('SIP requests outside a dialog', () => {
  it.each([
    ['OPTIONS', 200],
    ['SUBSCRIBE', 405],
    ['BYE', 481],
    ['CANCEL', 481],
    ['INFO', 481],
  ])('answers %s with %i', async (method, expected) => {
    const { panel } = await startSipDriver();

    expect(await panel.fetchStatus(createRequest(method))).toBe(expected);
  });

  it('reassembles a message that spans TCP segments', async () => {
    const { panel } = await startSipDriver({ protocol: 'TCP' });
    const first = createRequest('OPTIONS');
    const second = createRequest('OPTIONS', { body: 'content' });
    const text = `\r\n${panel.formatRequest(first)}${panel.formatRequest(second)}`;

    panel.sendText(text.slice(0, -3));
    await panel.waitForResponse(first);
    panel.sendText(text.slice(-3));

    expect(getStatus(await panel.waitForResponse(second))).toBe(200);
  });

  it('closes a connection whose message exceeds 16 kB', async () => {
    const { panel } = await startSipDriver({ protocol: 'TCP' });

    panel.sendText('x'.repeat(17_000));

    await expect.poll(() => panel.isClosed).toBe(true);
  });
});

describe('testPanels', () => {
  it('passes a panel that responds, fails an unregistered one, and warns about plain RTP', async () => {
    const { panel, driver } = await startSipDriver();
    await panel.sendRegister();

    const report = driver.testPanels();
    panel.acceptRequest(await panel.waitForRequest('OPTIONS'));

    expect(await report).toMatchObject([
      { name: 'Panel: Gate', status: 'passed' },
      { name: 'Panel encryption: Gate', status: 'warning' },
      { name: 'Panel: Lobby', status: 'failed', detail: 'Not registered' },
      { name: 'Panel encryption: Lobby', status: 'passed' },
    ]);
  });

  it('fails a registered panel that does not respond', async () => {
    useSkippableTimeouts();
    const { panel, driver } = await startSipDriver();
    await panel.sendRegister();

    const report = driver.testPanels();
    vi.advanceTimersByTime(4_000);

    expect((await report)[0]).toMatchObject({
      status: 'failed',
      detail: 'Registered, but not responding',
    });
  });

  it('skips a panel that calls without registering', async () => {
    const { driver } = await startSipDriver({ lanPanel: { registers: 'false' } });

    expect((await driver.testPanels())[0]?.status).toBe('skipped');
  });

  it('fails a snapshot URL that rejects the password', async () => {
    const { url } = await startFakeDevice();
    const { driver } = await startSipDriver({
      lanPanel: { snapshot: { url, password: 'incorrect' } },
    });

    expect(await driver.testPanels()).toContainEqual({
      name: 'Panel snapshot: Gate',
      status: 'failed',
      detail: 'the device rejected the username or password (HTTP 401)',
    });
  });
});
