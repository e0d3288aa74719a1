import { ValidationError } from '../../core/errors';
import { formatSiteTime, formatTimezone } from '../../core/siteTime';

export interface SiteWindow {
  validFrom: Date | null;
  validTo: Date | null;
  timezone: string;
}

export function parseOptionalDate(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

export function assertEndsInFuture(validTo: Date | null): void {
  if (validTo && validTo <= new Date()) {
    throw new ValidationError({ field: 'validTo', message: 'Choose an end in the future' });
  }
}

/** Such as "from Mon 4 Jan 2027, 09:00 until Tue 5 Jan 2027, 17:00 (Europe/London time)". */
export function formatWindow({ validFrom, validTo, timezone }: SiteWindow): string | null {
  const bounds = [
    validFrom && `from ${formatSiteTime(validFrom, timezone)}`,
    validTo && `until ${formatSiteTime(validTo, timezone)}`,
  ].filter(Boolean);
  return bounds.length > 0 ? `${bounds.join(' ')} (${formatTimezone(timezone)})` : null;
}
