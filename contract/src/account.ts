import { z } from 'zod';
import { createPageSchema, dateTimeSchema, idSchema } from './common';
import type { EndpointTable } from './endpoint';
import { roleSchema } from './roles';

const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  createdAt: dateTimeSchema,
});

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

/** A session or a passkey. `isCurrent` marks the one that the requesting phone signed in with. */
export const credentialSummarySchema = z.object({
  id: idSchema,
  phoneName: z.string(),
  createdAt: dateTimeSchema,
  lastUsedAt: dateTimeSchema,
  isCurrent: z.boolean(),
});
export type CredentialSummary = z.output<typeof credentialSummarySchema>;

export const accountEndpoints = {
  getAccount: {
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user and their memberships',
    response: accountSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all of its memberships',
  },
  listSessions: {
    method: 'get',
    path: '/me/sessions',
    summary: 'List the signed-in phones',
    response: createPageSchema(credentialSummarySchema),
  },
  deleteSession: {
    method: 'delete',
    path: '/me/sessions/:sessionId',
    summary: 'Sign a phone out',
    params: z.object({ sessionId: idSchema }),
  },
  listPasskeys: {
    method: 'get',
    path: '/me/passkeys',
    summary: 'List the passkeys',
    response: createPageSchema(credentialSummarySchema),
  },
  deletePasskey: {
    method: 'delete',
    path: '/me/passkeys/:passkeyId',
    summary: 'Remove a passkey, and sign out the other phones that used it',
    params: z.object({ passkeyId: idSchema }),
  },
  revokeOtherPhones: {
    method: 'post',
    path: '/me/revoke-other-phones',
    summary: "Remove every session and passkey except this phone's",
  },
} as const satisfies EndpointTable;
