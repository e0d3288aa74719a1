import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contract/timing';
import type { AppContext } from '../../context';
import { endCalls } from './end';

// Comparing connections also detects a controller that restarted and no longer has the call.
const UPDATE_RECONNECT_DEADLINES_SQL = `
  UPDATE calls c SET reconnect_deadline =
    CASE WHEN c.reconnect_deadline IS NULL THEN now() + interval '${CALL_DISCONNECT_TIMEOUT_MS} ms' END
  FROM controllers
  WHERE c.ended_at IS NULL AND controllers.id = c.controller_id
    AND (c.connection_id IS DISTINCT FROM controllers.connection_id) = (c.reconnect_deadline IS NULL)`;

export async function endExpiredCalls(context: AppContext): Promise<void> {
  await context.sequelize.query(UPDATE_RECONNECT_DEADLINES_SQL);
  await endCalls(
    context,
    'coalesce(c.call_deadline, c.ring_deadline) <= now() OR c.reconnect_deadline <= now()',
  );
}
