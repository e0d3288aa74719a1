import { z } from 'zod';
import { callOutcomeSchema, callParamsSchema, callSchema } from './calls';
import { dateTimeSchema, idSchema, type SocketRequest } from './common';
import { controllerStatusSchema } from './devices';
import { unlockAttemptSchema, unlockResponseSchema } from './unlock';

/** Message of the `connect_error` that rejects a handshake's credentials. */
export const UNAUTHENTICATED_ERROR = 'unauthenticated';

/** Events that the backend sends to phones on the default namespace. */
export const serverEvents = {
  'call:ring': callSchema,
  'call:snapshot': callParamsSchema.extend({ snapshotUrl: z.string(), thumbnailUrl: z.string() }),
  'call:answered-elsewhere': callParamsSchema,
  'call:door-open': callParamsSchema,
  /** Also sent, with `declined`, to a user who declines while the call rings for others. */
  'call:ended': callParamsSchema.extend({ outcome: callOutcomeSchema }),
  /** A call that the user monitors has changed. It does not ring the phone. */
  'call:updated': callParamsSchema,
  'device:status': z.object({
    controllerId: idSchema,
    status: controllerStatusSchema,
    lastSeen: dateTimeSchema.nullable(),
  }),
  'device:event': z.object({ controllerId: idSchema }),
  /** The user's role, grants or visible records have changed, so cached data is stale. */
  'access:changed': z.object({}),
};
export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.output<
  (typeof serverEvents)[Name]
>;

/** Acknowledged events that phones send. The handshake `auth` is `{token}`. */
export const phoneRequests = {
  /** Fails with the code `answered_elsewhere` or `call_ended`. */
  'call:answer': { payload: callParamsSchema, response: callSchema },
  'call:decline': { payload: callParamsSchema, response: z.null() },
  'call:hang-up': { payload: callParamsSchema, response: z.null() },
  /** Fails like `call:answer`, or with an `AccessResult` as the code. */
  'call:unlock': {
    payload: unlockAttemptSchema.extend({
      callId: idSchema,
      method: z.enum(['call', 'watch']).default('call'),
    }),
    response: unlockResponseSchema,
  },
} satisfies Record<string, SocketRequest>;
export type PhoneRequestName = keyof typeof phoneRequests;
export type PhoneRequestPayload<Name extends PhoneRequestName> = z.output<
  (typeof phoneRequests)[Name]['payload']
>;
export type PhoneRequestResponse<Name extends PhoneRequestName> = z.output<
  (typeof phoneRequests)[Name]['response']
>;
