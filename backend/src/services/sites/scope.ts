import type { Permission } from '@foyer/contract/roles';
import type { Transaction } from 'sequelize';
import { NotFoundError, ValidationError } from '../../core/errors';
import { Site } from '../../models/properties';
import type { Auth, AuthMembership } from '../auth/sessions';
import { listSitesInScope, requireMembership, requireSite } from '../authorization';

export interface SiteRecord<Row> {
  row: Row;
  site: Site;
  membership: AuthMembership;
}

/** Like `requireSite`, for a row that belongs to a site. A null `row` or `siteId` is a 404. */
export async function requireSiteRecord<Row extends { siteId: string | null }>(
  auth: Auth,
  row: Row | null,
  permission: Permission,
  resourceName: string,
): Promise<SiteRecord<Row>> {
  if (!row?.siteId) throw new NotFoundError(resourceName);
  return { row, ...(await requireSite(auth, row.siteId, permission, resourceName)) };
}

/** Returns the site that `siteId` names, or every site in scope if it is undefined. */
export async function listQueriedSites(
  auth: Auth,
  { orgId, siteId }: { orgId: string; siteId?: string },
  permission: Permission,
): Promise<Site[]> {
  const sites = await listSitesInScope(requireMembership(auth, orgId, permission));
  if (siteId === undefined) return sites;
  const site = sites.find(({ id }) => id === siteId);
  if (!site) throw new NotFoundError('Site');
  return [site];
}

interface RowReference {
  row: { siteId: string | null } | null | undefined;
  field: string;
  resourceName: string;
}

/** Checks an id in a request body: 422 for another site of the organisation, and otherwise 404. */
export async function assertRowIsAtSite(
  site: Site,
  { row, field, resourceName }: RowReference,
  transaction: Transaction,
): Promise<void> {
  if (row?.siteId === site.id) return;
  const otherSite = row?.siteId ? await Site.findByPk(row.siteId, { transaction }) : null;
  if (otherSite?.orgId !== site.orgId) throw new NotFoundError(resourceName);
  throw new ValidationError({
    field,
    message: `That ${resourceName.toLowerCase()} is at ${otherSite.name}. Choose one at ${site.name}.`,
  });
}
