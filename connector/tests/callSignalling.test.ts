import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { loadAnnouncements } from '../src/assets';
import {
  startRingingCall,
  startTestConnector,
  useSkippableTimeouts,
} from './support/connectorContext';
import { createPendingPromise, FakePanelCall } from './support/fakeDrivers';
import { waitUntil } from '../../test/support/waitUntil';

const announcements = await loadAnnouncements();

function waitForHangUp(panelCall: FakePanelCall) {
  return waitUntil(() => panelCall.state === 'ended');
}

describe('call start', () => {
  it('rings without waiting for the snapshot', async () => {
    const { backend, panelCall } = await startRingingCall({
      captureSnapshot: createPendingPromise,
    });

    expect(backend.listReports('call:start')).toMatchObject([{ relay: 1, dialCode: '12' }]);
    expect(panelCall.state).toBe('ringing');
  });

  it.each([
    ['fails', () => Promise.reject(new Error('timeout'))],
    ['exceeds 2 MB', async () => Buffer.alloc(2_000_001)],
  ])('uploads no image for a second call whose snapshot %s', async (_title, captureSnapshot) => {
    const { backend, sessionId, startCall } = await startRingingCall();
    await backend.waitForReport('call:snapshot');

    await startCall({ captureSnapshot });
    await backend.flushReports();

    expect(backend.listReports('call:snapshot')).toEqual([
      { sessionId, jpegBase64: btoa('visitor') },
    ]);
  });

  it.each([
    ['responds unavailable', () => ({ status: 'unavailable' })],
    ['rejects the call', () => Promise.reject(new Error('stale'))],
  ])('announces that nobody is available when the backend %s', async (_title, responder) => {
    const { backend, startCall } = await startTestConnector();
    backend.responders['call:start'] = responder;

    const { panelCall } = await startCall();
    await waitForHangUp(panelCall);

    expect(panelCall.receivedAudio).toEqual(announcements['nobody-available'].PCMU);
  });

  it('never reports a call that was made during an outage', async () => {
    const { backend, panel } = await startTestConnector();
    const panelCall = new FakePanelCall();
    await backend.startOutage();

    panel.listener.handleCall(panelCall);
    await backend.endOutage();
    await waitForHangUp(panelCall);

    expect(backend.listReports('call:start')).toEqual([]);
  });
});

describe('call end', () => {
  it.each(['PCMU', 'PCMA'] as const)(
    'finishes the %s door-open announcement before it hangs up',
    async (audioCodec) => {
      const { backend, panelCall, sessionId } = await startRingingCall({ audioCodec });

      await backend.sendCommand('call:door-open', { sessionId });
      await backend.sendCommand('call:ended', { sessionId });
      await waitForHangUp(panelCall);

      expect(panelCall.receivedAudio).toEqual(announcements['door-open'][audioCodec]);
    },
  );

  it('hangs up an answered call without an announcement', async () => {
    const { backend, panelCall, sessionId, answerCall } = await startRingingCall();
    await answerCall();

    await backend.sendCommand('call:ended', { sessionId });

    expect(panelCall).toMatchObject({ state: 'ended', receivedPackets: [] });
  });

  it('announces the open door only to the named one of two calls', async () => {
    const { backend, panelCall, startCall } = await startRingingCall();
    const secondCall = await startCall({ relay: 2 });

    await backend.sendCommand('call:door-open', { sessionId: secondCall.sessionId });

    expect(secondCall.panelCall.state).toBe('connected');
    expect(panelCall).toMatchObject({ state: 'ringing', receivedPackets: [] });
  });

  it('rejects an answer after the panel has hung up', async () => {
    const { panelCall, answerCall } = await startRingingCall();

    panelCall.hangUpFromPanel();

    expect(await answerCall()).toMatchObject({ error: { code: 'call_ended' } });
  });

  it('resends call:end after the next heartbeat when the backend failed to store it', async () => {
    const { backend, inputs, panelCall, sessionId } = await startRingingCall();
    backend.responders['call:end'] = vi.fn().mockRejectedValueOnce(new Error('database'));
    panelCall.hangUpFromPanel();
    await backend.waitForReport('call:end');

    inputs.listener({ type: 'tamper', relay: 1, name: 'Case', isActive: true });

    expect(await backend.waitForReport('call:end', 1)).toEqual({ sessionId });
  });

  it('hangs up and reports call:end when the connector stops', async () => {
    const { backend, panelCall, sessionId, stopConnector } = await startRingingCall();

    await stopConnector();

    expect(panelCall.state).toBe('ended');
    expect(backend.listReports('call:end')).toEqual([{ sessionId }]);
  });
});

describe('call deadlines', () => {
  it.each([
    [35_000, 0],
    [50_000, 1],
  ])('after ringing for %i ms, has sent %i call:end', async (elapsedMs, expectedCount) => {
    useSkippableTimeouts();
    const { backend } = await startRingingCall({ captureSnapshot: async () => null });

    vi.advanceTimersByTime(elapsedMs);
    await backend.flushReports();

    expect(backend.listReports('call:end')).toHaveLength(expectedCount);
  });

  it('ends an answered call at callDeadline', async () => {
    useSkippableTimeouts();
    const { panelCall, answerCall } = await startRingingCall();
    await answerCall(randomUUID(), 3_000);

    await vi.advanceTimersByTimeAsync(8_000);

    expect(panelCall.state).toBe('ended');
  });

  it("ends a call after 15 s without the answerer's media", async () => {
    useSkippableTimeouts();
    const { panelCall, answerCall } = await startRingingCall();
    await answerCall();

    await vi.advanceTimersByTimeAsync(15_000);

    expect(panelCall.state).toBe('ended');
  });

  it('ends a call after 15 s without the backend, and reports that on reconnect', async () => {
    useSkippableTimeouts();
    const { backend, sessionId } = await startRingingCall();
    await backend.startOutage();

    vi.advanceTimersByTime(15_000);
    await backend.endOutage();

    expect(await backend.waitForReport('call:end')).toEqual({ sessionId });
  });
});

describe('a call during a reconnect', () => {
  it('is resent with the same sessionId', async () => {
    const { backend, sessionId } = await startRingingCall();

    await backend.startOutage();
    await backend.endOutage();

    expect(await backend.waitForReport('call:start', 1)).toMatchObject({ sessionId });
  });

  it('continues past 15 s once the resend is acknowledged', async () => {
    useSkippableTimeouts();
    const { backend, panelCall } = await startRingingCall();
    await backend.startOutage();
    await backend.endOutage();
    await backend.waitForReport('call:start', 1);
    await backend.flushReports();

    await vi.advanceTimersByTimeAsync(16_000);

    expect(panelCall.state).toBe('ringing');
  });

  it('connects when the response reports an answer that it missed', async () => {
    const { backend, panelCall } = await startRingingCall();
    await backend.startOutage();
    backend.responders['call:start'] = () => ({
      status: 'answered',
      viewerId: randomUUID(),
      callDeadline: backend.getDateTime(600_000),
    });

    await backend.endOutage();
    await waitUntil(() => panelCall.state !== 'ringing');

    expect(panelCall).toMatchObject({ state: 'connected', receivedPackets: [] });
  });

  it('is reported as ended, and not resent, if the panel hung up meanwhile', async () => {
    const { backend, panelCall, sessionId } = await startRingingCall();
    await backend.startOutage();

    panelCall.hangUpFromPanel();
    await backend.endOutage();

    expect(await backend.waitForReport('call:end')).toEqual({ sessionId });
    expect(backend.listReports('call:start')).toHaveLength(1);
  });
});
