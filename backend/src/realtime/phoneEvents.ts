import type { ServerEventName, ServerEventPayload } from '@foyer/contract/realtime';
import type { AppContext } from '../context';

// Each phone's socket joins two rooms, named by its userId and its sessionId.

/** Call it after the transaction commits, because phones refetch in response. */
export function emitToUsers<Name extends ServerEventName>(
  context: AppContext,
  userIds: string[],
  name: Name,
  payload: ServerEventPayload<Name>,
): void {
  // Socket.IO treats an empty list of rooms as a broadcast to every socket.
  if (userIds.length > 0) context.realtime.phones.to(userIds).emit<string>(name, payload);
}

export function disconnectSessions(context: AppContext, sessionIds: string[]): void {
  if (sessionIds.length > 0) context.realtime.phones.in(sessionIds).disconnectSockets(true);
}
