import { formatCallDuration } from '../../components/calls/callLabels';
import { getEndReason, getRemainingRingMs, mergeCall } from '../../store/calls/callRules';
import { buildAnsweredCall, buildCall } from '../support/callFixtures';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const endedAt = '2026-06-01T11:59:59Z';

it.each([
  ['2026-06-01T12:00:30Z', 30_000],
  ['2026-06-01T11:59:00Z', 0],
  ['2026-06-01T13:00:00Z', 45_000],
])('getRemainingRingMs for deadline %s is %d', (ringDeadline, expected) => {
  expect(getRemainingRingMs(ringDeadline, NOW)).toBe(expected);
});

it.each([
  [{ outcome: 'ringing' }, null],
  [{ outcome: 'ringing', ringDeadline: '2026-06-01T12:00:00Z' }, 'missed'],
  [{ outcome: 'ringing', isDeclinedByUser: true }, 'remote'],
  [{ outcome: 'answered' }, 'answeredElsewhere'],
  [{ outcome: 'unlocked', endedAt }, 'answeredElsewhere'],
  [{ outcome: 'answered', isAnsweredOnThisPhone: true }, null],
  [{ outcome: 'unlocked', isAnsweredOnThisPhone: true, endedAt }, 'remote'],
  [{ outcome: 'missed', endedAt }, 'missed'],
  [{ outcome: 'missed', isDeclinedByUser: true, endedAt }, 'remote'],
  [{ outcome: 'declined', endedAt }, 'remote'],
])('getEndReason for %j is %s', (fields, expected) => {
  const call = buildCall({ ringDeadline: '2026-06-01T12:00:30Z', ...fields });

  expect(getEndReason(call, NOW)).toBe(expected);
});

it('mergeCall retains a snapshot and an answer that an older response lacks', () => {
  const olderCall = buildCall();
  const storedCall = { ...buildAnsweredCall(olderCall), snapshotUrl: '/snapshot' };

  expect(mergeCall(storedCall, olderCall)).toMatchObject({
    snapshotUrl: '/snapshot',
    isAnsweredOnThisPhone: true,
  });
});

it.each([
  [-400, '0:00'],
  [9_900, '0:09'],
  [65_000, '1:05'],
  [600_000, '10:00'],
])('formatCallDuration(%d) is %s', (durationMs, expected) => {
  expect(formatCallDuration(durationMs)).toBe(expected);
});
