import type { FieldError } from '@foyer/contract/common';
import { logError } from '../utils/errors';

/** `message` is written for the user. `code` is the backend's, or one that the app generates. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: FieldError[] = [],
  ) {
    super(message);
  }
}

export function createConnectionError(): ApiError {
  return new ApiError('no_connection', 'No connection. Check your Wi-Fi or mobile data.');
}

export function createTimeoutError(): ApiError {
  return new ApiError('timeout', 'The server took too long to respond.');
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logError(error);
  return new ApiError('unexpected', 'Something went wrong. Please try again.');
}

/** Whether the record was deleted or the user's access to it ended, so that a retry cannot succeed. */
export function isAccessEnded({ code }: ApiError): boolean {
  return code === 'forbidden' || code === 'not_found';
}
