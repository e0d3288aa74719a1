import type { Page } from '@foyer/contract/common';
import { EXPORT_BUSY_MESSAGE, NEXT_CURSOR_HEADER, ROW_COUNT_HEADER } from '@foyer/contract/logCsv';
import {
  logEndpoints,
  type AccessEvent,
  type AccessFilter,
  type AuditEvent,
  type AuditFilter,
  type CameraCapture,
  type CaptureFilter,
  type LogName,
} from '@foyer/contract/logs';
import { getServices } from '../services';
import { logError } from '../utils/errors';
import { countCsvRows } from '../utils/logCsv';
import { ApiError } from './ApiError';
import { callApi, getAuthHeaders, getEndpointUrl } from './client';

/** Each log ignores the fields of the other logs. */
export type LogFilter = AccessFilter & CaptureFilter & AuditFilter;

export interface LogQuery {
  logName: LogName;
  filter: LogFilter;
}

interface FileRequest extends LogQuery {
  cursor: string | undefined;
  fileName: string;
  onProgress(byteCount: number): void;
}

const ENDPOINTS = {
  access: { count: logEndpoints.countAccessEvents, export: logEndpoints.exportAccessEvents },
  captures: { count: logEndpoints.countCaptures, export: logEndpoints.exportCaptures },
  audit: { count: logEndpoints.countAuditEvents, export: logEndpoints.exportAuditEvents },
};

export function listAccessEvents(filter: LogFilter, cursor?: string): Promise<Page<AccessEvent>> {
  return callApi(logEndpoints.listAccessEvents, { query: { ...filter, cursor } });
}

export function listCaptures(filter: LogFilter, cursor?: string): Promise<Page<CameraCapture>> {
  return callApi(logEndpoints.listCaptures, { query: { ...filter, cursor } });
}

export function listAuditEvents(filter: LogFilter, cursor?: string): Promise<Page<AuditEvent>> {
  return callApi(logEndpoints.listAuditEvents, { query: { ...filter, cursor } });
}

export async function countLogRows({ logName, filter }: LogQuery): Promise<number> {
  return (await callApi(ENDPOINTS[logName].count, { query: filter })).rowCount;
}

function createInterruptedError(): ApiError {
  return new ApiError('export_interrupted', 'The download did not finish, so nothing was shared.');
}

/** Rejects unless the file on the phone has every row that the backend sent. */
export async function downloadLogFile({
  logName,
  filter,
  cursor,
  ...downloadOptions
}: FileRequest): Promise<{ path: string; nextCursor: string | undefined }> {
  const { files } = getServices();
  const url = getEndpointUrl(ENDPOINTS[logName].export, { query: { ...filter, cursor } });
  const { path, statusCode, headers } = await files
    .downloadFile({ ...downloadOptions, url, headers: getAuthHeaders() })
    .catch((error: unknown) => {
      logError(error);
      throw createInterruptedError();
    });
  if (statusCode === 429) throw new ApiError('export_busy', EXPORT_BUSY_MESSAGE);
  if (statusCode !== 200) throw new ApiError('export_failed', 'The export could not be created.');
  // The response has no Content-Length, so a proxy can end a truncated body without an error.
  if (countCsvRows(await files.readTextFile(path)) !== Number(headers[ROW_COUNT_HEADER])) {
    throw createInterruptedError();
  }
  return { path, nextCursor: headers[NEXT_CURSOR_HEADER] };
}
