import { formatSchedule } from '@foyer/contract/schedules';
import type { Transaction } from 'sequelize';
import { recordAuditEvent } from '../audit';
import type { AuthMembership } from '../auth/sessions';
import { formatWindow } from '../people/accessWindows';
import type { PinRecord } from './queries';

export function recordPinEvent(
  actor: AuthMembership,
  action: 'created' | 'revoked',
  pin: PinRecord,
  transaction: Transaction,
): Promise<void> {
  const subjectName =
    pin.label === null ? pin.userName : `${pin.label} (visitor of ${pin.userName})`;
  const values = {
    Site: pin.siteName,
    Entrances: pin.entranceNames.join(', '),
    Valid: formatWindow(pin),
    Schedule: pin.schedule && formatSchedule(pin.schedule),
    'Uses left': pin.usesLeft?.toString() ?? null,
  };
  const changes = action === 'created' ? { newValues: values } : { oldValues: values };
  return recordAuditEvent(
    actor,
    { action, subjectType: 'pin', subjectId: pin.id, subjectName, ...changes },
    transaction,
  );
}
