import type { FieldError } from '@foyer/contract/common';
import type { z } from 'zod';

/** An expected failure. The app shows `message` to the user unchanged. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: FieldError[] = [],
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends HttpError {
  constructor() {
    super(401, 'unauthenticated', 'Please sign in again.');
  }
}

export class ForbiddenError extends HttpError {
  constructor(message = 'Your role does not allow this.') {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for a record that the user may not see, so that its existence is not disclosed. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} not found.`);
  }
}

export class ValidationError extends HttpError {
  constructor(...details: FieldError[]) {
    super(422, 'invalid_input', details[0]?.message ?? 'Check what you entered.', details);
  }
}

export class InternalError extends HttpError {
  constructor() {
    super(500, 'internal_error', 'Something went wrong. Please try again.');
  }
}

const MAX_FIELD_ERRORS = 50;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_FIELD_ERRORS);
  throw new ValidationError(
    ...issues.map(({ path, message }) => ({ field: path.join('.'), message })),
  );
}
