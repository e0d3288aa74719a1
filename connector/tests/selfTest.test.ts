import { describe, expect, it, vi } from 'vitest';
import { startTestConnector, useSkippableTimeouts } from './support/connectorContext';
import type { FakeBackend } from './support/FakeBackend';
import { createPendingPromise } from './support/fakeDrivers';
import { waitUntil } from '../../test/support/waitUntil';

async function runSelfTest(backend: FakeBackend) {
  const response = await backend.sendCommand('test:run', {});
  return response.data.items;
}

describe('test:run', () => {
  it('checks the link, the clock, each panel, each camera and each relay', async () => {
    const { backend } = await startTestConnector();

    expect(await runSelfTest(backend)).toMatchObject([
      { name: 'Server link', detail: expect.stringMatching(/^Round trip \d+ ms$/) },
      { name: 'Clock', status: 'passed' },
      { name: 'Front panel', status: 'passed' },
      { name: 'Camera: Gate', status: 'passed' },
      { name: 'Relay 1', status: 'passed' },
      { name: 'Relay 2', status: 'passed' },
    ]);
  });

  it('never pulses a relay', async () => {
    const { backend, relay } = await startTestConnector();

    await runSelfTest(backend);

    expect(relay.pulseRelay).not.toHaveBeenCalled();
  });

  it('warns of a system clock that differs from the server', async () => {
    const { backend } = await startTestConnector();
    backend.clockOffsetMs = 125_000;

    expect(await runSelfTest(backend)).toContainEqual({
      name: 'Clock',
      status: 'warning',
      detail: expect.stringMatching(/^12\d s behind the server$/),
    });
  });

  it("fails an unreachable camera without disclosing the camera's password", async () => {
    const { backend, camera } = await startTestConnector();
    camera.checkConnection.mockRejectedValue(new Error('rtsp://admin:pass@gate.test/1 is down'));

    expect(await runSelfTest(backend)).toContainEqual({
      name: 'Camera: Gate',
      status: 'failed',
      detail: 'rtsp://gate.test/1 is down',
    });
  });

  it('fails a relay that does not respond within 8 s', async () => {
    useSkippableTimeouts();
    const { backend, relay } = await startTestConnector();
    relay.checkConnection.mockImplementation(createPendingPromise);

    const items = runSelfTest(backend);
    await waitUntil(() => relay.checkConnection.mock.calls.length);
    vi.advanceTimersByTime(8_000);

    expect(await items).toContainEqual({
      name: 'Relay 1',
      status: 'failed',
      detail: 'No response within 8 seconds',
    });
  });
});
