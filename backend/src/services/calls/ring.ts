import type { ReportPayload, ReportResponse } from '@foyer/contract/controllerProtocol';
import { RING_TIMEOUT_MS } from '@foyer/contract/timing';
import { normalizeDialCode } from '@foyer/contract/units';
import type { AppContext } from '../../context';
import { emitToUsers } from '../../realtime/phoneEvents';
import { assertRequestIsRecent, isRequestExpired } from '../access/unlockChecks';
import type { ControllerConnection } from '../controllers/connections';
import { captureEntranceCamera } from '../logs/captures';
import { pushToUsers } from '../push/delivery';
import { createRingMessage } from '../push/messages';
import { getPanelState, notifyMonitors } from './callEvents';
import { queryCalls, serializeCall, type CallDetails } from './callRows';

interface NewCall extends CallDetails {
  entranceId: string;
  cameraId: string | null;
  recipientUserIds: string[];
}

const RESUME_CALL_SQL = `
  UPDATE calls c SET connection_id = $connectionId, reconnect_deadline = NULL
  FROM controllers
  WHERE c.controller_id = $controllerId AND c.session_id = $sessionId
    AND controllers.id = c.controller_id AND controllers.connection_count = $connectionCount
  RETURNING c.*`;

// One statement, so that the call and its recipients commit together in one round trip.
// An unknown dial code stores nothing, because it may be a mistyped PIN.
const INSERT_CALL_SQL = `
  WITH target AS (
    SELECT e.*, s.org_id, s.name AS site_name, s.timezone, u.id AS unit_id, u.name AS unit_name
    FROM entrances e
    JOIN controllers ON controllers.id = e.controller_id AND controllers.connection_count = $connectionCount
    JOIN sites s ON s.id = e.site_id
    LEFT JOIN units u ON u.site_id = e.site_id AND u.dial_code = $dialCode
    WHERE e.controller_id = $controllerId AND e.relay = $relay AND (u.id IS NOT NULL OR $dialCode IS NULL)
  ), recipients AS (
    SELECT r.* FROM target, list_call_recipients(target.id, target.unit_id) r
  ), new_call AS (
    INSERT INTO calls (org_id, site_id, site_name, timezone, entrance_id, entrance_name, entrance_type,
      unit_id, unit_name, controller_id, session_id, connection_id, ring_deadline, outcome, ended_at)
    SELECT org_id, site_id, site_name, timezone, id, name, type,
      unit_id, unit_name, controller_id, $sessionId, $connectionId, now() + interval '${RING_TIMEOUT_MS} ms',
      CASE WHEN has_recipients THEN 'ringing' ELSE 'missed' END, CASE WHEN NOT has_recipients THEN now() END
    FROM target, (SELECT EXISTS (SELECT FROM recipients) AS has_recipients) AS summary
    ON CONFLICT DO NOTHING
    RETURNING *
  ), new_recipients AS (
    INSERT INTO call_recipients (call_id, started_at, membership_id, user_id, is_monitor)
    SELECT new_call.id, new_call.started_at, membership_id, user_id, is_monitor FROM new_call, recipients
  )
  SELECT new_call.*, require_nearby AS "requireNearby", radius_m AS "radiusM", camera_id AS "cameraId",
    false AS "isDeclinedByUser", to_json(ARRAY(SELECT user_id FROM recipients)) AS "recipientUserIds"
  FROM new_call, target`;

function announceCall(context: AppContext, call: NewCall): void {
  emitToUsers(context, call.recipientUserIds, 'call:ring', serializeCall(call));
  pushToUsers(context, call.recipientUserIds, createRingMessage(call));
  notifyMonitors(context, call);
  if (call.cameraId) captureEntranceCamera(context, call.entranceId, 'call');
}

/** Idempotent: a repeated `sessionId` moves the call to `connection` and returns its state. */
export async function startCall(
  context: AppContext,
  connection: ControllerConnection,
  report: ReportPayload<'call:start'>,
): Promise<ReportResponse<'call:start'>> {
  const dialCode = report.dialCode && normalizeDialCode(report.dialCode);
  const bind = { ...connection, ...report, dialCode };
  // An expired `sentAt` can resume a stored call, but cannot start one.
  if (!isRequestExpired(report.sentAt)) {
    const [newCall] = await queryCalls<NewCall>(context, INSERT_CALL_SQL, bind);
    if (newCall) {
      announceCall(context, newCall);
      return newCall.endedAt ? { status: 'unavailable' } : getPanelState(newCall);
    }
  }

  const [resumedCall] = await queryCalls(context, RESUME_CALL_SQL, bind);
  if (resumedCall) return getPanelState(resumedCall);
  assertRequestIsRecent(report.sentAt);
  return { status: 'unavailable' };
}
