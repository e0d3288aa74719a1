import { z } from 'zod';
import { idSchema } from './common';
import type { EndpointTable } from './endpoint';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const IMPORT_SIZE_MESSAGE = 'This file is larger than 5 MB. Split it into smaller files.';

// Exceeds the base64 length of MAX_IMPORT_BYTES, so that a file just over it gets IMPORT_SIZE_MESSAGE.
const MAX_BODY_BYTES = 2 * MAX_IMPORT_BYTES;

/** The error code of an import whose plan differs from the previewed one. */
export const IMPORT_CHANGED_CODE = 'import_changed';

/** Without the byte-order mark, Excel would save the completed template in a legacy encoding. */
export const IMPORT_TEMPLATE =
  '\uFEFFName,Email,Building,Unit,Entrance group,Move-in date,Move-out date\r\n';

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.output<typeof dateOrderSchema>;

const importFileSchema = z.object({
  orgId: idSchema,
  contentBase64: z.base64('The file could not be read. Choose it again.'),
  /** How to read a date such as 01/02/2027. Without it, such a row is rejected. */
  dateOrder: dateOrderSchema.optional(),
});
export type ImportFile = z.output<typeof importFileSchema>;

const importConfirmationSchema = importFileSchema.extend({
  planHash: z.hash('sha256'),
  sendWelcomeEmails: z.boolean().default(false),
});
export type ImportConfirmation = z.output<typeof importConfirmationSchema>;

const importOutcomeSchema = z.enum(['created', 'updated', 'unchanged', 'rejected']);
export type ImportOutcome = z.output<typeof importOutcomeSchema>;

const importRowSchema = z.object({
  /** As a spreadsheet numbers it, counting title, header and blank rows. */
  rowNumber: z.int(),
  outcome: importOutcomeSchema,
  name: z.string(),
  email: z.string(),
  /** The row's changes, or the cause of its rejection, in users' words. */
  details: z.array(z.string()),
});
export type ImportRow = z.output<typeof importRowSchema>;

const importSummarySchema = z.object({
  rowCounts: z.record(importOutcomeSchema, z.int()),
  createdPersonCount: z.int(),
  updatedPersonCount: z.int(),
  createdUnitCount: z.int(),
});
export type ImportSummary = z.output<typeof importSummarySchema>;

const importPreviewSchema = importSummarySchema.extend({
  planHash: z.string(),
  ignoredColumns: z.array(z.string()),
  /** Whether a row was rejected for lack of `dateOrder`. */
  needsDateOrder: z.boolean(),
  /** The new people who would have no grant, and so could neither unlock nor be rung. */
  personWithoutAccessCount: z.int(),
  rows: z.array(importRowSchema),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const peopleImportEndpoints = {
  previewPeopleImport: {
    method: 'post',
    path: '/people/import/preview',
    summary: 'List what importing a CSV file of people would change',
    body: importFileSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: importPreviewSchema,
  },
  applyPeopleImport: {
    method: 'post',
    path: '/people/import',
    summary: 'Import a previewed CSV file of people',
    body: importConfirmationSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: importSummarySchema,
  },
} as const satisfies EndpointTable;
