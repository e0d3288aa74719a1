import { z } from 'zod';
import { dateTimeSchema, idSchema } from './common';
import type { EndpointTable } from './endpoint';
import { entranceParamsSchema } from './entrances';
import { locationSchema } from './location';

export const accessMethodSchema = z.enum(['app', 'pin', 'call', 'watch']);
export type AccessMethod = z.output<typeof accessMethodSchema>;

/** Every result except `granted` is returned as an error whose `code` is the result. */
export const accessResultSchema = z.enum([
  'granted',
  'denied_scope',
  'denied_location',
  'denied_offline',
  'unconfirmed',
]);
export type AccessResult = z.output<typeof accessResultSchema>;

export const unlockAttemptSchema = z.object({
  /** Idempotency key: a repeated `requestId` returns the stored result without a second pulse. */
  requestId: idSchema,
  /** The client's estimate of the backend's clock when it sent this attempt. */
  sentAt: dateTimeSchema.optional(),
  location: locationSchema.optional(),
});
export type UnlockAttempt = z.output<typeof unlockAttemptSchema>;

export const unlockResponseSchema = z.object({
  result: z.literal('granted'),
  accessEventId: idSchema,
});
export type UnlockResponse = z.output<typeof unlockResponseSchema>;

export const unlockEndpoints = {
  unlockEntrance: {
    method: 'post',
    path: '/entrances/:entranceId/unlock',
    summary: "Pulse the entrance's relay",
    params: entranceParamsSchema,
    body: unlockAttemptSchema.extend({
      entranceId: idSchema,
      method: z.enum(['app', 'watch']).default('app'),
    }),
    response: unlockResponseSchema,
  },
} as const satisfies EndpointTable;
