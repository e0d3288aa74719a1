import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { createTestDirectory } from '../../../test/support/createTestDirectory';
import { startConnector, type Connector } from '../../src/connector';
import type { ConnectorOptions } from '../../src/services';
import { FakeBackend } from './FakeBackend';
import { createFakeDrivers, FakePanelCall } from './fakeDrivers';

export async function startFakeBackend() {
  const backend = new FakeBackend();
  await backend.start();
  onTestFinished(() => backend.stop());
  return backend;
}

/** Timeouts still elapse in real time, and `vi.advanceTimersByTime` skips ahead. */
export function useSkippableTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

export async function createConnectorContext(options: Partial<ConnectorOptions> = {}) {
  const backend = await startFakeBackend();
  const fakes = createFakeDrivers();
  const stateDirectory = createTestDirectory();
  let connector: Connector | undefined;
  onTestFinished(() => connector?.stop());

  return {
    ...fakes,
    backend,
    stateDirectory,
    stopConnector: () => connector?.stop(),

    async restartConnector() {
      await connector?.stop();
      connector = await startConnector({
        backendUrl: backend.url,
        serial: 'FY-1001',
        secret: 'controller-secret',
        stateDirectory,
        drivers: fakes.drivers,
        logger: pino({ level: 'silent' }),
        mediaAddress: '127.0.0.1',
        ...options,
      });
    },

    async sendPulse({ commandId = randomUUID(), relay = 1, ttlMs = 20_000 } = {}) {
      const command = { commandId, relay, pulseSeconds: 5, expiresAt: backend.getDateTime(ttlMs) };
      const response = await backend.sendCommand('relay:pulse', command);
      return response.data.status;
    },

    async startCall(overrides: Partial<FakePanelCall> = {}) {
      const panelCall = Object.assign(new FakePanelCall(), overrides);
      const reportIndex = backend.listReports('call:start').length;
      fakes.panel.listener.handleCall(panelCall);
      const { sessionId } = await backend.waitForReport('call:start', reportIndex);
      await backend.flushReports();
      return {
        panelCall,
        sessionId,
        source: { type: 'call', sessionId } as const,
        answerCall(viewerId: string = randomUUID(), durationMs = 600_000) {
          const callDeadline = backend.getDateTime(durationMs);
          return backend.sendCommand('call:answered', { sessionId, viewerId, callDeadline });
        },
      };
    },
  };
}

export async function startTestConnector(options: Partial<ConnectorOptions> = {}) {
  const context = await createConnectorContext(options);
  await context.restartConnector();
  await context.backend.waitForEvent('controller_started');
  await context.backend.flushReports();
  return context;
}

export async function startRingingCall(overrides: Partial<FakePanelCall> = {}) {
  const context = await startTestConnector();
  return { ...context, ...(await context.startCall(overrides)) };
}
