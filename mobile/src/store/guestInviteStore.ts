import { guestInviteSchema, type GuestInvite } from '@foyer/contract/guestInvites';
import { getGuestInvite, listGuestInvites, resendGuestInvite } from '../api/guestInvites';
import { runMutation } from './mutations';
import { isUnfiltered } from './peopleStore';
import { createPagedStore } from './query/pagedStore';
import type { QueryStore } from './query/queryStore';

export const guestInviteListStore = createPagedStore({
  name: 'guestInvites',
  itemSchema: guestInviteSchema,
  fetchPage: listGuestInvites,
  shouldPersist: isUnfiltered,
});

/** Not persisted, so that a form never starts from stale values. A null id is a new invite. */
export const guestInviteStore: QueryStore<string | null, GuestInvite | null> = {
  name: 'guestInvite',
  schema: guestInviteSchema.nullable(),
  fetchData: async (inviteId) => (inviteId === null ? null : getGuestInvite(inviteId)),
  shouldPersist: () => false,
};

export async function resendInvite(invite: GuestInvite): Promise<void> {
  await runMutation(() => resendGuestInvite(invite.id), 'Sending the invite again');
}
