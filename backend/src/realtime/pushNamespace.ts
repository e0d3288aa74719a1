import { PUSH_SOCKET_EVENT } from '@foyer/contract/push';
import type { Socket } from 'socket.io';
import type { AppContext } from '../context';
import { listLiveCalls } from '../services/calls/history';
import { createRingMessage } from '../services/push/messages';
import { authenticatePushConnection, type PushConnectionAuth } from '../services/push/pushTokens';
import { authenticateHandshakes } from './socketRequests';

/** Joins the rooms before it reads the calls, so that a concurrent ring is not lost. */
async function subscribeToRings(context: AppContext, socket: Socket): Promise<void> {
  const { tokenHash, ...phone }: PushConnectionAuth = socket.data;
  await socket.join([phone.sessionId, tokenHash]);
  for (const call of await listLiveCalls(context, phone)) {
    if (call.outcome === 'ringing') socket.emit(PUSH_SOCKET_EVENT, createRingMessage(call));
  }
}

export function registerPushNamespace(context: AppContext): void {
  const { namespace } = context.realtime.pushConnections;

  authenticateHandshakes(context, namespace, async ({ pushToken }) =>
    typeof pushToken === 'string' ? authenticatePushConnection(context, pushToken) : null,
  );

  namespace.on('connection', (socket) => {
    context.backgroundTasks.trackTask('subscribeToRings', subscribeToRings(context, socket));
  });
}
