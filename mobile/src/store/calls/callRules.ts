import type { Call, CallOutcome } from '@foyer/contract/calls';
import { RING_TIMEOUT_MS } from '@foyer/contract/timing';
import type { CallEndReason } from '../../services/calling';

const MAX_RING_EVENT_AGE_MS = 3_000;

export function getRemainingRingMs(ringDeadline: string, serverTime: number): number {
  return Math.min(Math.max(Date.parse(ringDeadline) - serverTime, 0), RING_TIMEOUT_MS);
}

export function isCallRinging(call: Call, serverTime: number): boolean {
  return call.outcome === 'ringing' && getRemainingRingMs(call.ringDeadline, serverTime) > 0;
}

/** False for an event that was delivered late, and while `serverTime` is a wrong estimate. */
export function isRingEventRecent(call: Call, serverTime: number): boolean {
  return Math.abs(serverTime - Date.parse(call.startedAt)) < MAX_RING_EVENT_AGE_MS;
}

export function convertOutcomeToEndReason(
  outcome: CallOutcome,
  isAnsweredOnThisPhone: boolean,
): CallEndReason {
  if (isAnsweredOnThisPhone || outcome === 'declined') return 'remote';
  return outcome === 'answered' || outcome === 'unlocked' ? 'answeredElsewhere' : 'missed';
}

/** Null while the call rings for this phone or is in progress on it. */
export function getEndReason(call: Call, serverTime: number): CallEndReason | null {
  if (call.isAnsweredOnThisPhone) return call.endedAt === null ? null : 'remote';
  if (call.isDeclinedByUser) return 'remote';
  return isCallRinging(call, serverTime) ? null : convertOutcomeToEndReason(call.outcome, false);
}

/** A response can be overtaken by a later event, so it never removes a snapshot or an answer. */
export function mergeCall(storedCall: Call, receivedCall: Call): Call {
  return {
    ...receivedCall,
    snapshotUrl: receivedCall.snapshotUrl ?? storedCall.snapshotUrl,
    thumbnailUrl: receivedCall.thumbnailUrl ?? storedCall.thumbnailUrl,
    answeredAt: receivedCall.answeredAt ?? storedCall.answeredAt,
    isAnsweredOnThisPhone: receivedCall.isAnsweredOnThisPhone || storedCall.isAnsweredOnThisPhone,
  };
}
