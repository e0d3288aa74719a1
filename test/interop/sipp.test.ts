import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PANEL_PASSWORD } from '../../connector/tests/drivers/support/FakePanel';
import { createRecordingLogger } from '../../connector/tests/drivers/support/fixtures';
import { createSipSection } from '../../connector/tests/drivers/support/sipContext';
import { sipConfigSchema } from '../../connector/src/drivers/sip/config';
import { SipPanelDriver } from '../../connector/src/drivers/sip/SipPanelDriver';
import { startTestConnector } from '../../connector/tests/support/connectorContext';
import { findFreePort } from '../support/findFreePort';
import { waitUntil } from '../support/waitUntil';
import { Program } from './support/Program';

/** Runs the connector in this process, with a backend that answers every call at once. */
async function startAnsweringConnector() {
  const config = sipConfigSchema.parse(await createSipSection());
  const panel = new SipPanelDriver(config, '127.0.0.1', createRecordingLogger().logger);
  const { backend } = await startTestConnector({
    drivers: { panel, relays: new Map(), cameras: [], inputs: null },
  });
  backend.responders['call:start'] = () => ({
    status: 'answered',
    viewerId: crypto.randomUUID(),
    callDeadline: backend.getDateTime(600_000),
  });
  return { backend, port: config.port };
}

async function runSipp(
  port: number,
  transport: 'u1' | 't1',
  callCount: number,
  password = PANEL_PASSWORD,
) {
  const [sipPort, controlPort, mediaPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const args = [
    `127.0.0.1:${port} -t ${transport} -m ${callCount} -r 50 -l 6 -s 12 -au lan-panel -ap ${password}`,
    `-i 127.0.0.1 -p ${sipPort} -bind_local -ci 127.0.0.1 -cp ${controlPort} -mi 127.0.0.1 -mp ${mediaPort}`,
    '-nostdin -timeout 60 -timeout_error',
  ].flatMap((group) => group.split(' '));
  const program = new Program('sipp', [
    ...args,
    '-sf',
    join(import.meta.dirname, 'support/call.xml'),
  ]);
  onTestFinished(() => program.stop());
  await program.exitCode;
  const getTotal = (label: string) =>
    Number(new RegExp(`${label} +\\| +\\d+ +\\| +(\\d+)`).exec(program.output)?.[1]);
  return { successCount: getTotal('Successful call'), failureCount: getTotal('Failed call') };
}

function countResources() {
  const types = process.getActiveResourcesInfo();
  return {
    socketCount: types.filter((type) => /^(UDP|TCP)/.test(type)).length,
    timerCount: types.filter((type) => type === 'Timeout').length,
  };
}

describe('SIPp', () => {
  it('completes 200 calls each over UDP and TCP, and leaves no socket or timer', async () => {
    const { backend, port } = await startAnsweringConnector();
    const initialCounts = countResources();

    const results = await Promise.all([runSipp(port, 'u1', 200), runSipp(port, 't1', 200)]);

    expect(results).toEqual([
      { successCount: 200, failureCount: 0 },
      { successCount: 200, failureCount: 0 },
    ]);
    // A completed SIP transaction answers retransmissions for 32 s.
    await Promise.allSettled([
      waitUntil(() => countResources().timerCount <= initialCounts.timerCount, 45_000),
    ]);
    expect(countResources().socketCount).toBe(initialCounts.socketCount);
    expect(countResources().timerCount).toBeLessThanOrEqual(initialCounts.timerCount);
    expect(backend.listReports('call:end')).toHaveLength(400);
  });

  it('starts no call for an incorrect password', async () => {
    const { backend, port } = await startAnsweringConnector();

    expect(await runSipp(port, 'u1', 5, 'incorrect')).toEqual({ successCount: 0, failureCount: 5 });

    await backend.flushReports();
    expect(backend.listReports('call:start')).toEqual([]);
  });
});
