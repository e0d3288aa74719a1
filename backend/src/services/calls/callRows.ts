import type { Call as CallBody } from '@foyer/contract/calls';
import { API_PREFIX } from '@foyer/contract/endpoint';
import { QueryTypes, type InferAttributes } from 'sequelize';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../core/errors';
import { Call } from '../../models/calls';
import type { Auth } from '../auth/sessions';

/** A signed-in phone. Call queries read its memberships, because a socket outlives a role change. */
export type Phone = Pick<Auth, 'userId' | 'sessionId'>;

export type CallRow = InferAttributes<Call>;

export interface CallDetails extends CallRow {
  /** Null once the entrance is deleted. */
  requireNearby: boolean | null;
  radiusM: number | null;
  isDeclinedByUser: boolean;
}

export interface VisibleCall extends CallDetails {
  hasAccess: boolean;
}

/** Selects the calls that `$userId` may see, as `c`. Append further conditions with AND. */
export const VISIBLE_CALLS_SQL = `
  SELECT c.*, e.require_nearby AS "requireNearby", e.radius_m AS "radiusM",
    r.is_declined IS TRUE AS "isDeclinedByUser",
    c.ended_at IS NULL AND can_answer_call(c, $sessionId) AS "hasAccess"
  FROM calls c
  JOIN memberships m ON m.org_id = c.org_id AND m.user_id = $userId
  LEFT JOIN call_recipients r ON r.call_id = c.id AND r.membership_id = m.id
  LEFT JOIN entrances e ON e.id = c.entrance_id
  WHERE (is_call_monitor(m, c.site_id) OR (NOT r.is_monitor AND m.role <> 'guest'))`;

/** Runs SQL that returns the columns of `calls`, and renames them to the model's attributes. */
export function queryCalls<Row extends CallRow = CallRow>(
  context: AppContext,
  sql: string,
  bind: Record<string, unknown> = {},
): Promise<Row[]> {
  const mapping = { model: Call, mapToModel: true, raw: true };
  return context.sequelize.query<Row>(sql, { ...mapping, type: QueryTypes.SELECT, bind });
}

export async function getVisibleCall(
  context: AppContext,
  phone: Phone,
  callId: string,
): Promise<VisibleCall> {
  const sql = `${VISIBLE_CALLS_SQL} AND c.id = $callId`;
  const [call] = await queryCalls<VisibleCall>(context, sql, { ...phone, callId });
  if (!call) throw new NotFoundError('Call');
  return call;
}

export function getSnapshotUrls(callId: string): { snapshotUrl: string; thumbnailUrl: string } {
  const snapshotUrl = `${API_PREFIX}/calls/${callId}/snapshot`;
  return { snapshotUrl, thumbnailUrl: `${snapshotUrl}?size=thumbnail` };
}

/** Omit `phone` for a call that nobody has answered. */
export function serializeCall(call: CallDetails, phone?: Phone): CallBody {
  return {
    id: call.id,
    entranceId: call.entranceId,
    entranceName: call.entranceName,
    entranceType: call.entranceType,
    requireNearby: call.requireNearby ?? false,
    radiusM: call.radiusM ?? 0,
    siteName: call.siteName,
    timezone: call.timezone,
    unitName: call.unitName,
    startedAt: call.startedAt.toISOString(),
    ringDeadline: call.ringDeadline.toISOString(),
    answeredAt: call.answeredAt?.toISOString() ?? null,
    endedAt: call.endedAt?.toISOString() ?? null,
    answeredBy: call.answeredBy,
    answeredByName: call.answeredByName,
    isAnsweredOnThisPhone: call.answererSessionId === phone?.sessionId,
    isDeclinedByUser: call.isDeclinedByUser,
    outcome: call.outcome,
    ...(call.snapshotId ? getSnapshotUrls(call.id) : { snapshotUrl: null, thumbnailUrl: null }),
    sessionId: call.sessionId,
  };
}
