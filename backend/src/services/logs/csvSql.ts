import { FORMULA_PREFIXES, MAX_EXPORT_ROWS, type CsvColumn } from '@foyer/contract/logCsv';
import pg from 'pg';
import { Utils } from 'sequelize';
import { buildRowsSql, type LogSelection } from './logSql';

// Such as 2026-07-01 12:00:05+01:00. A cast to text is quicker than to_char with a long pattern.
const TIME_SQL = `date_bin('1 second', local_time, 'epoch')::text || CASE
  WHEN utc_offset < interval '0' THEN to_char(-utc_offset, '-HH24:MI')
  ELSE to_char(utc_offset, '+HH24:MI') END`;

const FORMULA_CODE_POINTS = FORMULA_PREFIXES.map((prefix) => prefix.codePointAt(0)).join(', ');

function getColumnName(field: string): string {
  return Utils.underscoredIf(field, true);
}

function buildTextSql(valueSql: string): string {
  return `CASE WHEN ascii(${valueSql}) IN (${FORMULA_CODE_POINTS}) THEN '''' || ${valueSql} ELSE ${valueSql} END`;
}

function buildCellSql<Row>(column: CsvColumn<Row>): string {
  switch (column.type) {
    case 'id':
      return 'id';
    case 'time':
      return TIME_SQL;
    case 'text':
      return buildTextSql(getColumnName(column.field));
    case 'label': {
      const branches = Object.entries(column.labels).map(
        ([code, label]) => `WHEN ${pg.escapeLiteral(code)} THEN ${pg.escapeLiteral(label)}`,
      );
      return `CASE ${getColumnName(column.field)} ${branches.join(' ')} END`;
    }
    case 'changes':
      return buildTextSql(`(
        SELECT string_agg((change ->> 'field') || ': ' || (change ->> '${column.side}'), '; ')
        FROM jsonb_array_elements(${getColumnName(column.field)}) change)`);
  }
}

/** PostgreSQL formats the cells, so that an export does not occupy the event loop that unlocks use. */
export function buildCopySql<Row>(
  selection: LogSelection,
  columns: CsvColumn<Row>[],
  cursor: string | undefined,
): string {
  const columnNames = columns.flatMap((column) =>
    'field' in column ? [getColumnName(column.field)] : [],
  );
  const rowsSql = buildRowsSql(
    selection,
    `id, at, at AT TIME ZONE timezone AS local_time, ${[...new Set(columnNames)].join(', ')}`,
    { cursor, limit: MAX_EXPORT_ROWS },
  );
  const cells = columns.map(
    (column) => `${buildCellSql(column)} AS ${pg.escapeIdentifier(column.header)}`,
  );

  // OFFSET 0 makes PostgreSQL compute utc_offset once for each row, not once for each use.
  return `COPY (
    SELECT ${cells.join(', ')}
    FROM (
      SELECT *, local_time - (at AT TIME ZONE interval '0') AS utc_offset FROM (${rowsSql}) log_rows OFFSET 0
    ) file_rows
  ) TO STDOUT (FORMAT csv, HEADER)`;
}
