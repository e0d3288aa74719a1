import dayjs from 'dayjs';
import { Session } from '../../src/models/credentials';
import { createSession } from '../../src/services/auth/sessions';

/** The same member, signed in on another phone. */
export async function createSecondSession(member) {
  const token = await createSession({
    userId: member.userId,
    passkeyId: null,
    phoneName: 'Tablet',
  });
  return { ...member, token };
}

export function setSessionAge({ userId }, dayCount) {
  return Session.update(
    { lastUsedAt: dayjs().subtract(dayCount, 'days').toDate() },
    { where: { userId } },
  );
}
