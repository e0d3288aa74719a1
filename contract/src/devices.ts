import { z } from 'zod';
import { createPageSchema, dateTimeSchema, idSchema, pageQuerySchema } from './common';
import type { EndpointTable } from './endpoint';
import { relaySchema } from './entrances';

export const controllerStatusSchema = z.enum(['online', 'offline', 'alarm']);
export type ControllerStatus = z.output<typeof controllerStatusSchema>;

/** `supportsPulseSeconds` is false where the pulse length is set on the device itself. */
export const relayInfoSchema = z.object({ relay: relaySchema, supportsPulseSeconds: z.boolean() });
export type RelayInfo = z.output<typeof relayInfoSchema>;

export const controllerSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  timezone: z.string(),
  serial: z.string(),
  model: z.string(),
  status: controllerStatusSchema,
  lastSeen: dateTimeSchema.nullable(),
  firmware: z.string().nullable(),
  relays: z.array(relayInfoSchema),
});
export type Controller = z.output<typeof controllerSchema>;

export const deviceEndpoints = {
  listControllers: {
    method: 'get',
    path: '/devices',
    summary: 'List the controllers in scope',
    query: pageQuerySchema.extend({ orgId: idSchema, siteId: idSchema.optional() }),
    response: createPageSchema(controllerSchema),
  },
} as const satisfies EndpointTable;
