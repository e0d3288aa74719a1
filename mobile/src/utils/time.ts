import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { getServerTime } from './serverClock';

// dayjs's timezone plugin returns incorrect results on Hermes, so offsets are derived from Intl.
dayjs.extend(utc);

const DAY_MS = 86_400_000;

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function getUtcOffsetMinutes(instant: Instant, timezone: string): number {
  const utcTime = dayjs.utc(instant).startOf('minute');
  const formattedTime = getFormatter(timezone).format(utcTime.toDate());
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = formattedTime
    .split(/\D+/)
    .map(Number);
  // With hour12 false, some ICU versions format midnight as hour 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute)).diff(utcTime, 'minutes');
}

/** The result's fields are the wall clock in `timezone`. Use it only to format and compare dates. */
export function convertToWallClock(instant: Instant, timezone: string): Dayjs {
  return dayjs.utc(instant).add(getUtcOffsetMinutes(instant, timezone), 'minutes');
}

/**
 * Converts `YYYY-MM-DD HH:mm` in `timezone` to an ISO instant. A time that a clock change repeats
 * resolves to its first occurrence, and one that it skips moves forward by the change.
 */
export function convertToInstant(wallClock: string, timezone: string): string {
  const utcTime = dayjs.utc(wallClock);
  const offsetBefore = getUtcOffsetMinutes(utcTime.valueOf() - DAY_MS, timezone);
  const offsetAfter = getUtcOffsetMinutes(utcTime.valueOf() + DAY_MS, timezone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) =>
      getUtcOffsetMinutes(utcTime.subtract(offset, 'minutes').valueOf(), timezone) === offset,
  );
  return utcTime.subtract(validOffset ?? offsetBefore, 'minutes').toISOString();
}

/** Such as " (New York time)", or an empty string if the phone shows the same time as the site. */
export function formatTimezoneSuffix(instant: Instant, timezone: string): string {
  if (getUtcOffsetMinutes(instant, timezone) === dayjs(instant).utcOffset()) return '';
  return ` (${timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time)`;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Such as "Today", "Tue 5 Jan" or "5 Jan 2025". */
export function formatDate(instant: Instant, timezone: string): string {
  const date = convertToWallClock(instant, timezone).startOf('day');
  const today = convertToWallClock(getServerTime(), timezone).startOf('day');
  return (
    RELATIVE_DAY_NAMES[date.diff(today, 'days')] ??
    date.format(date.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY')
  );
}

/** Such as "Today, 14:05". It names the timezone if that differs from the phone's. */
export function formatDateTime(instant: Instant, timezone: string): string {
  const time = convertToWallClock(instant, timezone).format('HH:mm');
  return `${formatDate(instant, timezone)}, ${time}${formatTimezoneSuffix(instant, timezone)}`;
}
