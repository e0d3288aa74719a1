import type { SiteFields } from '@foyer/contract/sites';
import { col, fn, Op, type Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../core/errors';
import { Membership } from '../../models/accounts';
import { BuildingGroup, Site } from '../../models/properties';
import { recordAuditEvent } from '../audit';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership, requireSite } from '../authorization';
import {
  createStructureRow,
  deleteStructureRow,
  updateStructureRow,
  type StructureLevel,
} from './structureChanges';
import { parseTimezone } from './timezones';

const SITE_LEVEL: StructureLevel<Site> = {
  subjectType: 'site',
  async getAuditValues({ name, timezone, groupId }, transaction) {
    const group = groupId ? await BuildingGroup.findByPk(groupId, { transaction }) : null;
    return { Name: name, Timezone: timezone, 'Building group': group?.name ?? null };
  },
  childQueries: [
    {
      singular: 'building',
      plural: 'buildings',
      sql: 'SELECT name FROM buildings WHERE site_id = $id',
    },
    {
      singular: 'entrance group',
      plural: 'entrance groups',
      sql: 'SELECT name FROM entrance_groups WHERE site_id = $id',
    },
    {
      singular: 'controller',
      plural: 'controllers',
      sql: 'SELECT serial AS name FROM controllers WHERE site_id = $id',
    },
  ],
};

async function assertGroupInOrganisation(
  groupId: SiteFields['groupId'],
  orgId: string,
): Promise<void> {
  if (groupId && !(await BuildingGroup.findOne({ where: { id: groupId, orgId } }))) {
    throw new NotFoundError('Building group');
  }
}

async function removeSiteFromScopes(
  actor: AuthMembership,
  site: Site,
  transaction: Transaction,
): Promise<void> {
  const [, members] = await Membership.update(
    { scopeSiteIds: fn('array_remove', col('scope_site_ids'), site.id) },
    {
      where: { orgId: site.orgId, scopeSiteIds: { [Op.contains]: [site.id] } },
      returning: true,
      transaction,
    },
  );
  for (const { id: subjectId, name: subjectName } of members) {
    const oldValues = { 'Site in scope': site.name };
    await recordAuditEvent(
      actor,
      { action: 'updated', subjectType: 'person', subjectId, subjectName, oldValues },
      transaction,
    );
  }
}

export async function createSite(
  context: AppContext,
  auth: Auth,
  fields: SiteFields & { orgId: string },
): Promise<Site> {
  const membership = requireMembership(auth, fields.orgId, 'sites:manage');
  await assertGroupInOrganisation(fields.groupId, fields.orgId);
  const timezone = await parseTimezone(context, fields.timezone);
  return createStructureRow(context, SITE_LEVEL, membership, (transaction) =>
    Site.create({ ...fields, timezone }, { transaction }),
  );
}

export async function updateSite(
  context: AppContext,
  auth: Auth,
  siteId: string,
  changes: Partial<SiteFields>,
): Promise<Site> {
  const { site: row, membership } = await requireSite(auth, siteId, 'sites:manage');
  await assertGroupInOrganisation(changes.groupId, row.orgId);
  const timezone = changes.timezone && (await parseTimezone(context, changes.timezone));
  return updateStructureRow(context, SITE_LEVEL, { row, membership }, (site, transaction) =>
    site.update({ ...changes, timezone }, { transaction }),
  );
}

export async function deleteSite(context: AppContext, auth: Auth, siteId: string): Promise<void> {
  const { site, membership } = await requireSite(auth, siteId, 'sites:manage');
  await deleteStructureRow(context, SITE_LEVEL, { row: site, membership }, (transaction) =>
    removeSiteFromScopes(membership, site, transaction),
  );
}
