import type { Page } from '@foyer/contract/common';
import {
  guestInviteEndpoints,
  type GuestInvite,
  type InviteAccess,
  type NewGuestInvite,
} from '@foyer/contract/guestInvites';
import { callApi } from './client';
import type { PeopleFilter } from './people';

export function listGuestInvites(
  filter: PeopleFilter,
  cursor?: string,
): Promise<Page<GuestInvite>> {
  return callApi(guestInviteEndpoints.listGuestInvites, { query: { ...filter, cursor } });
}

export function getGuestInvite(inviteId: string): Promise<GuestInvite> {
  return callApi(guestInviteEndpoints.getGuestInvite, { params: { inviteId } });
}

export function createGuestInvite(body: NewGuestInvite): Promise<GuestInvite> {
  return callApi(guestInviteEndpoints.createGuestInvite, { body });
}

export function updateGuestInvite(inviteId: string, body: InviteAccess): Promise<GuestInvite> {
  return callApi(guestInviteEndpoints.updateGuestInvite, { params: { inviteId }, body });
}

export function resendGuestInvite(inviteId: string): Promise<GuestInvite> {
  return callApi(guestInviteEndpoints.resendGuestInvite, { params: { inviteId } });
}

export function revokeGuestInvite(inviteId: string): Promise<GuestInvite> {
  return callApi(guestInviteEndpoints.revokeGuestInvite, { params: { inviteId } });
}
