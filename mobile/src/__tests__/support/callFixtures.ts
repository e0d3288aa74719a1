import { randomUUID } from 'node:crypto';
import type { Call } from '@foyer/contract/calls';
import { getRelativeTime } from '../../../../test/support/time';

/** A call that has just started to ring. */
export function buildCall(fields: Partial<Call> = {}): Call {
  return {
    id: randomUUID(),
    entranceId: randomUUID(),
    entranceName: 'Front door',
    entranceType: 'door',
    requireNearby: false,
    radiusM: 100,
    siteName: 'Riverside',
    timezone: 'Europe/London',
    unitName: null,
    startedAt: getRelativeTime(0),
    ringDeadline: getRelativeTime(45_000),
    answeredAt: null,
    endedAt: null,
    answeredBy: null,
    answeredByName: null,
    isAnsweredOnThisPhone: false,
    isDeclinedByUser: false,
    outcome: 'ringing',
    snapshotUrl: null,
    thumbnailUrl: null,
    sessionId: randomUUID(),
    ...fields,
  };
}

export function buildAnsweredCall(call = buildCall()): Call {
  return {
    ...call,
    outcome: 'answered',
    answeredAt: getRelativeTime(0),
    isAnsweredOnThisPhone: true,
  };
}
