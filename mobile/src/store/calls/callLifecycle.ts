import type { Call } from '@foyer/contract/calls';
import { getServices } from '../../services';
import type { CallEndReason, CallSummary } from '../../services/calling';
import { logError } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { getRemainingRingMs, mergeCall } from './callRules';
import { isCallScreenVisible } from './callScreenVisibility';
import {
  findOngoingCall,
  listOngoingCalls,
  updateCall,
  useCallStore,
  type TrackedCall,
} from './callStore';

// Each transition changes the store first, then the system call UI.

const END_NOTICE_DURATION_MS = 3_000;
/** Prevents a double tap on Hang up from reaching the next call's buttons. */
const HANG_UP_NOTICE_DURATION_MS = 600;

/** Prevents a late message or response from restarting a call. */
const endReasonsByCallId = new Map<string, CallEndReason>();
const timersByCallId = new Map<string, ReturnType<typeof setTimeout>>();

function clearCallTimer(callId: string): void {
  clearTimeout(timersByCallId.get(callId));
  timersByCallId.delete(callId);
}

function setCallTimer(callId: string, delayMs: number, onTimeout: () => void): void {
  clearCallTimer(callId);
  timersByCallId.set(callId, setTimeout(onTimeout, delayMs));
}

function summarizeCall({ id, entranceName }: Call): CallSummary {
  return { callId: id, entranceName };
}

function removeCall(callId: string): void {
  clearCallTimer(callId);
  useCallStore.setState(({ calls }) => ({ calls: calls.filter(({ call }) => call.id !== callId) }));
}

export function findEndReason(callId: string): CallEndReason | undefined {
  return endReasonsByCallId.get(callId);
}

/** Updates a tracked call, or appends a new one after any call in progress. */
export function storeCall(call: Call): void {
  const storedCall = findOngoingCall(call.id)?.call;
  if (storedCall) return updateCall(call.id, { call: mergeCall(storedCall, call) });

  endReasonsByCallId.delete(call.id);
  clearCallTimer(call.id);
  const trackedCall: TrackedCall = {
    call,
    phase: 'ringing',
    endReason: null,
    unlockStatus: 'idle',
    isMuted: false,
    isSpeakerEnabled: false,
    error: null,
  };
  useCallStore.setState({ calls: [...listOngoingCalls(), trackedCall], isMinimized: false });
}

/** Ends the ring at its deadline, even if the backend is unreachable by then. */
export function scheduleRingTimeout({ id, ringDeadline }: Call): void {
  setCallTimer(id, getRemainingRingMs(ringDeadline, getServerTime()), () => {
    if (findOngoingCall(id)?.phase === 'ringing') finishCall(id, 'missed').catch(logError);
  });
}

export async function startRinging(call: Call): Promise<void> {
  storeCall(call);
  scheduleRingTimeout(call);
  await getServices().systemCallUi.showIncomingCall({
    ...summarizeCall(call),
    timeoutMs: getRemainingRingMs(call.ringDeadline, getServerTime()),
  });
}

export async function setSpeakerEnabled(callId: string, isSpeakerEnabled: boolean): Promise<void> {
  if (findOngoingCall(callId)?.phase !== 'active') return;
  updateCall(callId, { isSpeakerEnabled });
  await getServices().systemCallUi.setSpeakerEnabled(callId, isSpeakerEnabled);
}

/** Starts the conversation of a call whose answer the backend has given to this phone. */
export async function activateCall(call: Call): Promise<void> {
  storeCall(call);
  clearCallTimer(call.id);
  updateCall(call.id, { phase: 'active', error: null });
  const calls = listOngoingCalls();
  useCallStore.setState({
    calls: [
      ...calls.filter((trackedCall) => trackedCall.call.id === call.id),
      ...calls.filter((trackedCall) => trackedCall.call.id !== call.id),
    ],
  });

  const { systemCallUi } = getServices();
  await systemCallUi.markCallAnswered(summarizeCall(call));
  await setSpeakerEnabled(call.id, !(await systemCallUi.isHeadsetConnected()));
}

function showEndNotice({ call, unlockStatus }: TrackedCall, endReason: CallEndReason): void {
  if (!isCallScreenVisible()) return removeCall(call.id);
  updateCall(call.id, { phase: 'ended', endReason, error: null });
  const isHangUp = endReason === 'local' && unlockStatus === 'idle';
  const durationMs = isHangUp ? HANG_UP_NOTICE_DURATION_MS : END_NOTICE_DURATION_MS;
  setCallTimer(call.id, durationMs, () => removeCall(call.id));
}

/** Also ends a call that only the system knows; its missed-call notification needs `entranceName`. */
export async function finishCall(
  callId: string,
  endReason: CallEndReason,
  entranceName = findOngoingCall(callId)?.call.entranceName,
): Promise<void> {
  if (!endReasonsByCallId.has(callId)) endReasonsByCallId.set(callId, endReason);
  const trackedCall = findOngoingCall(callId);
  if (trackedCall) showEndNotice(trackedCall, endReason);

  const { systemCallUi } = getServices();
  const isNotified = endReason === 'missed' && entranceName !== undefined;
  // The notification comes first because the OS may suspend the app once its call has ended.
  if (isNotified) await systemCallUi.showMissedCall({ callId, entranceName }).catch(logError);
  await systemCallUi.endCall(callId, endReason);
}

export async function clearCalls(): Promise<void> {
  const callIds = listOngoingCalls().map(({ call }) => call.id);
  [...timersByCallId.keys()].forEach(clearCallTimer);
  endReasonsByCallId.clear();
  useCallStore.setState({ calls: [], isMinimized: false, pendingDetailCallId: null });

  const { systemCallUi } = getServices();
  await Promise.all(callIds.map((callId) => systemCallUi.endCall(callId, 'local')));
  await systemCallUi.clearNotifications();
}
