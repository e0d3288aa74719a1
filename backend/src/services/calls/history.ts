import { callOutcomeSchema, type Call as CallBody, type CallOutcome } from '@foyer/contract/calls';
import { dateTimeSchema, idSchema, type Page, type PageQuery } from '@foyer/contract/common';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import {
  queryCalls,
  serializeCall,
  VISIBLE_CALLS_SQL,
  type Phone,
  type VisibleCall,
} from './callRows';

const sortKeySchema = z
  .tuple([callOutcomeSchema, dateTimeSchema, idSchema])
  .transform(([outcome, beforeTime, beforeId]) => ({
    isRinging: outcome === 'ringing',
    beforeTime,
    beforeId,
  }));

const FIRST_PAGE_KEY = { beforeTime: 'infinity', beforeId: null };

const NEWEST_FIRST = 'ORDER BY c.started_at DESC, c.id DESC LIMIT $rowLimit';
const BEFORE_CURSOR = '(c.started_at, c.id) < ($beforeTime, $beforeId)';
const PAST_OUTCOMES = callOutcomeSchema.exclude(['ringing']).options;

const RINGING_CALLS_SQL = `${VISIBLE_CALLS_SQL}
  AND c.ended_at IS NULL AND c.outcome = 'ringing' AND ${BEFORE_CURSOR} ${NEWEST_FIRST}`;

/** Reads one page for each of `$outcomes`, so that a rare outcome does not scan the history. */
function buildOutcomePagesSql(scopeCondition: string): string {
  return `unnest($outcomes::text[]) AS page_outcome, LATERAL (
    SELECT c.id, c.started_at FROM calls c
    WHERE ${scopeCondition} AND c.outcome = page_outcome AND ${BEFORE_CURSOR} ${NEWEST_FIRST}
  ) page`;
}

// Each branch reads an index in order and stops after one page, instead of sorting the history.
const PAST_CALLS_SQL = `${VISIBLE_CALLS_SQL} AND c.id = ANY (ARRAY(SELECT c.id FROM (
    SELECT page.* FROM memberships own, ${buildOutcomePagesSql('c.org_id = own.org_id')}
    WHERE own.user_id = $userId AND own.role = 'admin'
  UNION ALL
    SELECT page.* FROM memberships own, unnest(own.scope_site_ids) AS scope_site_id,
      ${buildOutcomePagesSql('c.site_id = scope_site_id')}
    WHERE own.user_id = $userId AND own.role = 'operator'
  UNION ALL
    SELECT page.* FROM memberships own, LATERAL (
      SELECT c.id, c.started_at FROM call_recipients r JOIN calls c ON c.id = r.call_id
      WHERE r.membership_id = own.id AND NOT r.is_monitor AND c.outcome = ANY ($outcomes)
        AND (r.started_at, r.call_id) < ($beforeTime, $beforeId)
      ORDER BY r.started_at DESC, r.call_id DESC LIMIT $rowLimit
    ) page WHERE own.user_id = $userId
  ) c ${NEWEST_FIRST})) ${NEWEST_FIRST}`;

const LIVE_CALLS_SQL = `${VISIBLE_CALLS_SQL} AND c.ended_at IS NULL AND (
    c.answerer_session_id = $sessionId OR (c.outcome = 'ringing' AND c.ring_deadline > now() AND NOT r.is_declined)
  ) ORDER BY c.started_at, c.id`;

/** Lists ringing calls first, then the others, each newest first. */
export async function listCalls(
  context: AppContext,
  phone: Phone,
  { cursor, limit, outcome }: PageQuery & { outcome?: CallOutcome },
): Promise<Page<CallBody>> {
  const sortKey = decodeCursor(sortKeySchema, cursor) ?? { isRinging: true, ...FIRST_PAGE_KEY };
  const bind = { ...phone, outcomes: outcome ? [outcome] : PAST_OUTCOMES, rowLimit: limit + 1 };
  const calls: VisibleCall[] = [];

  if (sortKey.isRinging && (!outcome || outcome === 'ringing')) {
    calls.push(
      ...(await queryCalls<VisibleCall>(context, RINGING_CALLS_SQL, { ...bind, ...sortKey })),
    );
  }

  if (outcome !== 'ringing') {
    const pastKey = sortKey.isRinging ? FIRST_PAGE_KEY : sortKey;
    const pastCalls = await queryCalls<VisibleCall>(context, PAST_CALLS_SQL, {
      ...bind,
      ...pastKey,
    });
    // A call that stops ringing between the two queries is returned by both.
    calls.push(...pastCalls.filter((pastCall) => !calls.some(({ id }) => id === pastCall.id)));
  }

  const page = createPage(calls, limit, (call) => [
    call.outcome,
    call.startedAt.toISOString(),
    call.id,
  ]);
  return mapPage(page, (call) => serializeCall(call, phone));
}

/** Lists the calls that ring for the user or that `phone` has answered, oldest first. */
export async function listLiveCalls(context: AppContext, phone: Phone): Promise<VisibleCall[]> {
  const calls = await queryCalls<VisibleCall>(context, LIVE_CALLS_SQL, phone);
  return calls.filter((call) => call.hasAccess);
}
