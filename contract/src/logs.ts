import { z } from 'zod';
import { auditActionSchema, auditChangeSchema, auditSubjectTypeSchema } from './audit';
import {
  createPageSchema,
  dateTimeSchema,
  idSchema,
  imageQuerySchema,
  pageQuerySchema,
} from './common';
import type { EndpointTable } from './endpoint';
import {
  accessMethodSchema,
  accessResultSchema,
  type AccessMethod,
  type AccessResult,
} from './unlock';

export type LogName = 'access' | 'captures' | 'audit';

export const captureTriggerSchema = z.enum(['call', 'unlock', 'denial', 'alarm']);
export type CaptureTrigger = z.output<typeof captureTriggerSchema>;

export const CAPTURE_TRIGGER_LABELS: Record<CaptureTrigger, string> = {
  call: 'Call',
  unlock: 'Unlock',
  denial: 'Denied',
  alarm: 'Alarm',
};

export const ACCESS_METHOD_LABELS: Record<AccessMethod, string> = {
  app: 'App',
  pin: 'PIN',
  call: 'Call',
  watch: 'Watch',
};

export const ACCESS_RESULT_LABELS: Record<AccessResult, string> = {
  granted: 'Granted',
  denied_scope: 'Denied: no access',
  denied_location: 'Denied: not nearby',
  denied_offline: 'Denied: offline',
  unconfirmed: 'Not confirmed',
};

const logRowSchema = z.object({ id: idSchema, at: dateTimeSchema, timezone: z.string() });
export type LogRow = z.output<typeof logRowSchema>;

/** Names are those at the time of the event. */
const entranceLogRowSchema = logRowSchema.extend({
  siteName: z.string(),
  /** The entrance may have been deleted since. */
  entranceId: idSchema,
  entranceName: z.string(),
});

export const accessEventSchema = entranceLogRowSchema.extend({
  /** Null once the user is deleted, and whenever `userName` is. */
  userId: idSchema.nullable(),
  /** Null for a keypad code that matches no PIN. */
  userName: z.string().nullable(),
  method: accessMethodSchema,
  result: accessResultSchema,
});
export type AccessEvent = z.output<typeof accessEventSchema>;

export const cameraCaptureSchema = entranceLogRowSchema.extend({
  cameraId: idSchema.nullable(),
  cameraName: z.string(),
  trigger: captureTriggerSchema,
  /** Paths on the API's origin. Both are null once image retention has deleted the image. */
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});
export type CameraCapture = z.output<typeof cameraCaptureSchema>;

/** An audit event has no site, so `timezone` is the one that most of the organisation's sites use. */
export const auditEventSchema = logRowSchema.extend({
  actorName: z.string(),
  action: auditActionSchema,
  subjectType: auditSubjectTypeSchema,
  subjectName: z.string(),
  changes: z.array(auditChangeSchema),
});
export type AuditEvent = z.output<typeof auditEventSchema>;

const dateSchema = z.iso.date('Choose a date').startsWith('2', 'Choose a year from 2000 to 2999');

/** `from` and `to` are inclusive days in each row's own timezone. */
export const dateRangeSchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose a date on or after the first day',
  });
export type DateRange = z.output<typeof dateRangeSchema>;

const orgFilterSchema = dateRangeSchema.safeExtend({ orgId: idSchema });
const entranceFilterSchema = orgFilterSchema.safeExtend({ entranceId: idSchema.optional() });
export type EntranceLogFilter = z.output<typeof entranceFilterSchema>;

const accessFilterSchema = entranceFilterSchema.safeExtend({
  result: accessResultSchema.optional(),
});
export type AccessFilter = z.output<typeof accessFilterSchema>;

const captureFilterSchema = entranceFilterSchema.safeExtend({
  trigger: captureTriggerSchema.optional(),
});
export type CaptureFilter = z.output<typeof captureFilterSchema>;

const auditFilterSchema = orgFilterSchema.safeExtend({
  subjectType: auditSubjectTypeSchema.optional(),
});
export type AuditFilter = z.output<typeof auditFilterSchema>;

export const rowCountSchema = z.object({ rowCount: z.int() });
export type RowCount = z.output<typeof rowCountSchema>;

/** The cursor of an export's next file is in the previous file's `NEXT_CURSOR_HEADER`. */
const exportFields = { cursor: pageQuerySchema.shape.cursor };

export const logEndpoints = {
  listAccessEvents: {
    method: 'get',
    path: '/logs/access',
    summary: 'List access events, newest first',
    query: accessFilterSchema.safeExtend(pageQuerySchema.shape),
    response: createPageSchema(accessEventSchema),
  },
  countAccessEvents: {
    method: 'get',
    path: '/logs/access/count',
    summary: 'Count access events',
    query: accessFilterSchema,
    response: rowCountSchema,
  },
  exportAccessEvents: {
    method: 'get',
    path: '/logs/access/export',
    summary: 'Download one CSV file of access events',
    query: accessFilterSchema.safeExtend(exportFields),
    contentType: 'text/csv',
  },
  listCaptures: {
    method: 'get',
    path: '/logs/captures',
    summary: 'List camera captures, newest first',
    query: captureFilterSchema.safeExtend(pageQuerySchema.shape),
    response: createPageSchema(cameraCaptureSchema),
  },
  countCaptures: {
    method: 'get',
    path: '/logs/captures/count',
    summary: 'Count camera captures',
    query: captureFilterSchema,
    response: rowCountSchema,
  },
  exportCaptures: {
    method: 'get',
    path: '/logs/captures/export',
    summary: 'Download one CSV file of camera captures',
    query: captureFilterSchema.safeExtend(exportFields),
    contentType: 'text/csv',
  },
  listAuditEvents: {
    method: 'get',
    path: '/logs/audit',
    summary: 'List audit events, newest first',
    query: auditFilterSchema.safeExtend(pageQuerySchema.shape),
    response: createPageSchema(auditEventSchema),
  },
  countAuditEvents: {
    method: 'get',
    path: '/logs/audit/count',
    summary: 'Count audit events',
    query: auditFilterSchema,
    response: rowCountSchema,
  },
  exportAuditEvents: {
    method: 'get',
    path: '/logs/audit/export',
    summary: 'Download one CSV file of audit events',
    query: auditFilterSchema.safeExtend(exportFields),
    contentType: 'text/csv',
  },
  getCaptureImage: {
    method: 'get',
    path: '/logs/captures/:captureId/image',
    summary: "Get a capture's image",
    params: z.object({ captureId: idSchema }),
    query: imageQuerySchema,
    contentType: 'image/jpeg',
  },
} as const satisfies EndpointTable;
