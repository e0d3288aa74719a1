import { FORMULA_PREFIXES, MAX_EXPORT_ROWS, type CsvColumn } from '@foyer/contract/logCsv';
import pg from 'pg';
import { Utils } from 'sequelize';
import { buildRowsSql, type LogSelection } from './logSql';

const UTC_OFFSET_SQL = `local_time - (timestamp 'epoch' + (at - timestamptz 'epoch'))`;
const TIME_SQL = `date_trunc('second', local_time)::text || CASE
  WHEN ${UTC_OFFSET_SQL} < interval '0' THEN to_char(-(${UTC_OFFSET_SQL}), '-HH24:MI')
  ELSE to_char(${UTC_OFFSET_SQL}, '+HH24:MI') END`;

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
    `id, at, at AT TIME ZONE timezone AS local_time, ${columnNames.join(', ')}`,
    { cursor, limit: MAX_EXPORT_ROWS },
  );
  const cells = columns.map(
    (column) => `${buildCellSql(column)} AS ${pg.escapeIdentifier(column.header)}`,
  );
  return `COPY (SELECT ${cells.join(', ')} FROM (${rowsSql}) file_rows) TO STDOUT (FORMAT csv, HEADER)`;
}
