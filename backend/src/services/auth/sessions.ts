import type { Role } from '@foyer/contract/roles';
import type { WhereOptions } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { generateToken, hashToken } from '../../core/secrets';
import { Session } from '../../models/credentials';
import { disconnectSessions } from '../../realtime/phoneEvents';

export interface AuthMembership {
  id: string;
  userId: string;
  orgId: string;
  name: string;
  role: Role;
  scopeSiteIds: string[];
}

/** Loaded for every request, so that a change of role or a revocation applies at once. */
export interface Auth {
  sessionId: string;
  userId: string;
  memberships: AuthMembership[];
}

export async function findAuthByToken(context: AppContext, token: string): Promise<Auth | null> {
  const [row] = await selectRows<{ auth: Auth & { isLastUseStale: boolean } }>(
    context,
    'SELECT find_auth($tokenHash) AS auth',
    { tokenHash: hashToken(token) },
  );
  if (!row) return null;
  const { isLastUseStale, ...auth } = row.auth;
  if (isLastUseStale) {
    const update = Session.update({ lastUsedAt: new Date() }, { where: { id: auth.sessionId } });
    context.backgroundTasks.trackTask('updateSessionLastUse', update);
  }
  return auth;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(fields: {
  userId: string;
  passkeyId: string | null;
  phoneName: string;
}): Promise<string> {
  const token = generateToken();
  await Session.create({ ...fields, tokenHash: hashToken(token) });
  return token;
}

export async function revokeSessions(
  context: AppContext,
  where: WhereOptions<Session>,
): Promise<void> {
  const sessionIds = (await Session.findAll({ where })).map((session) => session.id);
  await Session.destroy({ where: { id: sessionIds } });
  disconnectSessions(context, sessionIds);
}
