import { idSchema } from '@foyer/contract/common';
import type { DateRange } from '@foyer/contract/logs';
import pg from 'pg';
import { z } from 'zod';
import { decodeCursor } from '../../core/pagination';

// Values are escaped literals, because COPY accepts no bind parameters.

/** Rows that are adjacent in an index, and ordered there by `(at, id)`. */
export interface LogRange {
  /** The required value of each column. */
  columnValues: Record<string, string>;
  /** The timezone in which the rows' days begin. */
  timezone: string;
}

/** The rows of one log that a user may read and that match a filter. */
export interface LogSelection {
  /** A table, or a subquery, with the columns `id`, `at`, `timezone` and `local_time`. */
  source: string;
  ranges: LogRange[];
  dates: DateRange;
}

export interface LogSortKey {
  at: Date;
  id: string;
}

const NEWEST_FIRST = 'ORDER BY at DESC, id DESC';

const sortKeySchema = z.tuple([z.iso.datetime().startsWith('2'), idSchema]);

export function getSortKey({ at, id }: LogSortKey): string[] {
  return [at.toISOString(), id];
}

function buildDayStartSql(dateSql: string, timezone: string): string {
  const inTimezone = `AT TIME ZONE ${pg.escapeLiteral(timezone)}`;
  // Where a clock change repeats midnight, AT TIME ZONE alone returns the second occurrence.
  return `least((${dateSql})::timestamp ${inTimezone},
    (${dateSql} - interval '1 second') ${inTimezone} + interval '1 second')`;
}

function buildRangeCondition(
  { columnValues, timezone }: LogRange,
  { from, to }: DateRange,
): string {
  const conditions = Object.entries(columnValues).map(
    ([column, value]) => `${column} = ${pg.escapeLiteral(value)}`,
  );
  if (from) {
    conditions.push(`at >= ${buildDayStartSql(`date ${pg.escapeLiteral(from)}`, timezone)}`);
  }
  if (to) conditions.push(`at < ${buildDayStartSql(`date ${pg.escapeLiteral(to)} + 1`, timezone)}`);
  return conditions.join(' AND ');
}

function listRangeConditions({ ranges, dates }: LogSelection): string[] {
  return ranges.length > 0 ? ranges.map((range) => buildRangeCondition(range, dates)) : ['false'];
}

function buildCursorCondition(cursor: string | undefined): string {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  return sortKey ? `(at, id) < (${sortKey.map(pg.escapeLiteral).join(', ')})` : 'true';
}

/**
 * Selects the newest `limit` rows after `cursor`. `columns` must include `at` and `id`.
 * PostgreSQL merges the ordered ranges lazily, so it reads about `limit` rows in total.
 */
export function buildRowsSql(
  selection: LogSelection,
  columns: string,
  { cursor, limit }: { cursor?: string; limit: number },
): string {
  const clauses = `AND ${buildCursorCondition(cursor)} ${NEWEST_FIRST} LIMIT ${limit}`;
  const rangeQueries = listRangeConditions(selection).map(
    (condition) => `(SELECT ${columns} FROM ${selection.source} WHERE ${condition} ${clauses})`,
  );
  return `SELECT * FROM (${rangeQueries.join(' UNION ALL ')}) ranges ${NEWEST_FIRST} LIMIT ${limit}`;
}

export function buildCountSql(selection: LogSelection): string {
  const rangeQueries = listRangeConditions(selection).map(
    (condition) => `SELECT count(*) FROM ${selection.source} WHERE ${condition}`,
  );
  return `SELECT sum(count)::integer AS "rowCount" FROM (${rangeQueries.join(' UNION ALL ')}) ranges`;
}
