import { cpSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from '../../test/support/createTestDirectory';
import { HOUR_MS } from '../../test/support/time';
import { CommandJournal } from '../src/relays/CommandJournal';
import { createConnectorContext, startTestConnector } from './support/connectorContext';

const commandId = '0b9f6c1e-5d0a-4c57-9a53-7f1f4c0de001';

describe('relay:pulse', () => {
  it('pulses only the named relay, for pulseSeconds', async () => {
    const { relay, secondRelay, sendPulse } = await startTestConnector();

    expect(await sendPulse({ relay: 2 })).toBe('pulsed');
    expect(secondRelay.pulseRelay).toHaveBeenCalledExactlyOnceWith(5, expect.any(AbortSignal));
    expect(relay.pulseRelay).not.toHaveBeenCalled();
  });

  it('logs a pulse as an I/O event', async () => {
    const { backend, sendPulse } = await startTestConnector();

    await sendPulse({ relay: 2 });

    expect(await backend.waitForEvent('relay_pulsed')).toMatchObject({ kind: 'io', relay: 2 });
  });

  it('pulses once for fifty concurrent copies of a command', async () => {
    const { relay, sendPulse } = await startTestConnector();

    const statuses = await Promise.all(Array.from({ length: 50 }, () => sendPulse({ commandId })));

    expect(new Set(statuses)).toEqual(new Set(['pulsed']));
    expect(relay.pulseRelay).toHaveBeenCalledTimes(1);
  });

  it('returns the stored result for a repeat that has expired', async () => {
    const { relay, sendPulse } = await startTestConnector();
    await sendPulse({ commandId });

    expect(await sendPulse({ commandId, ttlMs: -11_000 })).toBe('pulsed');
    expect(relay.pulseRelay).toHaveBeenCalledTimes(1);
  });

  it('does not pulse again for a repeat after a restart', async () => {
    const { relay, sendPulse, restartConnector } = await startTestConnector();
    await sendPulse({ commandId });

    await restartConnector();

    expect(await sendPulse({ commandId })).toBe('pulsed');
    expect(relay.pulseRelay).toHaveBeenCalledTimes(1);
  });

  it('returns unknown, without a pulse, for a repeat after a crash during the pulse', async () => {
    const crashed = await startTestConnector();
    const restarted = await createConnectorContext();
    crashed.relay.pulseRelay.mockImplementation(async () => {
      cpSync(
        join(crashed.stateDirectory, 'commands.json'),
        join(restarted.stateDirectory, 'commands.json'),
      );
      return 'pulsed';
    });
    await crashed.sendPulse({ commandId });

    await restarted.restartConnector();

    expect(await restarted.sendPulse({ commandId })).toBe('unknown');
    expect(restarted.relay.pulseRelay).not.toHaveBeenCalled();
  });

  it('drops a command that arrives five minutes late', async () => {
    const { relay, sendPulse } = await startTestConnector();

    expect(await sendPulse({ ttlMs: -300_000 })).toBe('expired');
    expect(relay.pulseRelay).not.toHaveBeenCalled();
  });

  it('pulses when an expired command is resent with a new expiresAt', async () => {
    const { sendPulse } = await startTestConnector();
    await sendPulse({ commandId, ttlMs: -300_000 });

    expect(await sendPulse({ commandId })).toBe('pulsed');
  });

  it.each([
    [-HOUR_MS, 20_000, 'pulsed'],
    [HOUR_MS, -20_000, 'expired'],
  ])(
    'uses a server clock offset by %i ms: a TTL of %i ms gives %s',
    async (clockOffsetMs, ttlMs, expectedStatus) => {
      const { backend, restartConnector, sendPulse } = await createConnectorContext();
      backend.clockOffsetMs = clockOffsetMs;
      await restartConnector();

      expect(await sendPulse({ ttlMs })).toBe(expectedStatus);
    },
  );

  it('reports a driver failure without the credentials in its URL', async () => {
    const { backend, relay, sendPulse } = await startTestConnector();
    relay.pulseRelay.mockRejectedValue(
      new Error('http://admin:p@ss@relay.test/open?key=1 gave 401'),
    );

    expect(await sendPulse()).toBe('failed');
    expect(await backend.waitForEvent('relay_failed')).toMatchObject({
      detail: 'Relay 1: http://relay.test/open gave 401',
    });
  });

  it('does not retry a pulse that the device left unconfirmed', async () => {
    const { relay, sendPulse } = await startTestConnector();
    relay.pulseRelay.mockResolvedValueOnce('unknown');
    await sendPulse({ commandId });

    expect(await sendPulse({ commandId })).toBe('unknown');
  });

  it('fails for a relay that is not configured', async () => {
    const { sendPulse } = await startTestConnector();

    expect(await sendPulse({ relay: 8 })).toBe('failed');
  });

  it('fails without a pulse when the journal cannot be written', async () => {
    const { relay, sendPulse, stateDirectory } = await startTestConnector();
    await mkdir(join(stateDirectory, 'commands.json'));

    expect(await sendPulse()).toBe('failed');
    expect(relay.pulseRelay).not.toHaveBeenCalled();
  });

  it('sends relay:result after a disconnect lost the acknowledgement', async () => {
    const { backend, relay, sendPulse } = await startTestConnector();
    relay.pulseRelay.mockImplementation(async () => {
      await backend.startOutage();
      await backend.endOutage();
      return 'pulsed';
    });

    void sendPulse({ commandId });

    expect(await backend.waitForReport('relay:result')).toEqual({ commandId, status: 'pulsed' });
  });
});

describe('CommandJournal', () => {
  it('retains the newest 1,000 commands', async () => {
    const stateDirectory = createTestDirectory();
    const journal = new CommandJournal(stateDirectory);

    await Promise.all(
      Array.from({ length: 1_002 }, (_, index) => journal.saveStatus(`id-${index}`, 'pulsed')),
    );

    const entries = JSON.parse(readFileSync(join(stateDirectory, 'commands.json'), 'utf8'));
    expect(entries).toHaveLength(1_000);
    expect(entries[0]).toEqual(['id-2', 'pulsed']);
  });
});
