import { z } from 'zod';

export const roleSchema = z.enum(['admin', 'operator', 'engineer', 'resident', 'guest']);
export type Role = z.output<typeof roleSchema>;

const ROLES_BY_PERMISSION = {
  'calls:read': ['admin', 'operator', 'resident'],
  'calls:monitor': ['admin', 'operator'],
  'sites:read': ['admin', 'operator', 'engineer'],
  'sites:manage': ['admin'],
  'people:manage': ['admin', 'operator'],
  'people:import': ['admin'],
  'roles:manage': ['admin'],
  'pins:manage': ['admin', 'operator'],
  'visitorPins:issue': ['resident'],
  'guests:manage': ['admin'],
  'devices:manage': ['admin', 'engineer'],
  'devices:release': ['admin'],
  'logs:read': ['admin', 'operator', 'engineer'],
  'audit:read': ['admin'],
  'cctv:read': ['admin', 'operator'],
  'organisation:manage': ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}

/** Whether `scopeSiteIds` applies to the role. */
export function isScopedRole(role: Role): boolean {
  return role === 'operator' || role === 'engineer';
}

/** `siteId` must belong to the membership's organisation. */
export function isSiteInScope(
  membership: { role: Role; scopeSiteIds: string[] },
  siteId: string,
): boolean {
  if (membership.role === 'admin') return true;
  return isScopedRole(membership.role) && membership.scopeSiteIds.includes(siteId);
}

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  operator: 'Operator',
  engineer: 'Engineer',
  resident: 'Resident',
  guest: 'Guest',
};
