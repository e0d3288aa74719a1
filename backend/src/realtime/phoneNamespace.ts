import type { AppContext } from '../context';
import { findAuthByToken } from '../services/auth/sessions';
import { authenticateHandshakes } from './socketRequests';

export function registerPhoneNamespace(context: AppContext): void {
  const { phones } = context.realtime;

  authenticateHandshakes(context, phones, async ({ token }) => {
    const auth = typeof token === 'string' ? await findAuthByToken(context, token) : null;
    return auth && { userId: auth.userId, sessionId: auth.sessionId };
  });

  phones.on('connection', async (socket) => {
    await socket.join([socket.data.userId, socket.data.sessionId]);
  });
}
