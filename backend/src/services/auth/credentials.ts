import type { CredentialSummary } from '@foyer/contract/account';
import { MAX_PAGE_SIZE, type Page } from '@foyer/contract/common';
import { Op, type FindOptions } from 'sequelize';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../core/errors';
import { Passkey, Session } from '../../models/credentials';
import { revokeSessions, type Auth } from './sessions';

function createListOptions({ userId }: Auth): FindOptions {
  return { where: { userId }, order: [['lastUsedAt', 'DESC']], limit: MAX_PAGE_SIZE };
}

function serializeCredentials(
  rows: (Session | Passkey)[],
  currentId: string | null,
): Page<CredentialSummary> {
  const items = rows.map(({ id, phoneName, createdAt, lastUsedAt }) => ({
    id,
    phoneName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    isCurrent: id === currentId,
  }));
  return { items, nextCursor: null };
}

async function findCurrentPasskeyId(auth: Auth): Promise<string | null> {
  return (await Session.findByPk(auth.sessionId))?.passkeyId ?? null;
}

export async function listSessions(auth: Auth): Promise<Page<CredentialSummary>> {
  return serializeCredentials(await Session.findAll(createListOptions(auth)), auth.sessionId);
}

export async function listPasskeys(auth: Auth): Promise<Page<CredentialSummary>> {
  return serializeCredentials(
    await Passkey.findAll(createListOptions(auth)),
    await findCurrentPasskeyId(auth),
  );
}

export async function deleteSession(
  context: AppContext,
  { userId }: Auth,
  sessionId: string,
): Promise<void> {
  const where = { id: sessionId, userId };
  if (!(await Session.findOne({ where }))) throw new NotFoundError('Phone');
  await revokeSessions(context, where);
}

export async function deletePasskey(
  context: AppContext,
  { userId, sessionId }: Auth,
  passkeyId: string,
): Promise<void> {
  const passkey = await Passkey.findOne({ where: { id: passkeyId, userId } });
  if (!passkey) throw new NotFoundError('Passkey');
  await revokeSessions(context, { passkeyId, id: { [Op.ne]: sessionId } });
  await passkey.destroy();
}

export async function revokeOtherPhones(context: AppContext, auth: Auth): Promise<void> {
  const { userId, sessionId } = auth;
  const currentPasskeyId = await findCurrentPasskeyId(auth);
  await Passkey.destroy({
    where: { userId, id: { [Op.notIn]: currentPasskeyId ? [currentPasskeyId] : [] } },
  });
  await revokeSessions(context, { userId, id: { [Op.ne]: sessionId } });
}
