import {
  peopleImportEndpoints,
  type ImportConfirmation,
  type ImportFile,
  type ImportPreview,
  type ImportSummary,
} from '@foyer/contract/peopleImport';
import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import { callApi } from './client';

const MIN_UPLOAD_BYTES_PER_MS = 20;

/** A large file takes longer than `REQUEST_TIMEOUT_MS` to upload over mobile data and to store. */
function getTimeoutMs({ contentBase64 }: ImportFile): number {
  return REQUEST_TIMEOUT_MS + Math.round(contentBase64.length / MIN_UPLOAD_BYTES_PER_MS);
}

export function previewPeopleImport(body: ImportFile): Promise<ImportPreview> {
  return callApi(peopleImportEndpoints.previewPeopleImport, { body }, getTimeoutMs(body));
}

export function applyPeopleImport(body: ImportConfirmation): Promise<ImportSummary> {
  return callApi(peopleImportEndpoints.applyPeopleImport, { body }, getTimeoutMs(body));
}
