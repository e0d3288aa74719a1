import type { z } from 'zod';
import { ApiError } from '../../api/ApiError';

/** Throws the schema's own message, so that it is shown like a message from the backend. */
export function parseFieldValue(schema: z.ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new ApiError('invalid_input', String(result.error.issues[0]?.message));
}
