import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { MediaSession } from '../../models/calls';
import { closeMediaSession } from '../media/mediaSessions';
import { stopRinging } from './callEvents';
import { endCalls, NO_RECIPIENT_CONDITION } from './end';

const DELETE_REVOKED_RECIPIENTS_SQL = `
  WITH ringing AS MATERIALIZED (
    SELECT id, ARRAY(SELECT membership_id FROM list_call_recipients(entrance_id, unit_id)) AS membership_ids
    FROM calls WHERE ended_at IS NULL AND outcome = 'ringing'
  )
  DELETE FROM call_recipients r USING ringing
  WHERE r.call_id = ringing.id AND NOT r.is_declined AND r.membership_id <> ALL (ringing.membership_ids)
  RETURNING r.call_id AS "callId", r.user_id AS "userId"`;

const REVOKED_CALL_CONDITION = `(${NO_RECIPIENT_CONDITION})
  OR (c.answered_at IS NOT NULL AND NOT can_answer_call(c, c.answerer_session_id))
  OR NOT EXISTS (SELECT FROM entrances WHERE id = c.entrance_id AND controller_id = c.controller_id)`;

const REVOKED_MEDIA_SQL = `
  SELECT media.* FROM media_sessions media JOIN calls c ON c.id = media.call_id
  WHERE c.ended_at IS NOT NULL OR NOT can_answer_call(c, media.session_id)`;

async function stopRevokedRings(context: AppContext): Promise<void> {
  const recipients = await selectRows<{ callId: string; userId: string }>(
    context,
    DELETE_REVOKED_RECIPIENTS_SQL,
    {},
  );
  for (const { callId, userId } of recipients) {
    stopRinging(context, [userId], { callId, outcome: 'missed' });
  }
}

async function closeRevokedMedia(context: AppContext): Promise<void> {
  const mediaSessions = await context.sequelize.query(REVOKED_MEDIA_SQL, {
    model: MediaSession,
    mapToModel: true,
  });
  for (const mediaSession of mediaSessions) {
    context.backgroundTasks.trackTask('closeCallMedia', closeMediaSession(context, mediaSession));
  }
}

/** Ends each ring, answered call and call media session whose user, phone or controller has lost access. */
export async function endRevokedCalls(context: AppContext): Promise<void> {
  await stopRevokedRings(context);
  await endCalls(context, REVOKED_CALL_CONDITION);
  await closeRevokedMedia(context);
}
