import type { AppContext } from '../context';
import { selectRows } from '../core/database';
import type { RoomGateway } from './RoomGateway';

const REVOKED_SESSIONS_SQL = `
  SELECT room FROM unnest($rooms::uuid[]) AS room WHERE NOT EXISTS (SELECT FROM sessions WHERE id = room)`;

const REVOKED_PUSH_TOKENS_SQL = `
  SELECT room FROM unnest($rooms::text[]) AS room WHERE NOT EXISTS (SELECT FROM push_tokens WHERE token = room)`;

const RECORD_USE_SQL = `
  UPDATE active_sessions SET last_used_at = now()
  WHERE id = ANY ($sessionIds) AND last_used_at < now() - interval '1 day'`;

function listSocketValues({ namespace }: RoomGateway, key: 'sessionId' | 'tokenHash'): string[] {
  return Array.from(namespace.sockets.values(), (socket) => socket.data[key]);
}

async function disconnectMatches(
  context: AppContext,
  gateway: RoomGateway,
  key: 'sessionId' | 'tokenHash',
  sql: string,
): Promise<void> {
  const rooms = listSocketValues(gateway, key);
  if (rooms.length === 0) return;
  const rows = await selectRows<{ room: string }>(context, sql, { rooms });
  gateway.disconnectRooms(rows.map((row) => row.room));
}

/** Covers a revocation whose message from another node was lost, or that overtook a handshake. */
export async function disconnectRevokedSockets(context: AppContext): Promise<void> {
  const { phones, pushConnections } = context.realtime;
  await disconnectMatches(context, phones, 'sessionId', REVOKED_SESSIONS_SQL);
  await disconnectMatches(context, pushConnections, 'tokenHash', REVOKED_PUSH_TOKENS_SQL);
}

/** An open push connection counts as use of its session. */
export async function recordPushConnectionUse(context: AppContext): Promise<void> {
  const sessionIds = listSocketValues(context.realtime.pushConnections, 'sessionId');
  await context.sequelize.query(RECORD_USE_SQL, { bind: { sessionIds } });
}
