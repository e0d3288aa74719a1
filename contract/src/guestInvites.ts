import { z } from 'zod';
import { isWindowOrdered, WINDOW_ORDER_ISSUE } from './accessWindow';
import {
  createPageSchema,
  dateTimeSchema,
  deliveryStatusSchema,
  emailSchema,
  idSchema,
  textLineSchema,
} from './common';
import type { EndpointTable } from './endpoint';
import { peopleSearchQuerySchema } from './people';
import { entranceSelectionSchema } from './pins';

export const INVITE_ACCEPT_DAYS = 7;

export const inviteStateSchema = z.enum(['pending', 'accepted', 'expired', 'revoked']);
export type InviteState = z.output<typeof inviteStateSchema>;

export interface InviteValidity {
  validTo: Date;
  acceptDeadline: Date;
  acceptedAt: Date | null;
  revokedAt: Date | null;
}

export function getInviteState(invite: InviteValidity, now: Date): InviteState {
  if (invite.revokedAt) return 'revoked';
  if (now >= invite.validTo) return 'expired';
  if (invite.acceptedAt) return 'accepted';
  return now >= invite.acceptDeadline ? 'expired' : 'pending';
}

export const guestInviteSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  entranceIds: z.array(idSchema),
  entranceNames: z.array(z.string()),
  /** The timezone of the first entrance's site, or UTC once every entrance has been deleted. */
  timezone: z.string(),
  validFrom: dateTimeSchema,
  validTo: dateTimeSchema,
  state: inviteStateSchema,
  deliveryStatus: deliveryStatusSchema,
});
export type GuestInvite = z.output<typeof guestInviteSchema>;

const inviteAccessSchema = z.object({
  entranceIds: entranceSelectionSchema,
  validFrom: dateTimeSchema,
  validTo: dateTimeSchema,
});
export type InviteAccess = z.output<typeof inviteAccessSchema>;

export const newGuestInviteSchema = inviteAccessSchema
  .extend({
    email: emailSchema,
    /** Ignored for an existing member. The default is the part of `email` before the @. */
    name: textLineSchema.default(''),
  })
  .refine(isWindowOrdered, WINDOW_ORDER_ISSUE);
export type NewGuestInvite = z.output<typeof newGuestInviteSchema>;

const inviteParamsSchema = z.object({ inviteId: idSchema });

export const guestInviteEndpoints = {
  listGuestInvites: {
    method: 'get',
    path: '/guest-invites',
    summary: 'List guest invites, newest first, or search them by name or email',
    query: peopleSearchQuerySchema,
    response: createPageSchema(guestInviteSchema),
  },
  createGuestInvite: {
    method: 'post',
    path: '/guest-invites',
    summary: 'Invite a guest by email',
    status: 201,
    body: newGuestInviteSchema,
    response: guestInviteSchema,
  },
  getGuestInvite: {
    method: 'get',
    path: '/guest-invites/:inviteId',
    summary: 'Get a guest invite',
    params: inviteParamsSchema,
    response: guestInviteSchema,
  },
  updateGuestInvite: {
    method: 'patch',
    path: '/guest-invites/:inviteId',
    summary: "Change an invite's entrances or window, and email the guest",
    params: inviteParamsSchema,
    body: inviteAccessSchema.partial(),
    response: guestInviteSchema,
  },
  resendGuestInvite: {
    method: 'post',
    path: '/guest-invites/:inviteId/resend',
    summary: 'Send an invite again, and renew the time to accept it',
    params: inviteParamsSchema,
    response: guestInviteSchema,
  },
  revokeGuestInvite: {
    method: 'post',
    path: '/guest-invites/:inviteId/revoke',
    summary: 'Revoke an invite and end its grants',
    params: inviteParamsSchema,
    response: guestInviteSchema,
  },
} as const satisfies EndpointTable;
