import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listAdminUserIds } from '../people/memberships';

export async function acceptPendingInvites(context: AppContext, userId: string): Promise<void> {
  const acceptedInvites = await selectRows<{ orgId: string }>(
    context,
    `UPDATE guest_invites SET accepted_at = now()
     WHERE membership_id IN (SELECT id FROM memberships WHERE user_id = $userId)
       AND accepted_at IS NULL AND revoked_at IS NULL AND now() < least(accept_deadline, valid_to)
     RETURNING org_id AS "orgId"`,
    { userId },
  );
  for (const orgId of new Set(acceptedInvites.map((invite) => invite.orgId))) {
    emitToUsers(context, [userId, ...(await listAdminUserIds(orgId))], 'access:changed', {});
  }
}
