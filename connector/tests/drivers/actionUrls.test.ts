import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../../test/support/findFreePort';
import { ActionUrlInputDriver } from '../../src/drivers/inputs/ActionUrlInputDriver';
import { actionUrlConfigSchema } from '../../src/drivers/inputs/config';
import type { InputChange } from '../../src/drivers/types';
import { createRecordingLogger } from './support/fixtures';

const DOOR_TOKEN = 'door-token-000001';
const TAMPER_TOKEN = 'tamper-token-0001';

async function startInputDriver() {
  const config = actionUrlConfigSchema.parse({
    port: String(await findFreePort()),
    inputs: [
      { key: 'door', name: 'Door contact', type: 'door', relay: '1', token: DOOR_TOKEN },
      {
        key: 'case',
        name: 'Case',
        type: 'tamper',
        relay: '2',
        token: TAMPER_TOKEN,
        inverted: 'true',
      },
    ],
  });
  const { logger, logLines } = createRecordingLogger();
  const driver = new ActionUrlInputDriver(config, '127.0.0.1', logger);
  const changes: InputChange[] = [];
  await driver.start((change) => changes.push(change));
  onTestFinished(() => driver.stop());
  const fetchStatus = async (path: string, method = 'GET') =>
    (await fetch(`http://127.0.0.1:${config.port}${path}`, { method })).status;
  return { changes, logLines, fetchStatus };
}

describe('action URLs', () => {
  it.each([
    ['on', true],
    ['1', true],
    ['OPEN', true],
    ['off', false],
    ['false', false],
  ])('reports the state %s as isActive %s', async (state, isActive) => {
    const { changes, fetchStatus } = await startInputDriver();

    expect(await fetchStatus(`/inputs/door/${state}?token=${DOOR_TOKEN}`)).toBe(200);
    expect(changes).toEqual([{ type: 'door', relay: 1, name: 'Door contact', isActive }]);
  });

  it('inverts an inverted input', async () => {
    const { changes, fetchStatus } = await startInputDriver();

    await fetchStatus(`/inputs/case/0?token=${TAMPER_TOKEN}`, 'POST');

    expect(changes).toEqual([{ type: 'tamper', relay: 2, name: 'Case', isActive: true }]);
  });

  it.each([
    ['GET', '/inputs/door/on', 403],
    ['GET', `/inputs/door/on?token=${TAMPER_TOKEN}`, 403],
    ['GET', `/inputs/unknown/on?token=${DOOR_TOKEN}`, 403],
    ['GET', `/inputs/door/$input1status?token=${DOOR_TOKEN}`, 400],
    ['GET', '//', 404],
    ['DELETE', `/inputs/door/on?token=${DOOR_TOKEN}`, 405],
  ])('rejects %s %s with %i', async (method, path, expected) => {
    const { changes, fetchStatus } = await startInputDriver();

    expect(await fetchStatus(path, method)).toBe(expected);
    expect(changes).toEqual([]);
  });

  it('logs a rejected request without its token', async () => {
    const { logLines, fetchStatus } = await startInputDriver();

    await fetchStatus(`/inputs/door/invalid?token=${DOOR_TOKEN}`);

    expect(logLines).toEqual([expect.not.stringContaining(DOOR_TOKEN)]);
  });
});
