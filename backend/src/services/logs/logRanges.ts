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
// category (result or trigger). Every row in a range matches, so no query scans past other rows,
// however large the log or rare the category.

interface EntranceLog {
  table: string;
  categoryColumn: string;
  categories: string[];
}

interface Scope {
  column: 'org_id' | 'site_id' | 'entrance_id';
  ids: string[];
}

async function requireScope(auth: Auth, { orgId, entranceId }: EntranceLogFilter): Promise<Scope> {
  const { role, scopeSiteIds } = requireMembership(auth, orgId, 'logs:read');
  if (entranceId) {
    const entrance = await Entrance.findByPk(entranceId);
    const { site } = await requireSiteRecord(auth, entrance, 'logs:read', 'Entrance');
    if (site.orgId !== orgId) throw new NotFoundError('Entrance');
    return { column: 'entrance_id', ids: [entranceId] };
  }
  return isScopedRole(role)
    ? { column: 'site_id', ids: scopeSiteIds }
    : { column: 'org_id', ids: [orgId] };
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
  return { source: table, ranges, dates: filter };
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
    source: `(SELECT *, ${pg.escapeLiteral(timezone)}::text AS timezone FROM audit_events) audit_events`,
    ranges: [{ timezone, columnValues }],
    dates: filter,
  };
}
