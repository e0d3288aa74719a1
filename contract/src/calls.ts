import { z } from 'zod';
import {
  createPageSchema,
  dateTimeSchema,
  idSchema,
  imageQuerySchema,
  pageQuerySchema,
} from './common';
import type { EndpointTable } from './endpoint';
import { entranceTypeSchema } from './entrances';

export const callOutcomeSchema = z.enum(['ringing', 'answered', 'missed', 'unlocked', 'declined']);
export type CallOutcome = z.output<typeof callOutcomeSchema>;

/** A call as the requesting phone sees it. It is live while `endedAt` is null. */
export const callSchema = z.object({
  id: idSchema,
  /** Null once the entrance is deleted. */
  entranceId: idSchema.nullable(),
  entranceName: z.string(),
  entranceType: entranceTypeSchema,
  requireNearby: z.boolean(),
  radiusM: z.int(),
  siteName: z.string(),
  timezone: z.string(),
  unitName: z.string().nullable(),
  startedAt: dateTimeSchema,
  ringDeadline: dateTimeSchema,
  answeredAt: dateTimeSchema.nullable(),
  endedAt: dateTimeSchema.nullable(),
  answeredBy: idSchema.nullable(),
  answeredByName: z.string().nullable(),
  isAnsweredOnThisPhone: z.boolean(),
  isDeclinedByUser: z.boolean(),
  outcome: callOutcomeSchema,
  /** Image URLs are paths on the API's origin, and require the bearer token. */
  snapshotUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** The controller's id for the call. */
  sessionId: z.string(),
});
export type Call = z.output<typeof callSchema>;

export const callParamsSchema = z.object({ callId: idSchema });

export const callEndpoints = {
  listCalls: {
    method: 'get',
    path: '/calls',
    summary: 'List calls, ringing calls first, then newest first',
    query: pageQuerySchema.extend({ outcome: callOutcomeSchema.optional() }),
    response: createPageSchema(callSchema),
  },
  listLiveCalls: {
    method: 'get',
    path: '/calls/live',
    summary: 'List the calls that ring for the user or that this phone has answered',
    response: createPageSchema(callSchema),
  },
  getCall: {
    method: 'get',
    path: '/calls/:callId',
    summary: 'Get a call',
    params: callParamsSchema,
    response: callSchema,
  },
  getCallSnapshot: {
    method: 'get',
    path: '/calls/:callId/snapshot',
    summary: "Get a call's snapshot or its thumbnail",
    params: callParamsSchema,
    query: imageQuerySchema,
    contentType: 'image/jpeg',
  },
} as const satisfies EndpointTable;
