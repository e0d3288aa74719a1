import {
  captureTriggerSchema,
  type AccessFilter,
  type AuditFilter,
  type CaptureFilter,
  type EntranceLogFilter,
} from '@foyer/contract/logs';
import { isScopedRole } from '@foyer/contract/roles';
import { accessResultSchema } from '@foyer/contract/unlock';
import pg from 'pg';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { Entrance } from '../../models/properties';
import type { Auth } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { requireSiteRecord } from '../sites/scope';
import type { LogSelection } from './logSql';

// Authorises a filter and converts it to index ranges: one for each scope id, timezone and
// category (result or trigger). A query therefore reads no rows of other categories or dates,
// however large the log or rare the category.

/**
 * Planning time grows with the number of ranges. A scope with more sites than this reads the
 * organisation's ranges instead, and skips the rows of other sites.
 */
export const MAX_RANGE_SITE_COUNT = 25;

interface EntranceLog {
  table: string;
  categoryColumn: string;
  categories: string[];
}

interface Scope {
  column: 'org_id' | 'site_id' | 'entrance_id';
  ids: string[];
  /** If set, only the rows of these sites are in scope. */
  siteIds?: string[];
}

async function requireScope(auth: Auth, { orgId, entranceId }: EntranceLogFilter): Promise<Scope> {
  const { role, scopeSiteIds } = requireMembership(auth, orgId, 'logs:read');
  if (entranceId) {
    const entrance = await Entrance.findByPk(entranceId);
    const { site } = await requireSiteRecord(auth, entrance, 'logs:read', 'Entrance');
    if (site.orgId !== orgId) throw new NotFoundError('Entrance');
    return { column: 'entrance_id', ids: [entranceId] };
  }
  if (!isScopedRole(role)) return { column: 'org_id', ids: [orgId] };
  return scopeSiteIds.length > MAX_RANGE_SITE_COUNT
    ? { column: 'org_id', ids: [orgId], siteIds: scopeSiteIds }
    : { column: 'site_id', ids: scopeSiteIds };
}

function buildSourceSql(table: string, { siteIds }: Scope): string {
  if (!siteIds) return table;
  const siteIdsSql = pg.escapeLiteral(`{${siteIds.join()}}`);
  return `(SELECT * FROM ${table} WHERE site_id = ANY (${siteIdsSql})) ${table}`;
}

/** Rows keep their timezone after a site changes or is deleted, so the index is the only source. */
function listStoredTimezones(
  context: AppContext,
  table: string,
  { column, ids }: Scope,
): Promise<{ scopeId: string; timezone: string }[]> {
  const firstTimezoneSql = `SELECT min(timezone) FROM ${table} WHERE ${column} = scope_id`;
  // The recursion is a SELECT DISTINCT that takes one index lookup for each value.
  return selectRows(
    context,
    `WITH RECURSIVE found (scope_id, timezone) AS (
       SELECT scope_id, (${firstTimezoneSql}) FROM unnest($ids::uuid[]) AS scope_id
       UNION
       SELECT scope_id, (${firstTimezoneSql} AND timezone > found.timezone) FROM found
     )
     SELECT scope_id AS "scopeId", timezone FROM found WHERE timezone IS NOT NULL`,
    { ids },
  );
}

async function selectEntranceLog(
  context: AppContext,
  auth: Auth,
  filter: EntranceLogFilter,
  { table, categoryColumn, categories }: EntranceLog,
): Promise<LogSelection> {
  const scope = await requireScope(auth, filter);
  const timezones = await listStoredTimezones(context, table, scope);
  const ranges = timezones.flatMap(({ scopeId, timezone }) =>
    categories.map((category) => ({
      timezone,
      columnValues: { [scope.column]: scopeId, timezone, [categoryColumn]: category },
    })),
  );
  return { source: buildSourceSql(table, scope), ranges, dates: filter };
}

export function selectAccessEvents(
  context: AppContext,
  auth: Auth,
  filter: AccessFilter,
): Promise<LogSelection> {
  return selectEntranceLog(context, auth, filter, {
    table: 'access_events',
    categoryColumn: 'result',
    categories: filter.result ? [filter.result] : accessResultSchema.options,
  });
}

export function selectCaptures(
  context: AppContext,
  auth: Auth,
  filter: CaptureFilter,
): Promise<LogSelection> {
  return selectEntranceLog(context, auth, filter, {
    table: 'camera_captures',
    categoryColumn: 'trigger',
    categories: filter.trigger ? [filter.trigger] : captureTriggerSchema.options,
  });
}

async function getMostCommonTimezone(context: AppContext, orgId: string): Promise<string> {
  const [row] = await selectRows<{ timezone: string }>(
    context,
    'SELECT timezone FROM sites WHERE org_id = $orgId GROUP BY timezone ORDER BY count(*) DESC, timezone LIMIT 1',
    { orgId },
  );
  return row?.timezone ?? 'UTC';
}

export async function selectAuditEvents(
  context: AppContext,
  auth: Auth,
  filter: AuditFilter,
): Promise<LogSelection> {
  const { orgId } = requireMembership(auth, filter.orgId, 'audit:read');
  const timezone = await getMostCommonTimezone(context, orgId);
  const columnValues = {
    org_id: orgId,
    ...(filter.subjectType && { subject_type: filter.subjectType }),
  };
  return {
    source: `(
      SELECT *, format_local_time(at, timezone) AS local_time
      FROM audit_events, (SELECT ${pg.escapeLiteral(timezone)} AS timezone) organisation
    ) audit_events`,
    ranges: [{ timezone, columnValues }],
    dates: filter,
  };
}
