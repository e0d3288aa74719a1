import type { PhoneRequestPayload } from '@foyer/contract/realtime';
import type { UnlockResponse } from '@foyer/contract/unlock';
import type { AppContext } from '../../context';
import { CallUnlock } from '../../models/calls';
import { emitToSession } from '../../realtime/phoneEvents';
import { unlockEntrance } from '../access/unlock';
import { assertCallIsAvailable, CallEndedError, claimAnswer } from './answer';
import { notifyMonitors, notifyPanel, sendAnswerToPanel } from './callEvents';
import { getVisibleCall, queryCalls, type CallRow, type Phone } from './callRows';
import { endCall } from './end';

interface UnlockedCall extends CallRow {
  answererSessionId: string;
  hasConversation: boolean;
}

// A NULL $callId matches every call. The age limit bounds the rows that each poll reads.
const CONFIRM_UNLOCKS_SQL = `
  WITH confirmed AS (
    UPDATE call_unlocks u SET is_confirmed = true
    FROM calls c, access_events e
    WHERE NOT u.is_confirmed AND u.created_at > now() - interval '7 days'
      AND ($callId::uuid IS NULL OR u.call_id = $callId) AND c.id = u.call_id
      AND (e.user_id, e.entrance_id, e.request_id) = (c.answered_by, c.entrance_id, u.request_id)
      AND e.result = 'granted'
    RETURNING u.call_id, u.has_won_answer
  )
  UPDATE calls c SET outcome = 'unlocked' FROM confirmed WHERE c.id = confirmed.call_id
  RETURNING c.*, NOT confirmed.has_won_answer AND EXISTS (
    SELECT FROM media_sessions WHERE call_id = c.id AND session_id = c.answerer_session_id
  ) AS "hasConversation"`;

async function announceDoorOpen(context: AppContext, call: UnlockedCall): Promise<void> {
  notifyMonitors(context, call);
  if (call.endedAt) return;
  notifyPanel(context, call, 'call:door-open');
  emitToSession(context, call.answererSessionId, 'call:door-open', { callId: call.id });
  // The controller finishes the announcement before it hangs up.
  if (!call.hasConversation) await endCall(context, call.id);
}

/** Announces each granted unlock once. The worker omits `callId`, to find late confirmations. */
export async function confirmCallUnlocks(
  context: AppContext,
  callId: string | null = null,
): Promise<void> {
  const calls = await queryCalls<UnlockedCall>(context, CONFIRM_UNLOCKS_SQL, { callId });
  await Promise.all(calls.map((call) => announceDoorOpen(context, call)));
}

/** Checks access before it claims the answer, so that a denial leaves the call ringing. */
export async function unlockCall(
  context: AppContext,
  phone: Phone,
  { callId, ...attempt }: PhoneRequestPayload<'call:unlock'>,
): Promise<UnlockResponse> {
  const sentAt = attempt.sentAt ?? new Date().toISOString();
  const visibleCall = await getVisibleCall(context, phone, callId);
  assertCallIsAvailable(visibleCall, phone);
  if (!visibleCall.entranceId) throw new CallEndedError();

  const response = await unlockEntrance(context, {
    ...attempt,
    sentAt,
    entranceId: visibleCall.entranceId,
    userId: phone.userId,
    async onAuthorized() {
      const { call, hasWonAnswer } = await claimAnswer(context, phone, callId);
      if (hasWonAnswer) {
        context.backgroundTasks.trackTask('sendAnswerToPanel', sendAnswerToPanel(context, call));
      }
      await CallUnlock.bulkCreate([{ callId, requestId: attempt.requestId, hasWonAnswer }], {
        ignoreDuplicates: true,
      });
    },
  });
  await confirmCallUnlocks(context, callId);
  return response;
}
