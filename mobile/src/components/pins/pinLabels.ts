import type { CreatedPin, Pin } from '@foyer/contract/pins';
import type { PinStatus } from '@foyer/contract/pinStatus';
import { formatSchedule } from '@foyer/contract/schedules';
import { formatCount } from '../../utils/text';
import { convertToWallClock, formatDateTime, formatTimezoneSuffix } from '../../utils/time';
import type { BadgeProps } from '../ui/Badge';

export const PIN_BADGES: Record<PinStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'warning' },
  expired: { label: 'Expired', tone: 'neutral' },
  revoked: { label: 'Revoked', tone: 'error' },
};

/** The most relevant of the PIN's times, or null if it has none. */
export function formatPinTime({
  status,
  validFrom,
  validTo,
  lastUsedAt,
  timezone,
}: Pin): string | null {
  if (status === 'scheduled') return `Starts: ${formatDateTime(validFrom, timezone)}`;
  if (lastUsedAt) return `Used: ${formatDateTime(lastUsedAt, timezone)}`;
  if (status === 'revoked' || !validTo) return null;
  return `${status === 'active' ? 'Ends' : 'Ended'}: ${formatDateTime(validTo, timezone)}`;
}

/** It has no relative day such as "Today", because the recipient may read it later. */
function formatAbsoluteTime(instant: string, timezone: string): string {
  return (
    convertToWallClock(instant, timezone).format('ddd D MMM YYYY, HH:mm') +
    formatTimezoneSuffix(instant, timezone)
  );
}

export function formatShareMessage(pin: CreatedPin): string {
  return [
    `Your PIN for ${pin.siteName} is ${pin.code}`,
    `Type it at: ${pin.entranceNames.join(', ')}`,
    pin.status === 'scheduled' && `From: ${formatAbsoluteTime(pin.validFrom, pin.timezone)}`,
    pin.validTo && `Until: ${formatAbsoluteTime(pin.validTo, pin.timezone)}`,
    pin.schedule && `Hours: ${formatSchedule(pin.schedule)}`,
    pin.usesLeft && `Limit: ${formatCount(pin.usesLeft, 'use')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
