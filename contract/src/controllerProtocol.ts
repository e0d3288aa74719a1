import { z } from 'zod';
import { dateTimeSchema, idSchema, nameSchema, type SocketRequest } from './common';
import { relayInfoSchema } from './devices';
import { pulseSecondsSchema, relaySchema } from './entrances';
import { iceCandidateListSchema, iceServerSchema, sdpSchema } from './media';
import { accessResultSchema } from './unlock';

export const CONTROLLER_NAMESPACE = '/controllers';
export const MAX_IMAGE_BYTES = 2_000_000;

export const controllerAuthSchema = z.object({ serial: nameSchema, secret: z.string().max(200) });

/** An identifier from the controller's configuration. */
export const deviceKeySchema = z.string().regex(/^[\w-]{1,64}$/);

const detailSchema = z
  .string()
  .max(500)
  .refine((text) => !text.includes('\0'), 'must not contain NUL');
const imageSchema = z.object({ jpegBase64: z.string().max(Math.ceil(MAX_IMAGE_BYTES / 3) * 4) });

/** `sessionId` is the controller's own id for a call, and is stored as `Call.sessionId`. */
const callSessionSchema = z.object({ sessionId: idSchema });
const mediaSessionIdSchema = z.object({ mediaSessionId: idSchema });

/** `unknown` means that the relay may have pulsed: a device timeout, or a restart mid-command. */
export const relayResultSchema = z.object({
  status: z.enum(['pulsed', 'failed', 'expired', 'unknown']),
});
export type RelayResult = z.output<typeof relayResultSchema>;

export const deviceEventKindSchema = z.enum(['event', 'alarm', 'io']);
export type DeviceEventKind = z.output<typeof deviceEventKindSchema>;

/** The codes that Foyer emits, with their kinds. Other firmware may send further codes. */
export const DEVICE_EVENT_KINDS = {
  controller_started: 'event',
  panel_registered: 'event',
  panel_unregistered: 'event',
  camera_online: 'event',
  camera_offline: 'event',
  relay_failed: 'event',
  door_forced: 'alarm',
  door_forced_cleared: 'alarm',
  door_held_open: 'alarm',
  door_held_open_cleared: 'alarm',
  tamper: 'alarm',
  tamper_cleared: 'alarm',
  keypad_locked: 'alarm',
  relay_pulsed: 'io',
  door_opened: 'io',
  door_closed: 'io',
  input_on: 'io',
  input_off: 'io',
} as const satisfies Record<string, DeviceEventKind>;
export type DeviceEventCode = keyof typeof DEVICE_EVENT_KINDS;

export const testItemSchema = z.object({
  name: nameSchema,
  status: z.enum(['passed', 'warning', 'failed', 'skipped']),
  detail: detailSchema,
});
export type TestItem = z.output<typeof testItemSchema>;

/** Acknowledged events from a controller. `relay` identifies the entrance that an event concerns. */
export const controllerReports = {
  /** Sent on connect, every `HEARTBEAT_INTERVAL_MS`, and whenever one of its fields changes. */
  'controller:heartbeat': {
    payload: z.object({
      firmware: nameSchema,
      hasActiveAlarm: z.boolean(),
      relays: z.array(relayInfoSchema).max(8),
      cameras: z
        .array(z.object({ key: deviceKeySchema, name: nameSchema, isOnline: z.boolean() }))
        .max(64),
    }),
    response: z.object({ serverTime: dateTimeSchema }),
  },
  'call:start': {
    payload: callSessionSchema.extend({
      relay: relaySchema,
      dialCode: nameSchema.nullable(),
      sentAt: dateTimeSchema,
    }),
    response: z.discriminatedUnion('status', [
      z.object({ status: z.literal('ringing'), ringDeadline: dateTimeSchema }),
      // The response to a resend, if `call:answered` was lost during a reconnect.
      z.object({ status: z.literal('answered'), viewerId: idSchema, callDeadline: dateTimeSchema }),
      z.object({ status: z.literal('unavailable') }),
      z.object({ status: z.literal('ended') }),
    ]),
  },
  'call:snapshot': { payload: callSessionSchema.extend(imageSchema.shape), response: z.null() },
  'call:end': { payload: callSessionSchema, response: z.null() },
  'keypad:code': {
    payload: z.object({
      id: idSchema,
      relay: relaySchema,
      code: z.string().regex(/^\d{1,32}$/),
      sentAt: dateTimeSchema,
    }),
    response: z.object({ result: z.enum([...accessResultSchema.options, 'locked']) }),
  },
  /** Repeats a recent result after a reconnect, because its acknowledgement may have been lost. */
  'relay:result': {
    payload: relayResultSchema.extend({ commandId: idSchema }),
    response: z.null(),
  },
  'device:event': {
    payload: z.object({
      id: idSchema,
      kind: deviceEventKindSchema,
      code: deviceKeySchema,
      detail: detailSchema,
      relay: relaySchema.nullable(),
      at: dateTimeSchema,
    }),
    response: z.null(),
  },
  'media:closed': { payload: mediaSessionIdSchema, response: z.null() },
} satisfies Record<string, SocketRequest>;
export type ReportName = keyof typeof controllerReports;
export type ReportPayload<Name extends ReportName> = z.output<
  (typeof controllerReports)[Name]['payload']
>;
export type ReportResponse<Name extends ReportName> = z.output<
  (typeof controllerReports)[Name]['response']
>;

/** Acknowledged events from the backend. `viewerId` identifies one signed-in phone. */
export const controllerCommands = {
  'relay:pulse': {
    payload: z.object({
      commandId: idSchema,
      relay: relaySchema,
      pulseSeconds: pulseSecondsSchema,
      expiresAt: dateTimeSchema,
    }),
    response: relayResultSchema,
  },
  'call:answered': {
    payload: callSessionSchema.extend({ viewerId: idSchema, callDeadline: dateTimeSchema }),
    response: z.null(),
  },
  'call:door-open': { payload: callSessionSchema, response: z.null() },
  /** The controller finishes any announcement before it hangs up. */
  'call:ended': { payload: callSessionSchema, response: z.null() },
  'media:open': {
    payload: mediaSessionIdSchema.extend({
      viewerId: idSchema,
      source: z.discriminatedUnion('type', [
        callSessionSchema.extend({ type: z.literal('call') }),
        z.object({ type: z.literal('camera'), cameraKey: deviceKeySchema }),
      ]),
      sdp: sdpSchema,
      iceServers: z.array(iceServerSchema),
    }),
    response: z.object({ sdp: sdpSchema }),
  },
  'media:candidates': {
    payload: mediaSessionIdSchema.extend({ candidates: iceCandidateListSchema }),
    response: z.null(),
  },
  'media:close': { payload: mediaSessionIdSchema, response: z.null() },
  'camera:snapshot': { payload: z.object({ cameraKey: deviceKeySchema }), response: imageSchema },
  /** Checks the link, clock, panels, cameras and relays. It never pulses a relay. */
  'test:run': {
    payload: z.object({}),
    response: z.object({ items: z.array(testItemSchema).max(200) }),
  },
} satisfies Record<string, SocketRequest>;
export type CommandName = keyof typeof controllerCommands;
export type CommandPayload<Name extends CommandName> = z.output<
  (typeof controllerCommands)[Name]['payload']
>;
export type CommandResponse<Name extends CommandName> = z.output<
  (typeof controllerCommands)[Name]['response']
>;
