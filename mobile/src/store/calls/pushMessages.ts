import type { PushMessage } from '@foyer/contract/push';
import { AppState } from 'react-native';
import { listLiveCalls } from '../../api/calls';
import { isSocketConnected, reconnectSocket } from '../../api/socket';
import { getServices } from '../../services';
import type { NotificationTap } from '../../services/calling';
import { logError } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { restoreSession, useSessionStore } from '../sessionStore';
import { findEndReason, finishCall } from './callLifecycle';
import { getRemainingRingMs } from './callRules';
import {
  findOngoingCall,
  listOngoingCalls,
  setCallScreenMinimized,
  useCallStore,
} from './callStore';
import { syncCall } from './callSync';
import { startTestRing } from './testRing';

type TestRingMessage = Extract<PushMessage, { type: 'test:ring' }>;

async function handleTestRing({
  callId,
  entranceName,
  ringDeadline,
}: TestRingMessage): Promise<void> {
  // The response sets the server clock, against which `ringDeadline` is checked.
  await listLiveCalls();
  const timeoutMs = getRemainingRingMs(ringDeadline, getServerTime());
  if (timeoutMs > 0) await startTestRing({ callId, entranceName, timeoutMs });
  else await getServices().systemCallUi.endCall(callId, 'missed');
}

function verifyMessage(message: PushMessage): Promise<void> {
  return message.type === 'test:ring' ? handleTestRing(message) : syncCall(message.callId);
}

/** A suspended app fires no ping timeout, so its socket can report a dead connection as connected. */
function reconnectSuspendedSocket(): void {
  const wasIdle = AppState.currentState !== 'active' && listOngoingCalls().length === 0;
  if (wasIdle && isSocketConnected()) reconnectSocket();
}

/** Stops the ring without recording an end, so that a reconnect can still find the call live. */
async function handleUnverifiedMessage(message: PushMessage): Promise<void> {
  const { systemCallUi } = getServices();
  const { callId } = message;
  const phase = findOngoingCall(callId)?.phase;
  if (message.type === 'call:ring-stopped' && phase === 'ringing') {
    return finishCall(callId, 'remote');
  }
  if (phase) return;

  if (message.type === 'call:ring' && !findEndReason(callId)) {
    await systemCallUi
      .showMissedCall({ callId, entranceName: message.entranceName })
      .catch(logError);
  }
  await systemCallUi.endCall(callId, 'failed');
}

/** On iOS the phone is already ringing, so every path either tracks the call or ends it. */
export async function handlePushMessage(message: PushMessage): Promise<void> {
  const { callId } = message;
  await restoreSession();
  const { status } = useSessionStore.getState();
  if (status === 'signedOut') return getServices().systemCallUi.endCall(callId, 'failed');
  if (status !== 'signedIn') return handleUnverifiedMessage(message);

  // The app's socket has already delivered the same information.
  if (message.type === 'call:ring' && findOngoingCall(callId)) return;
  if (message.type === 'call:ring-stopped' && findEndReason(callId)) return;

  if (message.type === 'call:ring') reconnectSuspendedSocket();
  try {
    // The first request after a wake-up can fail on a stale keep-alive connection.
    await verifyMessage(message).catch(() => verifyMessage(message));
  } catch (error) {
    logError(error);
    await handleUnverifiedMessage(message);
  }
}

export function handleNotificationTap({ type, callId }: NotificationTap): void {
  if (type === 'missedCall') useCallStore.setState({ pendingDetailCallId: callId });
  else setCallScreenMinimized(false);
}
