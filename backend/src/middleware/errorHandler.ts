import type { ErrorBody } from '@foyer/contract/common';
import { SERVER_TIME_HEADER } from '@foyer/contract/endpoint';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ForeignKeyConstraintError, UniqueConstraintError } from 'sequelize';
import { HttpError, InternalError } from '../core/errors';
import { REQUEST_ID_HEADER } from './requestLogger';

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // Services check these constraints first, so a violation means a concurrent change.
  if (error instanceof ForeignKeyConstraintError || error instanceof UniqueConstraintError) {
    return new HttpError(
      409,
      'conflict',
      'Someone else has just changed this. Refresh and try again.',
    );
  }
  // Express and its body parser set `status` on the errors that a client causes.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new HttpError(413, 'body_too_large', 'That is too much data to send at once.');
  }
  if (status >= 400 && status < 500) {
    return new HttpError(400, 'malformed_request', 'The request could not be read.');
  }
  return new InternalError();
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const requestId = String(response.getHeader(REQUEST_ID_HEADER));
    const httpError = convertToHttpError(error);
    if (httpError instanceof InternalError) {
      logger.error({ err: error, requestId }, 'Request failed');
    }
    if (response.headersSent) {
      // Destroy the connection, so that the client cannot take a partial body as complete.
      response.destroy();
      return;
    }
    const { status, code, message, details } = httpError;
    const body: ErrorBody = { code, message, requestId, details };
    response
      .status(status)
      .setHeader(SERVER_TIME_HEADER, Date.now())
      .type('json')
      .json({ error: body });
  };
}
