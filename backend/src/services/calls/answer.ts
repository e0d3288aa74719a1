import type { Call as CallBody } from '@foyer/contract/calls';
import { MAX_CALL_DURATION_MS } from '@foyer/contract/timing';
import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';
import { emitToUsers } from '../../realtime/phoneEvents';
import { UnlockError } from '../access/unlockChecks';
import { pushToUsers } from '../push/delivery';
import { listParticipantUserIds, notifyMonitors, sendAnswerToPanel } from './callEvents';
import {
  getVisibleCall,
  queryCalls,
  serializeCall,
  type CallDetails,
  type CallRow,
  type Phone,
} from './callRows';
import { endCall } from './end';

export class CallEndedError extends HttpError {
  constructor() {
    super(409, 'call_ended', 'This call has ended.');
  }
}

// Concurrent answers queue on the row lock, and only the first still finds the call ringing.
const ANSWER_SQL = `
  UPDATE calls c SET outcome = 'answered', answered_at = now(), answered_by = m.user_id,
    answered_by_name = m.name, answerer_session_id = $sessionId,
    call_deadline = now() + interval '${MAX_CALL_DURATION_MS} ms'
  FROM memberships m, entrances e
  WHERE c.id = $callId AND c.outcome = 'ringing' AND c.ring_deadline > now() AND can_answer_call(c, $sessionId)
    AND m.org_id = c.org_id AND m.user_id = $userId AND e.id = c.entrance_id
  RETURNING c.*, e.require_nearby AS "requireNearby", e.radius_m AS "radiusM", false AS "isDeclinedByUser"`;

/** Throws unless the call is ringing, or is live and `phone` holds its answer. */
export function assertCallIsAvailable(call: CallRow, phone: Phone): void {
  const deadline = call.callDeadline ?? call.ringDeadline;
  if (call.endedAt || deadline <= new Date()) throw new CallEndedError();
  if (call.answererSessionId && call.answererSessionId !== phone.sessionId) {
    throw new HttpError(409, 'answered_elsewhere', 'Answered elsewhere');
  }
}

/** Returns the call if it is available to `phone` and the user still has access to it. */
export async function getAnswerableCall(
  context: AppContext,
  phone: Phone,
  callId: string,
): Promise<CallDetails> {
  const call = await getVisibleCall(context, phone, callId);
  assertCallIsAvailable(call, phone);
  if (!call.hasAccess) throw new UnlockError('denied_scope');
  return call;
}

async function stopOtherPhones(context: AppContext, call: CallRow, phone: Phone): Promise<void> {
  const callId = call.id;
  const userIds = await listParticipantUserIds(call);
  emitToUsers(context, userIds, 'call:answered-elsewhere', { callId }, phone.sessionId);
  pushToUsers(context, userIds, { type: 'call:ring-stopped', callId }, phone.sessionId);
  notifyMonitors(context, call);
}

/** Throws unless `phone` wins the answer or already holds it. */
export async function claimAnswer(
  context: AppContext,
  phone: Phone,
  callId: string,
): Promise<{ call: CallDetails; hasWonAnswer: boolean }> {
  const [answeredCall] = await queryCalls<CallDetails>(context, ANSWER_SQL, { ...phone, callId });
  if (answeredCall) {
    context.backgroundTasks.trackTask(
      'stopOtherPhones',
      stopOtherPhones(context, answeredCall, phone),
    );
    return { call: answeredCall, hasWonAnswer: true };
  }
  const call = await getAnswerableCall(context, phone, callId);
  // ringDeadline has passed on the database's clock, but not yet on this node's.
  if (!call.answererSessionId) throw new CallEndedError();
  return { call, hasWonAnswer: false };
}

/** Resolves once the controller has connected the audio, or has failed to respond. */
export async function answerCall(
  context: AppContext,
  phone: Phone,
  callId: string,
): Promise<CallBody> {
  const { call } = await claimAnswer(context, phone, callId);
  const acknowledgement = await sendAnswerToPanel(context, call);
  if (!acknowledgement.ok && acknowledgement.error.code === 'call_ended') {
    await endCall(context, callId);
    throw new CallEndedError();
  }
  return serializeCall(call, phone);
}
