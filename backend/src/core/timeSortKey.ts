import { dateTimeSchema, idSchema } from '@foyer/contract/common';
import { z } from 'zod';

/** The cursor of a list that is ordered by a timestamp and then by id. */
export const timeSortKeySchema = z.tuple([
  dateTimeSchema.transform((value) => new Date(value)),
  idSchema,
]);
