import { z } from 'zod';
import { createPageSchema, dateTimeSchema, idSchema } from './common';
import { controllerLabelSchema } from './controllerLabel';
import type { EndpointTable } from './endpoint';
import { relaySchema } from './entrances';
import { sitePageQuerySchema } from './sites';

export const controllerStatusSchema = z.enum(['online', 'offline', 'alarm']);
export type ControllerStatus = z.output<typeof controllerStatusSchema>;

/** `supportsPulseSeconds` is false where the pulse length is set on the device itself. */
export const relayInfoSchema = z.object({ relay: relaySchema, supportsPulseSeconds: z.boolean() });
export type RelayInfo = z.output<typeof relayInfoSchema>;

export const controllerSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  timezone: z.string(),
  serial: z.string(),
  model: z.string(),
  status: controllerStatusSchema,
  lastSeen: dateTimeSchema.nullable(),
  firmware: z.string().nullable(),
  /** The relays that the controller last reported. Empty until it has connected. */
  relays: z.array(relayInfoSchema),
  entrances: z.array(z.object({ id: idSchema, name: z.string(), relay: relaySchema })),
});
export type Controller = z.output<typeof controllerSchema>;

export const controllerClaimSchema = controllerLabelSchema.extend({ siteId: idSchema });
export type ControllerClaim = z.output<typeof controllerClaimSchema>;

export const controllerParamsSchema = z.object({ controllerId: idSchema });

export const deviceEndpoints = {
  listControllers: {
    method: 'get',
    path: '/devices',
    summary: 'List the controllers in scope',
    query: sitePageQuerySchema,
    response: createPageSchema(controllerSchema),
  },
  claimController: {
    method: 'post',
    path: '/devices/claim',
    summary: 'Assign an unclaimed controller to a site',
    status: 201,
    body: controllerClaimSchema,
    response: controllerSchema,
  },
  getController: {
    method: 'get',
    path: '/devices/:controllerId',
    summary: 'Get a controller',
    params: controllerParamsSchema,
    response: controllerSchema,
  },
  releaseController: {
    method: 'delete',
    path: '/devices/:controllerId',
    summary: 'Release a controller, unlinking its entrances and cameras',
    params: controllerParamsSchema,
  },
} as const satisfies EndpointTable;
