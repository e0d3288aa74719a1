import { isSiteInScope, type Permission } from '@foyer/contract/roles';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { Membership } from '../../models/accounts';
import { Entrance } from '../../models/properties';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership, requireSite } from '../authorization';

/** Returns the requester's membership in the organisation of the person `personId`. */
export async function requirePeopleManager(auth: Auth, personId: string): Promise<AuthMembership> {
  const membership = await Membership.findByPk(personId);
  if (!membership) throw new NotFoundError('Person');
  return requireMembership(auth, membership.orgId, 'people:manage', 'Person');
}

/** Returns the requester's membership for the first of `entranceIds`. The caller checks the others. */
export async function requireEntranceManager(
  auth: Auth,
  entranceIds: string[],
  permission: Permission,
): Promise<AuthMembership> {
  const entrance = await Entrance.findByPk(entranceIds[0]);
  if (!entrance) throw new NotFoundError('Entrance');
  const { membership } = await requireSite(auth, entrance.siteId, permission, 'Entrance');
  return membership;
}

const SITE_RECORD_SQL = {
  Site: 'SELECT id, id AS site_id FROM sites',
  Unit: 'SELECT id, site_id FROM units',
  Entrance: 'SELECT id, site_id FROM entrances',
  'Entrance group': 'SELECT id, site_id FROM entrance_groups',
};

/** Throws 404 unless each of `ids` is a record at a site in the actor's organisation and scope. */
export async function assertRecordsInScope(
  context: AppContext,
  actor: AuthMembership,
  resourceName: keyof typeof SITE_RECORD_SQL,
  ids: string[],
  transaction: Transaction,
): Promise<void> {
  if (ids.length === 0) return;
  const records = await selectRows<{ siteId: string }>(
    context,
    `SELECT s.id AS "siteId" FROM (${SITE_RECORD_SQL[resourceName]}) r JOIN sites s ON s.id = r.site_id
     WHERE r.id = ANY ($ids) AND s.org_id = $orgId`,
    { ids, orgId: actor.orgId },
    transaction,
  );
  const recordsInScope = records.filter((record) => isSiteInScope(actor, record.siteId));
  if (recordsInScope.length < new Set(ids).size) throw new NotFoundError(resourceName);
}
