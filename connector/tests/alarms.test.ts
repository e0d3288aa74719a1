import { describe, expect, it, vi } from 'vitest';
import { startTestConnector, useSkippableTimeouts } from './support/connectorContext';
import type { FakeBackend } from './support/FakeBackend';

const DOOR_OPENED = { type: 'door', relay: 1, name: 'Door contact', isActive: true } as const;
const DOOR_CLOSED = { ...DOOR_OPENED, isActive: false };
const EXIT_PRESSED = { type: 'exit', relay: 1, name: 'Exit button', isActive: true } as const;
const TAMPER_ON = { type: 'tamper', relay: 1, name: 'Case', isActive: true } as const;
const TAMPER_OFF = { ...TAMPER_ON, isActive: false };

async function hasActiveAlarm(backend: FakeBackend) {
  await backend.flushReports();
  return backend.listReports('controller:heartbeat').at(-1)?.hasActiveAlarm;
}

function pressExitButton(inputs, pressCount: number) {
  for (let index = 0; index < pressCount; index++) inputs.listener(EXIT_PRESSED);
}

describe('alarms', () => {
  it.each([
    ['door_forced', 'door_forced_cleared', DOOR_OPENED, DOOR_CLOSED],
    ['tamper', 'tamper_cleared', TAMPER_ON, TAMPER_OFF],
  ])(
    'raises %s once for a repeated input, then %s',
    async (code, clearedCode, activation, deactivation) => {
      const { backend, inputs } = await startTestConnector();

      inputs.listener(activation);
      inputs.listener(activation);
      inputs.listener(deactivation);
      await backend.waitForEvent(clearedCode);

      expect(backend.listEventCodes('alarm')).toEqual([code, clearedCode]);
    },
  );

  it.each([
    [1, false],
    [2, true],
  ])(
    'after a pulse of relay %i, opening door 1 sets hasActiveAlarm to %s',
    async (relay, expectedValue) => {
      const { backend, inputs, sendPulse } = await startTestConnector();
      await sendPulse({ relay });

      inputs.listener(DOOR_OPENED);

      expect(await hasActiveAlarm(backend)).toBe(expectedValue);
    },
  );

  it('raises none for a door that opens before the relay has responded', async () => {
    const { backend, inputs, relay, sendPulse } = await startTestConnector();
    relay.pulseRelay.mockImplementation(async () => {
      inputs.listener(DOOR_OPENED);
      return 'pulsed';
    });

    await sendPulse();

    expect(await hasActiveAlarm(backend)).toBe(false);
  });

  it('raises door_forced once the grace period of an exit request has passed', async () => {
    const { backend, inputs } = await startTestConnector({ unlockGracePeriodMs: 0 });
    inputs.listener(EXIT_PRESSED);
    await backend.waitForEvent('input_on');

    inputs.listener(DOOR_OPENED);

    expect(await backend.waitForEvent('door_forced')).toMatchObject({ detail: 'Door contact' });
  });

  it('raises door_held_open 60 s after an exit', async () => {
    useSkippableTimeouts();
    const { backend, inputs } = await startTestConnector();
    inputs.listener(EXIT_PRESSED);
    inputs.listener(DOOR_OPENED);
    await backend.waitForEvent('door_opened');
    await backend.flushReports();

    vi.advanceTimersByTime(60_000);
    await backend.waitForEvent('door_held_open');

    expect(backend.listEventCodes('alarm')).toEqual(['door_held_open']);
  });

  it('raises none for a door that closes in time', async () => {
    const { backend, inputs } = await startTestConnector({ heldOpenTimeoutMs: 1 });

    inputs.listener(EXIT_PRESSED);
    inputs.listener(DOOR_OPENED);
    inputs.listener(DOOR_CLOSED);
    await backend.waitForEvent('door_closed');

    expect(await hasActiveAlarm(backend)).toBe(false);
  });

  it('stays active across a restart', async () => {
    const { backend, inputs, restartConnector } = await startTestConnector();
    inputs.listener(TAMPER_ON);

    await restartConnector();

    expect(await hasActiveAlarm(backend)).toBe(true);
  });

  it('clears an alarm from before a restart when its input becomes inactive', async () => {
    const { backend, inputs, restartConnector } = await startTestConnector();
    inputs.listener(TAMPER_ON);
    await restartConnector();

    inputs.listener(TAMPER_OFF);

    expect(await hasActiveAlarm(backend)).toBe(false);
  });
});

describe('event outbox', () => {
  it('delivers the events of an outage once and in order, across restarts', async () => {
    const { backend, inputs, restartConnector } = await startTestConnector();
    await backend.startOutage();
    inputs.listener(DOOR_OPENED);
    inputs.listener(DOOR_CLOSED);

    await restartConnector();
    await backend.endOutage();
    await backend.waitForEvent('door_forced_cleared');
    await restartConnector();
    inputs.listener(EXIT_PRESSED);
    await backend.waitForEvent('input_on');

    expect(backend.listEventCodes('io')).toEqual(['door_opened', 'door_closed', 'input_on']);
  });

  it('resends a rejected event with the same id', async () => {
    const { backend, inputs } = await startTestConnector();
    backend.responders['device:event'] = vi.fn().mockRejectedValueOnce(new Error('database'));
    inputs.listener(EXIT_PRESSED);
    const { id } = await backend.waitForEvent('input_on');

    await backend.startOutage();
    await backend.endOutage();

    expect(await backend.waitForReport('device:event', 2)).toMatchObject({ id, code: 'input_on' });
  });

  it('holds 1,000 events, and evicts I/O events before alarms', async () => {
    const { backend, inputs } = await startTestConnector();

    inputs.listener(TAMPER_ON);
    pressExitButton(inputs, 1_100);
    inputs.listener(DOOR_CLOSED);
    await backend.waitForEvent('door_closed');

    expect(backend.listEventCodes('alarm')).toEqual(['tamper']);
    // 999 were queued beside the alarm, and the first was already being sent.
    expect(backend.listEventCodes('io')).toHaveLength(1_000);
  });
});
