import { AUDIT_ACTION_LABELS, AUDIT_SUBJECT_LABELS } from './audit';
import {
  ACCESS_METHOD_LABELS,
  ACCESS_RESULT_LABELS,
  CAPTURE_TRIGGER_LABELS,
  type AccessEvent,
  type AuditEvent,
  type CameraCapture,
} from './logs';

// The CSV format of the logs. The backend writes it in SQL, and the app writes it when offline.

export const MAX_EXPORT_ROWS = 50_000;

/** Response header with the number of rows in the file, not counting the header row. */
export const ROW_COUNT_HEADER = 'x-row-count';
/** Response header that is present when further rows match. */
export const NEXT_CURSOR_HEADER = 'x-next-cursor';

/** The message of status 429. A native download does not expose an error response's body. */
export const EXPORT_BUSY_MESSAGE = 'Other exports are running. Try again in a minute.';

/** Excel reads a CSV file as UTF-8 only if it begins with a byte-order mark. */
export const BYTE_ORDER_MARK = '\ufeff';
export const CSV_LINE_ENDING = '\r\n';

/** A spreadsheet evaluates a cell that begins with one of these, unless `'` precedes it. */
export const FORMULA_PREFIXES = ['=', '+', '-', '@', '\t', '\r', '\n', '＝', '＋', '－', '＠'];

export type CsvColumn<Row> = { header: string } & (
  | { type: 'id' | 'time' }
  | { type: 'text'; field: keyof Row & string }
  | { type: 'label'; field: keyof Row & string; labels: Record<string, string> }
  | { type: 'changes'; field: keyof Row & string; side: 'oldValue' | 'newValue' }
);

export const ACCESS_CSV_COLUMNS: CsvColumn<AccessEvent>[] = [
  { header: 'Time', type: 'time' },
  { header: 'Site', type: 'text', field: 'siteName' },
  { header: 'Entrance', type: 'text', field: 'entranceName' },
  { header: 'Person', type: 'text', field: 'userName' },
  { header: 'Method', type: 'label', field: 'method', labels: ACCESS_METHOD_LABELS },
  { header: 'Result', type: 'label', field: 'result', labels: ACCESS_RESULT_LABELS },
  { header: 'ID', type: 'id' },
];

export const CAPTURE_CSV_COLUMNS: CsvColumn<CameraCapture>[] = [
  { header: 'Time', type: 'time' },
  { header: 'Site', type: 'text', field: 'siteName' },
  { header: 'Entrance', type: 'text', field: 'entranceName' },
  { header: 'Camera', type: 'text', field: 'cameraName' },
  { header: 'Trigger', type: 'label', field: 'trigger', labels: CAPTURE_TRIGGER_LABELS },
  { header: 'ID', type: 'id' },
];

export const AUDIT_CSV_COLUMNS: CsvColumn<AuditEvent>[] = [
  { header: 'Time', type: 'time' },
  { header: 'Changed by', type: 'text', field: 'actorName' },
  { header: 'Action', type: 'label', field: 'action', labels: AUDIT_ACTION_LABELS },
  { header: 'Type', type: 'label', field: 'subjectType', labels: AUDIT_SUBJECT_LABELS },
  { header: 'Name', type: 'text', field: 'subjectName' },
  { header: 'Old values', type: 'changes', field: 'changes', side: 'oldValue' },
  { header: 'New values', type: 'changes', field: 'changes', side: 'newValue' },
  { header: 'ID', type: 'id' },
];
