import {
  IMPORT_CHANGED_CODE,
  type ImportConfirmation,
  type ImportFile,
  type ImportPreview,
  type ImportSummary,
} from '@foyer/contract/peopleImport';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { HttpError } from '../../core/errors';
import type { Auth } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { publishAccessChange } from '../people/accessChanges';
import { lockOrganisation } from '../people/memberships';
import { readCsvFile } from './csvFile';
import { createPlan, listNewPeople, summarizePlan, type ImportPlan } from './plan';
import { PlanWriter } from './PlanWriter';

// Until autovacuum runs, searches and rings would otherwise be planned for the old table sizes.
const ANALYZE_SQL =
  'ANALYZE (SKIP_LOCKED) users, memberships, units, unit_occupants, access_grants';
const ANALYZE_MIN_CHANGE_COUNT = 1000;

export async function previewPeopleImport(
  context: AppContext,
  auth: Auth,
  body: ImportFile,
): Promise<ImportPreview> {
  requireMembership(auth, body.orgId, 'people:import');
  const file = await readCsvFile(Buffer.from(body.contentBase64, 'base64'));
  const plan = await createPlan(context, body, file.rows);
  const peopleWithoutAccess = listNewPeople(plan).filter(
    ({ addedGroups }) => addedGroups.length === 0,
  );
  return {
    ...summarizePlan(plan),
    planHash: plan.planHash,
    ignoredColumns: file.ignoredColumns,
    needsDateOrder: plan.needsDateOrder,
    personWithoutAccessCount: peopleWithoutAccess.length,
    rows: plan.rows,
  };
}

/** Returns the signed-in users among the changed members and the staff, whose lists show them. */
async function listAffectedUserIds(
  context: AppContext,
  orgId: string,
  { personChanges }: ImportPlan,
): Promise<string[]> {
  const members = await selectRows<{ userId: string }>(
    context,
    `SELECT user_id AS "userId" FROM memberships
     WHERE org_id = $orgId AND user_id IN (SELECT user_id FROM sessions)
       AND (role IN ('admin', 'operator', 'engineer') OR id = ANY ($membershipIds))`,
    { orgId, membershipIds: personChanges.map(({ member }) => member.id) },
  );
  return members.map((member) => member.userId);
}

/** Applies every row that is not rejected. Throws 409 if the plan is no longer the previewed one. */
export async function applyPeopleImport(
  context: AppContext,
  auth: Auth,
  body: ImportConfirmation,
): Promise<ImportSummary> {
  const actor = requireMembership(auth, body.orgId, 'people:import');
  const file = await readCsvFile(Buffer.from(body.contentBase64, 'base64'));
  const appliedPlan = await context.sequelize.transaction(async (transaction) => {
    await lockOrganisation(actor.orgId, transaction);
    const plan = await createPlan(context, body, file.rows, transaction);
    if (plan.planHash !== body.planHash) {
      const message =
        'People or sites have changed since the preview. Check it again before you import.';
      throw new HttpError(409, IMPORT_CHANGED_CODE, message);
    }
    const writer = new PlanWriter(context, actor, transaction);
    await writer.writePlan(plan);
    if (body.sendWelcomeEmails) await writer.enqueueWelcomeMails(plan);
    return plan;
  });
  await publishAccessChange(context, await listAffectedUserIds(context, actor.orgId, appliedPlan));
  if (appliedPlan.personChanges.length >= ANALYZE_MIN_CHANGE_COUNT) {
    await context.sequelize.query(ANALYZE_SQL);
  }
  return summarizePlan(appliedPlan);
}
