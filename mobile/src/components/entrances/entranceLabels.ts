import type { Entrance, EntranceType } from '@foyer/contract/entrances';
import { formatDateTime } from '../../utils/time';
import type { IconName } from '../ui/Icon';

export const ENTRANCE_TYPES: Record<EntranceType, { label: string; icon: IconName }> = {
  door: { label: 'Door', icon: 'door' },
  gate: { label: 'Gate', icon: 'gate' },
  barrier: { label: 'Barrier', icon: 'boom-gate' },
  lobby: { label: 'Lobby', icon: 'door-sliding' },
  backdoor: { label: 'Back door', icon: 'door-closed-lock' },
};

/** Explains why the user cannot unlock the entrance now. Null if they can, or never could. */
export function formatAccessRestriction({
  nextAccessAt,
  accessEndedAt,
  timezone,
}: Entrance): string | null {
  if (nextAccessAt) return `Access starts: ${formatDateTime(nextAccessAt, timezone)}`;
  if (accessEndedAt) return `Access ended: ${formatDateTime(accessEndedAt, timezone)}`;
  return null;
}
