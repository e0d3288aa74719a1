import { Op } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { generateToken, hashToken } from '../../core/secrets';
import { PushToken } from '../../models/calls';
import { Session } from '../../models/credentials';
import type { Phone } from '../calls/callRows';
import type { PushTarget } from './PushSender';

export interface PushConnectionAuth extends Phone {
  tokenHash: string;
}

// Connecting counts as use, so that a phone that only waits for rings stays signed in.
const AUTHENTICATE_SQL = `
  UPDATE active_sessions s SET last_used_at = now() FROM push_tokens t
  WHERE t.session_id = s.id AND t.platform = 'android' AND t.token = $tokenHash
  RETURNING s.id AS "sessionId", s.user_id AS "userId", t.token AS "tokenHash"`;

/** Also takes the token from any other session, because a PushKit token outlives a sign-in. */
async function replacePushToken(context: AppContext, target: PushTarget): Promise<void> {
  const { sessionId, token } = target;
  const where = { [Op.or]: { sessionId, token } };
  const previousTokens = await context.sequelize.transaction(async (transaction) => {
    await Session.findByPk(sessionId, { lock: true, transaction });
    const rows = await PushToken.findAll({ where, transaction });
    await PushToken.destroy({ where, transaction });
    await PushToken.create(target, { transaction });
    return rows.map((row) => row.token);
  });
  context.realtime.pushConnections.disconnectRooms(previousTokens);
}

export async function issueAndroidPushToken(
  context: AppContext,
  sessionId: string,
): Promise<string> {
  const pushToken = generateToken();
  await replacePushToken(context, { sessionId, platform: 'android', token: hashToken(pushToken) });
  return pushToken;
}

export function saveIosPushToken(
  context: AppContext,
  sessionId: string,
  token: string,
): Promise<void> {
  return replacePushToken(context, { sessionId, platform: 'ios', token });
}

export async function authenticatePushConnection(
  context: AppContext,
  pushToken: string,
): Promise<PushConnectionAuth | null> {
  const [auth] = await selectRows<PushConnectionAuth>(context, AUTHENTICATE_SQL, {
    tokenHash: hashToken(pushToken),
  });
  return auth ?? null;
}
