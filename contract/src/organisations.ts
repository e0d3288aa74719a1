import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from './common';
import type { EndpointTable } from './endpoint';

const MAX_IMAGE_RETENTION_DAYS = 3650;

export const organisationSettingsSchema = z.object({
  name: nameSchema,
  reportEmail: emailSchema,
  visitorPinsEnabled: z.boolean(),
  /** Null keeps images indefinitely. */
  imageRetentionDays: z
    .int(`Enter 1 to ${MAX_IMAGE_RETENTION_DAYS} days`)
    .min(1)
    .max(MAX_IMAGE_RETENTION_DAYS)
    .nullable(),
});
export type OrganisationSettings = z.output<typeof organisationSettingsSchema>;

export const organisationSchema = organisationSettingsSchema.extend({ id: idSchema });
export type Organisation = z.output<typeof organisationSchema>;

const organisationParamsSchema = z.object({ orgId: idSchema });

export const organisationEndpoints = {
  getOrganisation: {
    method: 'get',
    path: '/organisations/:orgId',
    summary: "Get an organisation's settings",
    params: organisationParamsSchema,
    response: organisationSchema,
  },
  updateOrganisation: {
    method: 'patch',
    path: '/organisations/:orgId',
    summary: "Change an organisation's settings",
    params: organisationParamsSchema,
    body: organisationSettingsSchema.partial(),
    response: organisationSchema,
  },
} as const satisfies EndpointTable;
