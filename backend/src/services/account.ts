import type { Account, Membership } from '@foyer/contract/account';
import type { AppContext } from '../context';
import { selectRows } from '../core/database';
import { UnauthenticatedError } from '../core/errors';
import { User } from '../models/accounts';
import type { Auth } from './auth/sessions';
import { acceptPendingInvites } from './guests/inviteAcceptance';
import { removeMemberships } from './people/removal';

/** The app requests the account whenever it opens, which is what accepts a pending invite. */
export async function getAccount(context: AppContext, { userId }: Auth): Promise<Account> {
  await acceptPendingInvites(context, userId);
  const user = await User.findByPk(userId);
  if (!user) throw new UnauthenticatedError();
  const memberships = await selectRows<Membership>(
    context,
    `SELECT m.id, m.user_id AS "userId", m.org_id AS "orgId", o.name AS "orgName", m.role,
       m.scope_site_ids AS "scopeSiteIds", o.visitor_pins_enabled AS "visitorPinsEnabled"
     FROM memberships m JOIN organisations o ON o.id = m.org_id
     WHERE m.user_id = $userId ORDER BY o.name, o.id`,
    { userId },
  );
  return {
    user: {
      id: user.id,
      name: user.name,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
    },
    memberships,
  };
}

/** Removing the last membership deletes the user. */
export function deleteAccount(context: AppContext, auth: Auth): Promise<void> {
  const membershipIds = auth.memberships.map((membership) => membership.id);
  return removeMemberships(context, membershipIds);
}
