import type { AppContext } from '../../context';
import { CallRecipient, MediaSession } from '../../models/calls';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listParticipantUserIds, notifyMonitors, notifyPanel, stopRinging } from './callEvents';
import { getVisibleCall, queryCalls, type CallRow, type Phone } from './callRows';

/** Matches a call `c` that is ringing, but for nobody. */
export const NO_RECIPIENT_CONDITION = `c.outcome = 'ringing'
  AND NOT EXISTS (SELECT FROM call_recipients WHERE call_id = c.id AND NOT is_declined)`;

const END_CALLS_SQL = `
  UPDATE calls c SET ended_at = now(), outcome = CASE
    WHEN outcome <> 'ringing' THEN outcome
    WHEN (SELECT bool_and(is_declined) FROM call_recipients WHERE call_id = c.id) THEN 'declined'
    ELSE 'missed' END
  WHERE ended_at IS NULL`;

async function announceEnd(context: AppContext, call: CallRow): Promise<void> {
  notifyPanel(context, call, 'call:ended');
  const userIds = await listParticipantUserIds(call);
  const event = { callId: call.id, outcome: call.outcome };
  if (call.answeredAt) emitToUsers(context, userIds, 'call:ended', event);
  else stopRinging(context, userIds, event);
  notifyMonitors(context, call);
  // The controller closes these sessions when the call ends.
  await MediaSession.destroy({ where: { callId: call.id } });
}

/** Ends the live calls `c` that match the SQL `condition`. Only one node ends a given call. */
export async function endCalls(
  context: AppContext,
  condition: string,
  bind: Record<string, unknown> = {},
): Promise<void> {
  const calls = await queryCalls(context, `${END_CALLS_SQL} AND (${condition}) RETURNING *`, bind);
  await Promise.all(calls.map((call) => announceEnd(context, call)));
}

export function endCall(context: AppContext, callId: string): Promise<void> {
  return endCalls(context, 'c.id = $callId', { callId });
}

/** Does nothing for an unknown or ended `sessionId`. */
export function endPanelCall(
  context: AppContext,
  controllerId: string,
  sessionId: string,
): Promise<void> {
  const condition = 'c.controller_id = $controllerId AND c.session_id = $sessionId';
  return endCalls(context, condition, { controllerId, sessionId });
}

/** Does nothing unless `phone` holds the answer. */
export async function hangUpCall(context: AppContext, phone: Phone, callId: string): Promise<void> {
  const call = await getVisibleCall(context, phone, callId);
  if (call.answererSessionId === phone.sessionId) await endCall(context, callId);
}

/** Stops the ring on all of the user's phones. Does nothing unless the call is ringing. */
export async function declineCall(
  context: AppContext,
  phone: Phone,
  callId: string,
): Promise<void> {
  const call = await getVisibleCall(context, phone, callId);
  if (call.outcome !== 'ringing') return;
  await CallRecipient.update({ isDeclined: true }, { where: { callId, userId: phone.userId } });
  // Another of the user's phones may have answered meanwhile, and must not receive `call:ended`.
  const { answeredAt } = await getVisibleCall(context, phone, callId);
  if (answeredAt) return;
  stopRinging(context, [phone.userId], { callId, outcome: 'declined' });
  await endCalls(context, `c.id = $callId AND ${NO_RECIPIENT_CONDITION}`, { callId });
}
