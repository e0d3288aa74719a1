import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { emitToUsers } from '../../realtime/phoneEvents';

export async function acceptPendingInvites(context: AppContext, userId: string): Promise<void> {
  const acceptedInvites = await selectRows(
    context,
    `UPDATE guest_invites SET accepted_at = now()
     WHERE membership_id IN (SELECT id FROM memberships WHERE user_id = $userId)
       AND accepted_at IS NULL AND revoked_at IS NULL AND now() < least(accept_deadline, valid_to)
     RETURNING id`,
    { userId },
  );
  if (acceptedInvites.length > 0) emitToUsers(context, [userId], 'access:changed', {});
}
