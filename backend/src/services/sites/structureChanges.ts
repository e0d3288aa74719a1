import type { AuditSubjectType } from '@foyer/contract/audit';
import { InstanceError, type Model, type Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { emitToUsers } from '../../realtime/phoneEvents';
import { recordAuditEvent, type AuditEntry, type AuditValues } from '../audit';
import type { AuthMembership } from '../auth/sessions';
import { assertNoChildRecords, type ChildQuery } from './childRecords';

type StructureRow = Model & { id: string; name: string };

/** What differs between the levels of the site tree. */
export interface StructureLevel<Row> {
  subjectType: AuditSubjectType;
  getAuditValues(row: Row, transaction: Transaction): Promise<AuditValues> | AuditValues;
  childQueries: ChildQuery[];
}

// $subjectId is a UUID from any one of these tables, so at most one of the columns matches it.
const AFFECTED_USERS_SQL = `
  SELECT user_id AS "userId" FROM memberships
  WHERE org_id = $orgId AND role IN ('admin', 'operator', 'engineer')
  UNION
  SELECT user_id FROM entrance_access WHERE entrance_id = ANY (ARRAY(
    SELECT id FROM entrances WHERE $subjectId::uuid IN (id, building_id, site_id, controller_id)
  ))
  UNION
  SELECT m.user_id FROM access_grants g JOIN memberships m ON m.id = g.membership_id
  WHERE g.entrance_group_id = $subjectId`;

/**
 * Records the audit event, and emits `access:changed` on commit to everyone who sees the subject.
 * Call it before deleting or unlinking the subject, because those users are found through it.
 */
export async function recordStructureChange(
  context: AppContext,
  actor: AuthMembership,
  entry: AuditEntry,
  transaction: Transaction,
): Promise<void> {
  await recordAuditEvent(actor, entry, transaction);
  const bind = { orgId: actor.orgId, subjectId: entry.subjectId };
  const users = await selectRows<{ userId: string }>(
    context,
    AFFECTED_USERS_SQL,
    bind,
    transaction,
  );
  const userIds = users.map((user) => user.userId);
  transaction.afterCommit(() => emitToUsers(context, userIds, 'access:changed', {}));
}

function getAuditSubject<Row extends StructureRow>(
  { subjectType }: StructureLevel<Row>,
  row: Row,
): Pick<AuditEntry, 'subjectType' | 'subjectId' | 'subjectName'> {
  return { subjectType, subjectId: row.id, subjectName: row.name };
}

/** The lock also blocks the insertion of a child row until `transaction` ends. */
async function lockRow(row: StructureRow, transaction: Transaction): Promise<void> {
  try {
    await row.reload({ lock: true, transaction });
  } catch (error) {
    throw error instanceof InstanceError ? new NotFoundError(row.name) : error;
  }
}

export function createStructureRow<Row extends StructureRow>(
  context: AppContext,
  level: StructureLevel<Row>,
  membership: AuthMembership,
  insertRow: (transaction: Transaction) => Promise<Row>,
): Promise<Row> {
  return context.sequelize.transaction(async (transaction) => {
    const row = await insertRow(transaction);
    const newValues = await level.getAuditValues(row, transaction);
    const entry: AuditEntry = { ...getAuditSubject(level, row), action: 'created', newValues };
    await recordStructureChange(context, membership, entry, transaction);
    return row;
  });
}

export function updateStructureRow<Row extends StructureRow>(
  context: AppContext,
  level: StructureLevel<Row>,
  { row, membership }: { row: Row; membership: AuthMembership },
  applyChanges: (row: Row, transaction: Transaction) => Promise<unknown>,
): Promise<Row> {
  return context.sequelize.transaction(async (transaction) => {
    await lockRow(row, transaction);
    const oldValues = await level.getAuditValues(row, transaction);
    await applyChanges(row, transaction);
    const newValues = await level.getAuditValues(row, transaction);
    const entry: AuditEntry = {
      ...getAuditSubject(level, row),
      action: 'updated',
      oldValues,
      newValues,
    };
    await recordStructureChange(context, membership, entry, transaction);
    return row;
  });
}

/** `removeReferences` handles references to the row that are not foreign keys. */
export function deleteStructureRow<Row extends StructureRow>(
  context: AppContext,
  level: StructureLevel<Row>,
  { row, membership }: { row: Row; membership: AuthMembership },
  removeReferences?: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return context.sequelize.transaction(async (transaction) => {
    await lockRow(row, transaction);
    await assertNoChildRecords(context, row, level.childQueries, transaction);
    const oldValues = await level.getAuditValues(row, transaction);
    const entry: AuditEntry = { ...getAuditSubject(level, row), action: 'deleted', oldValues };
    await recordStructureChange(context, membership, entry, transaction);
    await removeReferences?.(transaction);
    await row.destroy({ transaction });
  });
}
