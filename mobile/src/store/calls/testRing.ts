import { getServices } from '../../services';
import type { CallSummary } from '../../services/calling';
import { logError } from '../../utils/errors';
import { useCallStore } from './callStore';

let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

export async function stopTestRing(): Promise<void> {
  const { testRingId } = useCallStore.getState();
  if (testRingId === null) return;
  clearTimeout(timeoutTimer);
  useCallStore.setState({ testRingId: null });
  await getServices().systemCallUi.endCall(testRingId, 'local').catch(logError);
}

export async function startTestRing(ring: CallSummary & { timeoutMs: number }): Promise<void> {
  await stopTestRing();
  useCallStore.setState({ testRingId: ring.callId, isMinimized: false });
  timeoutTimer = setTimeout(stopTestRing, ring.timeoutMs);
  await getServices().systemCallUi.showIncomingCall(ring);
}
