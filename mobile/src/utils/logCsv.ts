import type { AuditChange } from '@foyer/contract/audit';
import {
  BYTE_ORDER_MARK,
  CSV_LINE_ENDING,
  FORMULA_PREFIXES,
  type CsvColumn,
} from '@foyer/contract/logCsv';
import type { LogRow } from '@foyer/contract/logs';
import dayjs from 'dayjs';
import { convertToWallClock, getUtcOffsetMinutes } from './time';

function formatTimeWithOffset({ at, timezone }: LogRow): string {
  const offsetMinutes = getUtcOffsetMinutes(at, timezone);
  const offset = dayjs.utc(0).add(Math.abs(offsetMinutes), 'minutes').format('HH:mm');
  const wallClock = convertToWallClock(at, timezone).format('YYYY-MM-DD HH:mm:ss');
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

function getCellText<Row extends LogRow>(column: CsvColumn<Row>, row: Row): string {
  switch (column.type) {
    case 'id':
      return row.id;
    case 'time':
      return formatTimeWithOffset(row);
    case 'text':
      return String(row[column.field] ?? '');
    case 'label':
      return column.labels[String(row[column.field])] ?? '';
    case 'changes':
      return (row[column.field] as AuditChange[])
        .filter((change) => change[column.side] !== null)
        .map((change) => `${change.field}: ${change[column.side]}`)
        .join('; ');
  }
}

function escapeCell(text: string): string {
  const cell = FORMULA_PREFIXES.includes(text.charAt(0)) ? `'${text}` : text;
  return /[",\r\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;
}

/** Returns the same text that the backend's export has for `rows`. */
export function formatLogCsv<Row extends LogRow>(columns: CsvColumn<Row>[], rows: Row[]): string {
  const records = [
    columns.map((column) => column.header),
    ...rows.map((row) => columns.map((column) => getCellText(column, row))),
  ];
  const lines = records.map((cells) => cells.map(escapeCell).join(',') + CSV_LINE_ENDING);
  return BYTE_ORDER_MARK + lines.join('');
}

/** Counts the complete rows after the header. A quoted cell may contain a line ending. */
export function countCsvRows(csv: string): number {
  return csv.replace(/"[^"]*("|$)/g, '').split(CSV_LINE_ENDING).length - 2;
}
