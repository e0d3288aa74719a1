import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ServerClock } from '../src/client/ServerClock';
import {
  createConnectorContext,
  startTestConnector,
  useSkippableTimeouts,
} from './support/connectorContext';
import { createPendingPromise } from './support/fakeDrivers';
import { waitUntil } from '../../test/support/waitUntil';

describe('backend connection', () => {
  it('authenticates with the serial and secret', async () => {
    const { backend } = await startTestConnector();

    expect(backend.handshakes).toEqual([{ serial: 'FY-1001', secret: 'controller-secret' }]);
  });

  it('reports its relays and cameras in the first heartbeat', async () => {
    const { backend } = await startTestConnector();

    expect(await backend.waitForReport('controller:heartbeat')).toMatchObject({
      hasActiveAlarm: false,
      relays: [
        { relay: 1, supportsPulseSeconds: true },
        { relay: 2, supportsPulseSeconds: true },
      ],
      cameras: [{ key: 'gate', name: 'Gate', isOnline: true }],
    });
  });

  it('reconnects after a server-side disconnect and a rejected handshake', async () => {
    const { backend } = await startTestConnector();

    await backend.startOutage();
    await backend.endOutage();

    expect(backend.listReports('controller:heartbeat')).toHaveLength(2);
  });

  it('starts while the backend rejects it, and connects later', async () => {
    const { backend, restartConnector, sendPulse } = await createConnectorContext();
    backend.isAcceptingConnections = false;

    await restartConnector();
    await backend.endOutage();

    expect(await sendPulse()).toBe('pulsed');
  });

  it('reconnects when a heartbeat gets no response for 10 s', async () => {
    useSkippableTimeouts();
    const { backend, inputs } = await startTestConnector();
    backend.responders['controller:heartbeat'] = createPendingPromise;
    inputs.listener({ type: 'tamper', relay: 1, name: 'Case', isActive: true });

    await vi.advanceTimersByTimeAsync(10_000);
    await waitUntil(() => backend.handshakes[1]);

    expect(backend.handshakes).toHaveLength(2);
  });

  it('acknowledges an invalid command with invalid_payload', async () => {
    const { backend } = await startTestConnector();

    const response = await backend.sendCommand('relay:pulse', { relay: 9 });

    expect(response.error.code).toBe('invalid_payload');
  });
});

describe('startup', () => {
  it('names a state file that is corrupt', async () => {
    const { stateDirectory, restartConnector } = await createConnectorContext();
    await writeFile(join(stateDirectory, 'commands.json'), '[["');

    await expect(restartConnector()).rejects.toThrow(/cannot read state file .*commands\.json/);
  });

  it('stops the input driver when the panel driver fails to start', async () => {
    const { panel, inputs, restartConnector } = await createConnectorContext();
    panel.start = () => Promise.reject(new Error('EADDRINUSE'));

    await expect(restartConnector()).rejects.toThrow('EADDRINUSE');

    expect(inputs.stop).toHaveBeenCalledTimes(1);
  });
});

describe('ServerClock', () => {
  it('assumes that the server read its time halfway through the first round trip', () => {
    const clock = new ServerClock();

    clock.addSample(50_000, 1_000, 1_200);

    expect(clock.getTime(1_200)).toBe(50_100);
  });

  it.each([
    ['ignores a slow response', { serverTime: 60_010, receivedAt: 18_000 }, 70_000],
    ['follows a forward step', { serverTime: 90_000, receivedAt: 10_000 }, 100_000],
    ['follows a backward step', { serverTime: 30_000, receivedAt: 10_000 }, 40_000],
  ])('%s', (_title, { serverTime, receivedAt }, expectedTime) => {
    const clock = new ServerClock();
    clock.addSample(50_000, 0, 0);

    clock.addSample(serverTime, 10_000, receivedAt);

    expect(clock.getTime(20_000)).toBe(expectedTime);
  });
});

describe('keypad', () => {
  it.each([
    ['granted', true],
    ['denied_scope', false],
    ['unconfirmed', false],
    ['locked', false],
  ])('resolves result %s as %s', async (result, expectedIsOpen) => {
    const { backend, panel } = await startTestConnector();
    backend.responders['keypad:code'] = () => ({ result });

    expect(await panel.listener.handleKeypadCode(2, '0471')).toBe(expectedIsOpen);
  });

  it('reports the relay and the code', async () => {
    const { backend, panel } = await startTestConnector();
    backend.responders['keypad:code'] = () => ({ result: 'granted' });

    await panel.listener.handleKeypadCode(2, '0471');

    expect(backend.listReports('keypad:code')).toMatchObject([{ relay: 2, code: '0471' }]);
  });

  it('discards a code that Socket.IO buffered after a missed ping', async () => {
    const { backend, panel } = await startTestConnector();
    onTestFinished(() => void vi.useRealTimers());
    vi.setSystemTime(Date.now() + 7_200_000);

    void panel.listener.handleKeypadCode(1, '0471');
    await backend.waitForReport('controller:heartbeat', 1);
    await backend.flushReports();

    expect(backend.listReports('keypad:code')).toEqual([]);
  });

  it('never sends a code that was typed during an outage', async () => {
    const { backend, panel } = await startTestConnector();
    await backend.startOutage();

    const isOpen = await panel.listener.handleKeypadCode(1, '0471');
    await backend.endOutage();
    await backend.flushReports();

    expect(isOpen).toBe(false);
    expect(backend.listReports('keypad:code')).toEqual([]);
  });
});
