import { DAY_MS } from '../../../test/support/time';

/** The calendar date in `timeZone`, `dayOffset` days from today. */
export function getSiteDate(dayOffset: number, timeZone = 'Europe/London') {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone });
  return new Date(Date.parse(today) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** A schedule of whole days, each given by its offset from today in London. */
export function createDaySchedule(...dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) => ({
    weekday: new Date(getSiteDate(dayOffset)).getUTCDay() || 7,
    start: '00:00',
    end: '00:00',
  }));
}
