import { guestInviteEndpoints } from '@foyer/contract/guestInvites';
import {
  createGuestInvite,
  resendGuestInvite,
  revokeGuestInvite,
  updateGuestInvite,
} from '../../services/guests/invites';
import { getGuestInvite, listGuestInvites } from '../../services/guests/queries';
import { defineRoute, type Route } from '../route';

export const guestInviteRoutes: Route[] = [
  defineRoute(guestInviteEndpoints.listGuestInvites, ({ context, auth, query }) =>
    listGuestInvites(context, auth, query),
  ),
  defineRoute(guestInviteEndpoints.createGuestInvite, ({ context, auth, body }) =>
    createGuestInvite(context, auth, body),
  ),
  defineRoute(guestInviteEndpoints.getGuestInvite, ({ context, auth, params }) =>
    getGuestInvite(context, auth, params.inviteId),
  ),
  defineRoute(guestInviteEndpoints.updateGuestInvite, ({ context, auth, params, body }) =>
    updateGuestInvite(context, auth, params.inviteId, body),
  ),
  defineRoute(guestInviteEndpoints.resendGuestInvite, ({ context, auth, params }) =>
    resendGuestInvite(context, auth, params.inviteId),
  ),
  defineRoute(guestInviteEndpoints.revokeGuestInvite, ({ context, auth, params }) =>
    revokeGuestInvite(context, auth, params.inviteId),
  ),
];
