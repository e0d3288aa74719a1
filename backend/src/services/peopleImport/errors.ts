import { ValidationError } from '../../core/errors';

const MAX_QUOTED_LENGTH = 60;

/** Refuses the whole file. */
export class FileError extends ValidationError {
  constructor(message: string) {
    super({ field: 'contentBase64', message });
  }
}

/** Rejects one row. The preview shows `message` as the cause. */
export class RowError extends Error {}

export class AmbiguousDateError extends RowError {}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}
