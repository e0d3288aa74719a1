import { z } from 'zod';
import { dateTimeSchema, idSchema } from './common';
import type { EndpointTable } from './endpoint';
import { roleSchema } from './roles';

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  createdAt: dateTimeSchema,
});
export type User = z.output<typeof userSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orgId: idSchema,
  orgName: z.string(),
  role: roleSchema,
  scopeSiteIds: z.array(idSchema),
  visitorPinsEnabled: z.boolean(),
});
export type Membership = z.output<typeof membershipSchema>;

export const accountSchema = z.object({ user: userSchema, memberships: z.array(membershipSchema) });
export type Account = z.output<typeof accountSchema>;

export const accountEndpoints = {
  getAccount: {
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user and their memberships',
    response: accountSchema,
  },
} as const satisfies EndpointTable;
