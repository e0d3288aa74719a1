import type { Call, CallOutcome } from '@foyer/contract/calls';
import type { CallEndReason } from '../../services/calling';
import type { TrackedCall } from '../../store/calls/callStore';
import type { BadgeProps } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export type CallNotice = BadgeProps & { icon: IconName };

export const CALL_OUTCOMES: Record<CallOutcome, BadgeProps> = {
  ringing: { label: 'Ringing', tone: 'warning' },
  answered: { label: 'Answered', tone: 'primary' },
  unlocked: { label: 'Unlocked', tone: 'success' },
  missed: { label: 'Missed', tone: 'error' },
  declined: { label: 'Declined', tone: 'neutral' },
};

export const DOOR_OPEN: CallNotice = { label: 'Door open', tone: 'success', icon: 'door-open' };
const CALL_ENDED: CallNotice = { label: 'Call ended', tone: 'neutral', icon: 'phone-hangup' };

const END_NOTICES: Record<CallEndReason, CallNotice> = {
  local: CALL_ENDED,
  remote: CALL_ENDED,
  answeredElsewhere: { label: 'Answered elsewhere', tone: 'primary', icon: 'account-check' },
  missed: { label: 'Missed call', tone: 'error', icon: 'phone-missed' },
  failed: { label: 'Connection lost', tone: 'error', icon: 'wifi-off' },
};

export function getEndNotice({ endReason, unlockStatus }: TrackedCall): CallNotice | null {
  if (endReason === null) return null;
  return unlockStatus === 'open' ? DOOR_OPEN : END_NOTICES[endReason];
}

/** Such as "Riverside · Flat 4". */
export function formatCallLocation({ siteName, unitName }: Call): string {
  return unitName === null ? siteName : `${siteName} · ${unitName}`;
}

/** Such as "1:05". */
export function formatCallDuration(durationMs: number): string {
  const seconds = Math.max(Math.floor(durationMs / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
