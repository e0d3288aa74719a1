import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { HOUR_MS } from '../../../test/support/time';
import { selectRows } from '../../src/core/database';
import { AccessGrant } from '../../src/models/grants';
import { backend, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

const SEED = 20_250_330;
const STEP_MINUTES = 15;
const STEP_MS = STEP_MINUTES * 60_000;
const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;

const CLOCK_CHANGES = [
  { timezone: 'Europe/London', at: '2025-03-30T01:00:00Z' },
  { timezone: 'Europe/London', at: '2025-10-26T01:00:00Z' },
  { timezone: 'America/New_York', at: '2025-03-09T07:00:00Z' },
  { timezone: 'America/New_York', at: '2025-11-02T06:00:00Z' },
  { timezone: 'America/Santiago', at: '2025-04-06T03:00:00Z' },
  { timezone: 'America/Santiago', at: '2025-09-07T04:00:00Z' },
  { timezone: 'Australia/Lord_Howe', at: '2025-04-05T15:00:00Z' },
  { timezone: 'Australia/Lord_Howe', at: '2025-10-04T15:30:00Z' },
  { timezone: 'Pacific/Chatham', at: '2025-09-27T14:00:00Z' },
];

async function getNextAccessTime(fromTime, schedule, timezone, toTime = null) {
  const [row] = await selectRows<{ time: Date | null }>(
    backend.context,
    'SELECT get_next_access_time($fromTime, $toTime, $schedule, $timezone) AS time',
    { fromTime: new Date(fromTime), toTime, schedule: JSON.stringify(schedule), timezone },
  );
  return row.time;
}

function parseMinutes(time: string) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The oracle: it reads the wall clock from ICU at each step until the clock is inside a range. */
function findFirstAllowedStep(fromTime: number, schedule, timeZone: string) {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  for (let time = fromTime; ; time = (Math.floor(time / STEP_MS) + 1) * STEP_MS) {
    const [date, timeOfDay] = clock.format(time).split(' ');
    const minuteOfWeek = new Date(date).getUTCDay() * DAY_MINUTES + parseMinutes(timeOfDay);
    const isAllowed = schedule.some(({ weekday, start, end }) => {
      const duration =
        (parseMinutes(end) - parseMinutes(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
      const startMinute = (weekday % 7) * DAY_MINUTES + parseMinutes(start);
      return (minuteOfWeek - startMinute + WEEK_MINUTES) % WEEK_MINUTES < duration;
    });
    if (isAllowed) return new Date(time);
  }
}

// Clocks change in the night from Saturday to Sunday, so half of the values are in that period.
const timeArbitrary = fc
  .oneof(fc.integer({ min: 0, max: 95 }), fc.integer({ min: -6, max: 16 }))
  .map((stepIndex) => new Date(stepIndex * STEP_MS).toISOString().slice(11, 16));
const scheduleArbitrary = fc.array(
  fc.record({
    weekday: fc.oneof(fc.integer({ min: 1, max: 7 }), fc.constantFrom(6, 7)),
    start: timeArbitrary,
    end: timeArbitrary,
  }),
  { minLength: 1, maxLength: 3 },
);
const offsetArbitrary = fc.oneof(
  fc.integer({ min: -200 * HOUR_MS, max: 48 * HOUR_MS }),
  fc.integer({ min: -12, max: 12 }).map((stepCount) => stepCount * STEP_MS),
);

it('agrees with the wall clock for any schedule near a clock change', async () => {
  const property = fc.asyncProperty(
    scheduleArbitrary,
    fc.constantFrom(...CLOCK_CHANGES),
    offsetArbitrary,
    async (schedule, { timezone, at }, offsetMs) => {
      const fromTime = Date.parse(at) + offsetMs;
      expect(await getNextAccessTime(fromTime, schedule, timezone)).toEqual(
        findFirstAllowedStep(fromTime, schedule, timezone),
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});

it.each([
  [
    'before a range in summer time',
    '2025-07-01T07:00Z',
    [2, '09:00', '12:00'],
    '2025-07-01T08:00Z',
  ],
  ['at the end of a range', '2025-07-01T11:00Z', [2, '09:00', '12:00'], '2025-07-08T08:00Z'],
  [
    "on Monday in Sunday's overnight range",
    '2025-01-06T05:59Z',
    [7, '22:00', '06:00'],
    '2025-01-06T05:59Z',
  ],
  ['before a skipped start time', '2025-03-30T00:00Z', [7, '01:30', '03:00'], '2025-03-30T01:00Z'],
  ['before a skipped range', '2025-03-30T00:00Z', [7, '01:10', '01:50'], '2025-04-06T00:10Z'],
  ['before a repeated start time', '2025-10-26T00:00Z', [7, '01:30', '03:00'], '2025-10-26T00:30Z'],
])(
  'finds the next access in London %s',
  async (_title, fromTime, [weekday, start, end], expectedTime) => {
    expect(await getNextAccessTime(fromTime, [{ weekday, start, end }], 'Europe/London')).toEqual(
      new Date(expectedTime),
    );
  },
);

it('finds no access when the window ends before the next range', async () => {
  const schedule = [{ weekday: 2, start: '09:00', end: '12:00' }];

  expect(
    await getNextAccessTime('2025-01-06T00:00Z', schedule, 'UTC', '2025-01-07T09:00Z'),
  ).toBeNull();
});

it('allows an unlock exactly when one of the grant windows contains the present', async () => {
  const site = await createProperty();
  const { id: entranceId } = await createEntrance(site);
  // Each bound is half an hour from a whole number of hours, so none is close to the present.
  const boundArbitrary = fc.option(fc.integer({ min: -50, max: 50 }).map((hours) => hours + 0.5));
  const windowArbitrary = fc
    .tuple(boundArbitrary, boundArbitrary)
    .filter(([from, to]) => (from ?? -Infinity) < (to ?? Infinity));
  const convertToDate = (hours) => hours && new Date(Date.now() + hours * HOUR_MS);

  const property = fc.asyncProperty(
    fc.array(windowArbitrary, { minLength: 1, maxLength: 3 }),
    async (windows) => {
      const { membershipId, token } = await createMember(site, 'resident');
      await AccessGrant.bulkCreate(
        windows.map(([from, to]) => ({
          membershipId,
          entranceId,
          validFrom: convertToDate(from),
          validTo: convertToDate(to),
        })),
      );
      const response = await requestAs({ token }).get(`/entrances/${entranceId}`);
      expect(response.body.canUnlock).toBe(
        windows.some(([from, to]) => (from ?? -1) < 0 && (to ?? 1) > 0),
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});
