import { randomUUID } from 'node:crypto';
import type { Call } from '@foyer/contract/calls';

export function getDateTime(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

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
    startedAt: getDateTime(),
    ringDeadline: getDateTime(45_000),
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
  return { ...call, outcome: 'answered', answeredAt: getDateTime(), isAnsweredOnThisPhone: true };
}
