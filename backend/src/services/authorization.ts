import { hasPermission, isSiteInScope, type Permission } from '@foyer/contract/roles';
import { Op } from 'sequelize';
import { ForbiddenError, NotFoundError } from '../core/errors';
import { Membership } from '../models/accounts';
import { Site } from '../models/properties';
import type { Auth, AuthMembership } from './auth/sessions';

export function findMembership(auth: Auth, orgId: string): AuthMembership | undefined {
  return auth.memberships.find((membership) => membership.orgId === orgId);
}

/** Throws 404 for another organisation, and 403 if the role lacks `permission`. */
export function requireMembership(
  auth: Auth,
  orgId: string,
  permission: Permission,
  resourceName = 'Organisation',
): AuthMembership {
  const membership = findMembership(auth, orgId);
  if (!membership) throw new NotFoundError(resourceName);
  if (!hasPermission(membership.role, permission)) throw new ForbiddenError();
  return membership;
}

/** Like `requireMembership`, and also throws 404 for a site outside the membership's scope. */
export async function requireSite(
  auth: Auth,
  siteId: string,
  permission: Permission,
  resourceName = 'Site',
): Promise<{ site: Site; membership: AuthMembership }> {
  const site = await Site.findByPk(siteId);
  if (!site) throw new NotFoundError(resourceName);
  const membership = requireMembership(auth, site.orgId, permission, resourceName);
  if (!isSiteInScope(membership, site.id)) throw new NotFoundError(resourceName);
  return { site, membership };
}

export function listSitesInScope(membership: AuthMembership): Promise<Site[]> {
  const scopeFilter = membership.role === 'admin' ? {} : { id: membership.scopeSiteIds };
  return Site.findAll({
    where: { orgId: membership.orgId, ...scopeFilter },
    order: ['name', 'id'],
  });
}

export async function listSiteStaffUserIds(
  siteId: string,
  permission: Permission,
): Promise<string[]> {
  const site = await Site.findByPk(siteId);
  if (!site) return [];
  const staff = await Membership.findAll({
    where: {
      orgId: site.orgId,
      role: ['admin', 'operator', 'engineer'],
      [Op.or]: [{ role: 'admin' }, { scopeSiteIds: { [Op.contains]: [siteId] } }],
    },
    attributes: ['userId', 'role'],
  });
  return staff
    .filter((membership) => hasPermission(membership.role, permission))
    .map((membership) => membership.userId);
}
