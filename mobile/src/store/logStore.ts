import {
  ACCESS_CSV_COLUMNS,
  AUDIT_CSV_COLUMNS,
  CAPTURE_CSV_COLUMNS,
  type CsvColumn,
} from '@foyer/contract/logCsv';
import {
  accessEventSchema,
  auditEventSchema,
  cameraCaptureSchema,
  type AccessEvent,
  type AuditEvent,
  type CameraCapture,
  type LogName,
} from '@foyer/contract/logs';
import { z } from 'zod';
import {
  countLogRows,
  listAccessEvents,
  listAuditEvents,
  listCaptures,
  type LogFilter,
  type LogQuery,
} from '../api/logs';
import { createPagedStore, type PagedStore } from './query/pagedStore';
import type { QueryStore } from './query/queryStore';

export type { LogFilter } from '../api/logs';

export interface Log<Row> {
  name: LogName;
  store: PagedStore<LogFilter, Row>;
  csvColumns: CsvColumn<Row>[];
}

/** There is no limit to the number of date ranges, so their results would fill the storage. */
function shouldPersist({ from, to }: LogFilter): boolean {
  return from === undefined && to === undefined;
}

export const accessLog: Log<AccessEvent> = {
  name: 'access',
  store: createPagedStore({
    name: 'accessEvents',
    itemSchema: accessEventSchema,
    fetchPage: listAccessEvents,
    shouldPersist,
  }),
  csvColumns: ACCESS_CSV_COLUMNS,
};

export const captureLog: Log<CameraCapture> = {
  name: 'captures',
  store: createPagedStore({
    name: 'captures',
    itemSchema: cameraCaptureSchema,
    fetchPage: listCaptures,
    shouldPersist,
  }),
  csvColumns: CAPTURE_CSV_COLUMNS,
};

export const auditLog: Log<AuditEvent> = {
  name: 'audit',
  store: createPagedStore({
    name: 'auditEvents',
    itemSchema: auditEventSchema,
    fetchPage: listAuditEvents,
    shouldPersist,
  }),
  csvColumns: AUDIT_CSV_COLUMNS,
};

export const logCountStore: QueryStore<LogQuery, number> = {
  name: 'logCount',
  schema: z.int(),
  fetchData: countLogRows,
  shouldPersist: ({ filter }) => shouldPersist(filter),
};
