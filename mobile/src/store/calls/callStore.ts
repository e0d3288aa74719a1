import type { Call } from '@foyer/contract/calls';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { ApiError } from '../../api/ApiError';
import type { CallEndReason } from '../../services/calling';
import type { Unsubscribe } from '../../services/device';

export type CallPhase = 'ringing' | 'answering' | 'active' | 'ended';

/** A call with the state that exists only on this phone. */
export interface TrackedCall {
  call: Call;
  phase: CallPhase;
  endReason: CallEndReason | null;
  unlockStatus: 'idle' | 'pending' | 'open';
  isMuted: boolean;
  isSpeakerEnabled: boolean;
  /** The failure of the latest Answer or Unlock. */
  error: ApiError | null;
}

export interface CallState {
  /** The first call fills the screen. Any others are listed above it. */
  calls: TrackedCall[];
  testRingId: string | null;
  isMinimized: boolean;
  /** The call of a tapped missed-call notification, until the navigator opens it. */
  pendingDetailCallId: string | null;
}

export const useCallStore = create<CallState>(() => ({
  calls: [],
  testRingId: null,
  isMinimized: false,
  pendingDetailCallId: null,
}));

export function hasCallScreenContent({ calls, testRingId }: CallState): boolean {
  return calls.length > 0 || testRingId !== null;
}

export function listOngoingCalls(): TrackedCall[] {
  return useCallStore.getState().calls.filter(({ phase }) => phase !== 'ended');
}

export function findOngoingCall(callId: string): TrackedCall | undefined {
  return listOngoingCalls().find(({ call }) => call.id === callId);
}

export function updateCall(callId: string, changes: Partial<TrackedCall>): void {
  useCallStore.setState(({ calls }) => ({
    calls: calls.map((trackedCall) =>
      trackedCall.call.id === callId ? { ...trackedCall, ...changes } : trackedCall,
    ),
  }));
}

export function setCallScreenMinimized(isMinimized: boolean): void {
  useCallStore.setState({ isMinimized });
}

export function selectRingingCalls({ calls }: CallState): Call[] {
  return calls.filter(({ phase }) => phase === 'ringing').map(({ call }) => call);
}

/** Reports all calls that ring on this phone, whenever one starts, changes or stops. */
export function onRingingCallsChange(listener: (calls: Call[]) => void): Unsubscribe {
  return useCallStore.subscribe((state, previousState) => {
    const ringingCalls = selectRingingCalls(state);
    if (!shallow(ringingCalls, selectRingingCalls(previousState))) listener(ringingCalls);
  });
}
