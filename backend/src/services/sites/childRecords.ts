import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { HttpError } from '../../core/errors';

const MAX_LISTED_NAMES = 3;

/** One kind of record that blocks the deletion of its parent. */
export interface ChildQuery {
  singular: string;
  plural: string;
  /** Selects the `name` of each child of the record `$id`. */
  sql: string;
}

/** Such as "4 units (Flat 1, Flat 2, Flat 3 and 1 more)", or null if there is no child. */
async function describeChildren(
  context: AppContext,
  { singular, plural, sql }: ChildQuery,
  id: string,
  transaction: Transaction,
): Promise<string | null> {
  const rows = await selectRows<{ name: string; childCount: number }>(
    context,
    `SELECT name, (count(*) OVER ())::integer AS "childCount" FROM (${sql}) children
     ORDER BY name COLLATE natural_order LIMIT ${MAX_LISTED_NAMES}`,
    { id },
    transaction,
  );
  const childCount = rows[0]?.childCount;
  if (!childCount) return null;
  const names = rows.map((row) => row.name).join(', ');
  const remainder = childCount > rows.length ? ` and ${childCount - rows.length} more` : '';
  return `${childCount} ${childCount === 1 ? singular : plural} (${names}${remainder})`;
}

export async function assertNoChildRecords(
  context: AppContext,
  parent: { id: string; name: string },
  childQueries: ChildQuery[],
  transaction: Transaction,
): Promise<void> {
  const descriptions: string[] = [];
  for (const childQuery of childQueries) {
    const description = await describeChildren(context, childQuery, parent.id, transaction);
    if (description) descriptions.push(description);
  }
  if (descriptions.length === 0) return;
  const children = new Intl.ListFormat('en-GB').format(descriptions);
  throw new HttpError(
    409,
    'has_child_records',
    `${parent.name} cannot be deleted while it has ${children}.`,
  );
}
