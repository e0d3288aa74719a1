import { z } from 'zod';
import { idSchema, nameSchema } from './common';
import type { EndpointTable } from './endpoint';
import {
  entranceParamsSchema,
  entranceSchema,
  entranceTypeSchema,
  pulseSecondsSchema,
  relaySchema,
} from './entrances';
import { latitudeSchema, longitudeSchema } from './location';

const entranceFieldsSchema = z.object({
  buildingId: idSchema,
  name: nameSchema,
  type: entranceTypeSchema,
  controllerId: idSchema.nullable(),
  relay: relaySchema.nullable(),
  pulseSeconds: pulseSecondsSchema,
  cameraId: idSchema.nullable(),
  requireNearby: z.boolean(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  radiusM: z.int('Enter 20 to 500 metres').min(20).max(500),
});
export type EntranceSettings = z.output<typeof entranceFieldsSchema>;

export const DEFAULT_ENTRANCE_SETTINGS = {
  controllerId: null,
  relay: null,
  pulseSeconds: 5,
  cameraId: null,
  requireNearby: false,
  lat: null,
  lng: null,
  radiusM: 100,
} satisfies Partial<EntranceSettings>;

/** A complete entrance. The backend applies it after merging a request with the stored values. */
export const entranceSettingsSchema = entranceFieldsSchema.superRefine((settings, context) => {
  function requireField(field: keyof EntranceSettings, message: string): void {
    if (settings[field] === null) context.addIssue({ code: 'custom', path: [field], message });
  }

  if (settings.controllerId !== null) {
    requireField('relay', 'Choose the relay that opens this entrance');
  }
  if (settings.relay !== null) {
    requireField('controllerId', 'Choose the controller that has this relay');
  }
  if (settings.requireNearby || settings.lat !== null || settings.lng !== null) {
    requireField('lat', 'Enter the latitude of the entrance');
    requireField('lng', 'Enter the longitude of the entrance');
  }
});

const newEntranceSchema = entranceFieldsSchema
  .partial()
  .required({ buildingId: true, name: true, type: true });
export type NewEntrance = z.output<typeof newEntranceSchema>;

export const entranceSettingsEndpoints = {
  createEntrance: {
    method: 'post',
    path: '/entrances',
    summary: 'Create an entrance',
    status: 201,
    body: newEntranceSchema,
    response: entranceSchema,
  },
  updateEntrance: {
    method: 'patch',
    path: '/entrances/:entranceId',
    summary: 'Update an entrance',
    params: entranceParamsSchema,
    body: entranceFieldsSchema.partial(),
    response: entranceSchema,
  },
  deleteEntrance: {
    method: 'delete',
    path: '/entrances/:entranceId',
    summary: 'Delete an entrance that no group, grant, PIN or invite uses',
    params: entranceParamsSchema,
  },
} as const satisfies EndpointTable;
