import type { AuditAction, AuditChange, AuditSubjectType } from '@foyer/contract/audit';
import type { Transaction } from 'sequelize';
import { AuditEvent } from '../models/logs';
import type { AuthMembership } from './auth/sessions';

/** A record's state in admins' words, such as `{ Role: 'Operator' }`. It never holds a secret. */
export type AuditValues = Record<string, string | null>;

export interface AuditEntry {
  action: AuditAction;
  subjectType: AuditSubjectType;
  subjectId: string;
  subjectName: string;
  oldValues?: AuditValues;
  newValues?: AuditValues;
}

export function listAuditChanges(
  oldValues: AuditValues = {},
  newValues: AuditValues = {},
): AuditChange[] {
  return Object.keys({ ...oldValues, ...newValues })
    .map((field) => ({
      field,
      oldValue: oldValues[field] ?? null,
      newValue: newValues[field] ?? null,
    }))
    .filter((change) => change.oldValue !== change.newValue);
}

/** `transaction` is the change's own, so that the change and its event commit together. */
export async function recordAuditEvent(
  actor: AuthMembership,
  entry: AuditEntry,
  transaction: Transaction,
): Promise<void> {
  const { oldValues, newValues, ...fields } = entry;
  const changes = listAuditChanges(oldValues, newValues);
  if (entry.action === 'updated' && changes.length === 0) return;
  await AuditEvent.create(
    { ...fields, changes, orgId: actor.orgId, actorId: actor.userId, actorName: actor.name },
    { transaction },
  );
}
