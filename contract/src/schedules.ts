import { z } from 'zod';

const MAX_SCHEDULE_RANGES = 28;

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Enter a time, such as 09:00' });

/** A range whose `end` is not after its `start` ends on the next day. */
const weeklyRangeSchema = z.object({
  /** 1 is Monday and 7 is Sunday. */
  weekday: z.int('Choose a day of the week').min(1).max(7),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});

/** Wall-clock times in the site's timezone. */
export const scheduleSchema = z
  .array(weeklyRangeSchema)
  .min(1, 'Choose at least one day')
  .max(MAX_SCHEDULE_RANGES, `Use at most ${MAX_SCHEDULE_RANGES} periods a week`);
export type Schedule = z.output<typeof scheduleSchema>;

/** The days of a schedule that have the same times. */
export interface ScheduleGroup {
  weekdays: number[];
  start: string;
  end: string;
}

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name, shortName: name.slice(0, 3) }));

export function groupSchedule(schedule: Schedule): ScheduleGroup[] {
  const groups: ScheduleGroup[] = [];
  for (const { weekday, start, end } of schedule) {
    const group = groups.find((other) => other.start === start && other.end === end);
    if (group) group.weekdays.push(weekday);
    else groups.push({ weekdays: [weekday], start, end });
  }
  return groups;
}

export function flattenScheduleGroups(groups: ScheduleGroup[]): Schedule {
  return groups.flatMap(({ weekdays, start, end }) =>
    weekdays.map((weekday) => ({ weekday, start, end })),
  );
}

const WEEKDAY_SET_NAMES: Record<string, string> = { '12345': 'Mon–Fri', '1234567': 'Every day' };

function formatWeekdays(weekdays: number[]): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day.weekday));
  return (
    WEEKDAY_SET_NAMES[days.map((day) => day.weekday).join('')] ??
    days.map((day) => day.shortName).join(', ')
  );
}

/** Such as "Tue, Thu 09:00–12:00; Sat 22:00–06:00". */
export function formatSchedule(schedule: Schedule): string {
  return groupSchedule(schedule)
    .map(({ weekdays, start, end }) => `${formatWeekdays(weekdays)} ${start}–${end}`)
    .join('; ');
}
