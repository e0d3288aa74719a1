import type { ServerEventName, ServerEventPayload } from '@foyer/contract/realtime';
import type { AppContext } from '../context';

// Each phone's socket joins two rooms, named by its userId and its sessionId.

/** Call it after the transaction commits, because phones refetch in response. */
export function emitToUsers<Name extends ServerEventName>(
  context: AppContext,
  userIds: string[],
  name: Name,
  payload: ServerEventPayload<Name>,
  excludedSessionId?: string,
): void {
  const excludedRooms = excludedSessionId ? [excludedSessionId] : [];
  context.realtime.phones.emitToRooms(userIds, name, payload, excludedRooms);
}

export function emitToSession<Name extends ServerEventName>(
  context: AppContext,
  sessionId: string,
  name: Name,
  payload: ServerEventPayload<Name>,
): void {
  context.realtime.phones.emitToRooms([sessionId], name, payload);
}

/** Closes the sessions' app sockets and push connections. */
export function disconnectSessions(context: AppContext, sessionIds: string[]): void {
  context.realtime.phones.disconnectRooms(sessionIds);
  context.realtime.pushConnections.disconnectRooms(sessionIds);
}
