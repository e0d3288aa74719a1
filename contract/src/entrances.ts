import { z } from 'zod';
import { createPageSchema, dateTimeSchema, idSchema, pageQuerySchema } from './common';
import type { EndpointTable } from './endpoint';

export const entranceTypeSchema = z.enum(['door', 'gate', 'barrier', 'lobby', 'backdoor']);
export type EntranceType = z.output<typeof entranceTypeSchema>;

export const relaySchema = z.int('Choose a relay from 1 to 8').min(1).max(8);
export const pulseSecondsSchema = z.int('Enter 1 to 30 seconds').min(1).max(30);

/** An entrance as the signed-in user sees it. */
export const entranceSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: entranceTypeSchema,
  orgId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  timezone: z.string(),
  buildingId: idSchema,
  buildingName: z.string(),
  controllerId: idSchema.nullable(),
  controllerSerial: z.string().nullable(),
  relay: relaySchema.nullable(),
  pulseSeconds: pulseSecondsSchema,
  cameraId: idSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  requireNearby: z.boolean(),
  radiusM: z.int(),
  isOnline: z.boolean(),
  /** Null unless the entrance is one of the user's favourites. */
  favouritePosition: z.int().nullable(),
  canUnlock: z.boolean(),
  /** When `canUnlock` next becomes true; null if it is true now or never will be. */
  nextAccessAt: dateTimeSchema.nullable(),
  /** When the user's last access ended; null if access is current or still to come. */
  accessEndedAt: dateTimeSchema.nullable(),
});
export type Entrance = z.output<typeof entranceSchema>;

export const entranceParamsSchema = z.object({ entranceId: idSchema });

export const entranceEndpoints = {
  listEntrances: {
    method: 'get',
    path: '/entrances',
    summary: "List the user's entrances, favourites first",
    query: pageQuerySchema,
    response: createPageSchema(entranceSchema),
  },
  getEntrance: {
    method: 'get',
    path: '/entrances/:entranceId',
    summary: 'Get an entrance',
    params: entranceParamsSchema,
    response: entranceSchema,
  },
  listFavourites: {
    method: 'get',
    path: '/favourites',
    summary: "List the user's favourite entrances in order",
    response: createPageSchema(entranceSchema),
  },
  addFavourite: {
    method: 'put',
    path: '/favourites/:entranceId',
    summary: 'Append an entrance to the favourites',
    params: entranceParamsSchema,
  },
  removeFavourite: {
    method: 'delete',
    path: '/favourites/:entranceId',
    summary: 'Remove an entrance from the favourites',
    params: entranceParamsSchema,
  },
} as const satisfies EndpointTable;
