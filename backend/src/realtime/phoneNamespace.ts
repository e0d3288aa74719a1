import {
  phoneRequests,
  type PhoneRequestName,
  type PhoneRequestPayload,
  type PhoneRequestResponse,
} from '@foyer/contract/realtime';
import type { AppContext } from '../context';
import { PHONE_EVENT_LIMIT } from '../core/limits';
import { findAuthByToken } from '../services/auth/sessions';
import { answerCall } from '../services/calls/answer';
import type { Phone } from '../services/calls/callRows';
import { unlockCall } from '../services/calls/callUnlock';
import { declineCall, hangUpCall } from '../services/calls/end';
import { authenticateHandshakes, serveSocketRequests } from './socketRequests';

type PhoneRequestHandlers = {
  [Name in PhoneRequestName]: (
    context: AppContext,
    phone: Phone,
    payload: PhoneRequestPayload<Name>,
  ) => Promise<PhoneRequestResponse<Name>>;
};

const requestHandlers: PhoneRequestHandlers = {
  'call:answer': (context, phone, { callId }) => answerCall(context, phone, callId),
  'call:decline': async (context, phone, { callId }) => {
    await declineCall(context, phone, callId);
    return null;
  },
  'call:hang-up': async (context, phone, { callId }) => {
    await hangUpCall(context, phone, callId);
    return null;
  },
  'call:unlock': unlockCall,
};

export function registerPhoneNamespace(context: AppContext): void {
  const { namespace } = context.realtime.phones;

  authenticateHandshakes(context, namespace, async ({ token }): Promise<Phone | null> => {
    const auth = typeof token === 'string' ? await findAuthByToken(context, token) : null;
    return auth && { userId: auth.userId, sessionId: auth.sessionId };
  });

  serveSocketRequests<PhoneRequestName>(context, namespace, {
    requests: phoneRequests,
    rateLimit: PHONE_EVENT_LIMIT,
    getRateLimitKey: (socket) => socket.data.sessionId,
    handleRequest: (socket, name, payload) => requestHandlers[name](context, socket.data, payload),
  });

  namespace.on('connection', async (socket) => {
    await socket.join([socket.data.userId, socket.data.sessionId]);
  });
}
