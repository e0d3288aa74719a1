import { z } from 'zod';
import { createPageSchema, idSchema } from './common';
import type { EndpointTable } from './endpoint';
import { nameFieldsSchema, sitePageQuerySchema } from './sites';

/** Removes separators and folds case and full-width digits. Leading zeros are significant. */
export function normalizeDialCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s#.\-–—]/g, '')
    .toUpperCase();
}

export const dialCodeSchema = z
  .string()
  .overwrite(normalizeDialCode)
  .regex(/^[0-9A-Z]{1,16}$/, 'Enter 1 to 16 digits or letters, such as 101');

export const unitSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  buildingId: idSchema,
  name: z.string(),
  dialCode: z.string(),
});
export type Unit = z.output<typeof unitSchema>;

export const unitFieldsSchema = nameFieldsSchema.extend({ dialCode: dialCodeSchema });
export type UnitFields = z.output<typeof unitFieldsSchema>;

const unitPageQuerySchema = sitePageQuerySchema.extend({ buildingId: idSchema.optional() });
export type UnitPageQuery = z.output<typeof unitPageQuerySchema>;

const unitParamsSchema = z.object({ unitId: idSchema });

export const unitEndpoints = {
  listUnits: {
    method: 'get',
    path: '/units',
    summary: 'List the units in scope',
    query: unitPageQuerySchema,
    response: createPageSchema(unitSchema),
  },
  createUnit: {
    method: 'post',
    path: '/units',
    summary: 'Create a unit',
    status: 201,
    body: unitFieldsSchema.extend({ buildingId: idSchema }),
    response: unitSchema,
  },
  updateUnit: {
    method: 'patch',
    path: '/units/:unitId',
    summary: 'Update a unit',
    params: unitParamsSchema,
    body: unitFieldsSchema.partial(),
    response: unitSchema,
  },
  deleteUnit: {
    method: 'delete',
    path: '/units/:unitId',
    summary: 'Delete a unit that has no occupants',
    params: unitParamsSchema,
  },
} as const satisfies EndpointTable;
