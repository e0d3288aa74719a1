import { expect, it } from 'vitest';
import { flattenScheduleGroups, formatSchedule, scheduleSchema } from '../src/schedules';

it.each([
  [[4, 2], 'Tue, Thu 09:00–12:00'],
  [[1, 2, 3, 4, 5], 'Mon–Fri 09:00–12:00'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day 09:00–12:00'],
])('formats the weekdays %j as %s', (weekdays, expectedText) => {
  expect(formatSchedule(flattenScheduleGroups([{ weekdays, start: '09:00', end: '12:00' }]))).toBe(
    expectedText,
  );
});

it('formats ranges with different times separately', () => {
  const schedule = [
    { weekday: 2, start: '09:00', end: '12:00' },
    { weekday: 6, start: '22:00', end: '06:00' },
  ];

  expect(formatSchedule(schedule)).toBe('Tue 09:00–12:00; Sat 22:00–06:00');
});

it.each([{ weekday: 0 }, { weekday: 8 }, { start: '9:00' }, { end: '24:00' }, { end: '12:00:30' }])(
  'rejects a range with %j',
  (fields) => {
    expect(
      scheduleSchema.safeParse([{ weekday: 1, start: '09:00', end: '12:00', ...fields }]).success,
    ).toBe(false);
  },
);
