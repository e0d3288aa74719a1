import type { AuditAction } from '@foyer/contract/audit';
import { ROLE_LABELS } from '@foyer/contract/roles';
import { formatSchedule } from '@foyer/contract/schedules';
import type { Transaction } from 'sequelize';
import { Site } from '../../models/properties';
import { recordAuditEvent, type AuditValues } from '../audit';
import type { AuthMembership } from '../auth/sessions';
import { formatWindow } from './accessWindows';
import type { PersonRecord } from './queries';

function formatGrant(grant: PersonRecord['grants'][number]): string {
  const schedule = grant.schedule && formatSchedule(grant.schedule);
  return [`${grant.name} (${grant.location})`, formatWindow(grant), schedule]
    .filter(Boolean)
    .join(' ');
}

async function getAuditValues(
  person: PersonRecord,
  transaction: Transaction,
): Promise<AuditValues> {
  const sites = await Site.findAll({
    where: { id: person.scopeSiteIds },
    order: ['name'],
    transaction,
  });
  return {
    Name: person.name,
    Email: person.email,
    Role: ROLE_LABELS[person.role],
    Sites: sites.map((site) => site.name).join(', ') || null,
    Units: person.units.map((unit) => `${unit.name} (${unit.location})`).join('; ') || null,
    Access: person.grants.map(formatGrant).join('; ') || null,
    'Move-in date': person.moveInDate,
    'Move-out date': person.moveOutDate,
  };
}

/** `person` is the new state, or for `deleted` the last one. `updated` also takes `oldPerson`. */
export async function recordPersonEvent(
  actor: AuthMembership,
  event: { action: AuditAction; person: PersonRecord; oldPerson?: PersonRecord },
  transaction: Transaction,
): Promise<void> {
  const { action, person, oldPerson } = event;
  const values = await getAuditValues(person, transaction);
  const oldValues = oldPerson && (await getAuditValues(oldPerson, transaction));
  const changes = action === 'deleted' ? { oldValues: values } : { oldValues, newValues: values };
  await recordAuditEvent(
    actor,
    { action, subjectType: 'person', subjectId: person.id, subjectName: person.name, ...changes },
    transaction,
  );
}
