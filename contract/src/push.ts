import { z } from 'zod';
import { dateTimeSchema, idSchema } from './common';
import type { EndpointTable } from './endpoint';

/** Socket.IO path of the Android push connection. Its handshake `auth` is `{pushToken}`. */
export const PUSH_SOCKET_PATH = '/push';
export const PUSH_SOCKET_EVENT = 'push:message';
export const PUSH_PING_INTERVAL_MS = 180_000;

const ringFields = { callId: idSchema, entranceName: z.string(), ringDeadline: dateTimeSchema };

export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('call:ring'), ...ringFields }),
  // Sent by the notification check. No Call has this callId.
  z.object({ type: z.literal('test:ring'), ...ringFields }),
  // Android only: iOS requires a new CallKit call for every VoIP push.
  z.object({ type: z.literal('call:ring-stopped'), callId: idSchema }),
]);
export type PushMessage = z.output<typeof pushMessageSchema>;

export const pushPlatformSchema = z.enum(['android', 'ios']);
export type PushPlatform = z.output<typeof pushPlatformSchema>;

const pushTokenSchema = z.string().regex(/^[\w-]{16,400}$/);

export const pushEndpoints = {
  issuePushToken: {
    method: 'post',
    path: '/me/push-token',
    summary: "Issue and store the token of this phone's Android push connection",
    status: 201,
    response: z.object({ pushToken: pushTokenSchema }),
  },
  savePushToken: {
    method: 'put',
    path: '/me/push-token',
    summary: "Store this phone's PushKit token",
    body: z.object({ pushToken: pushTokenSchema }),
  },
  sendTestRing: {
    method: 'post',
    path: '/me/test-ring',
    summary: 'Send a test ring to this phone',
  },
} as const satisfies EndpointTable;
