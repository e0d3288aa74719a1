import { FORMULA_PREFIXES, MAX_EXPORT_ROWS, type CsvColumn } from '@foyer/contract/logCsv';
import pg from 'pg';
import { Utils } from 'sequelize';
import { buildRowsSql, type LogSelection } from './logSql';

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
      return 'local_time';
    case 'text':
      return buildTextSql(getColumnName(column.field));
    case 'label': {
      const branches = Object.entries(column.labels).map(
        ([code, label]) => `WHEN ${pg.escapeLiteral(code)} THEN ${pg.escapeLiteral(label)}`,
      );
      return `CASE ${getColumnName(column.field)} ${branches.join(' ')} END`;
    }
    case 'changes':
      return `(SELECT ${buildTextSql('summary')} FROM (
        SELECT string_agg((change ->> 'field') || ': ' || (change ->> '${column.side}'), '; ') AS summary
        FROM jsonb_array_elements(${getColumnName(column.field)}) change) cell)`;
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
    `id, at, local_time, ${[...new Set(columnNames)].join(', ')}`,
    { cursor, limit: MAX_EXPORT_ROWS },
  );
  const cells = columns.map(
    (column) => `${buildCellSql(column)} AS ${pg.escapeIdentifier(column.header)}`,
  );
  return `COPY (SELECT ${cells.join(', ')} FROM (${rowsSql}) log_rows) TO STDOUT (FORMAT csv, HEADER)`;
}
