import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** Such as "Mon 4 Jan 2027, 09:00". */
export function formatSiteTime(instant: Date, timezone: string): string {
  return dayjs(instant).tz(timezone).format('ddd D MMM YYYY, HH:mm');
}

/** Such as "America/New York time". */
export function formatTimezone(timezone: string): string {
  return `${timezone.replaceAll('_', ' ')} time`;
}
