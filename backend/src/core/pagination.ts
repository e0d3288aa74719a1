import type { Page } from '@foyer/contract/common';
import { z } from 'zod';
import { ValidationError } from './errors';

// PostgreSQL text cannot contain NUL, so no sort key does.
const SEPARATOR = '\0';

/** Returns the sort key of the previous page's last row, or null for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  sortKeySchema: Schema,
  cursor: string | undefined,
): z.output<Schema> | null {
  if (cursor === undefined) return null;
  const result = sortKeySchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(SEPARATOR),
  );
  // Buffer.from skips the characters that are not base64url.
  if (!result.success || !z.regexes.base64url.test(cursor)) {
    throw new ValidationError({ field: 'cursor', message: 'Refresh the list and try again.' });
  }
  return result.data;
}

/** `rows` must come from a query with `LIMIT limit + 1`; the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (string | number)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(getSortKey(lastItem).join(SEPARATOR)).toString('base64url'),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, serializeRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(serializeRow), nextCursor: page.nextCursor };
}
