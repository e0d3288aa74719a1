import { z } from 'zod';
import { isWindowOrdered, WINDOW_ORDER_ISSUE } from './accessWindow';
import {
  createPageSchema,
  dateTimeSchema,
  idListSchema,
  idSchema,
  orgPageQuerySchema,
  orgQuerySchema,
  removeCodeSeparators,
  textLineSchema,
} from './common';
import type { EndpointTable } from './endpoint';
import { peopleSearchQuerySchema } from './people';
import { pinStatusSchema } from './pinStatus';
import { scheduleSchema } from './schedules';

export const MAX_PIN_DIGITS = 8;
const MAX_PIN_USES = 10_000;
export const MAX_VISITOR_PIN_DAYS = 30;
/** Counts a resident's active and scheduled visitor PINs in one organisation. */
export const MAX_VISITOR_PINS_PER_RESIDENT = 10;

const HOUR_MS = 3_600_000;
// The extra hour allows 30 calendar days that include a clock change.
const MAX_VISITOR_WINDOW_MS = (MAX_VISITOR_PIN_DAYS * 24 + 1) * HOUR_MS;

const pinCodeSchema = z
  .string('Enter 4 to 8 digits')
  .overwrite(removeCodeSeparators)
  .regex(/^\d{4,8}$/);

export const entranceSelectionSchema = idListSchema.min(1, 'Choose at least one entrance');

/** `validFrom` and `validTo` are narrowed to the move dates of the PIN's user. */
export const pinSchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  /** Null unless the user issued the PIN for a visitor. */
  label: z.string().nullable(),
  siteId: idSchema,
  siteName: z.string(),
  timezone: z.string(),
  entranceIds: z.array(idSchema),
  entranceNames: z.array(z.string()),
  validFrom: z.iso.datetime(),
  validTo: z.iso.datetime().nullable(),
  usesLeft: z.int().nullable(),
  schedule: scheduleSchema.nullable(),
  revoked: z.boolean(),
  status: pinStatusSchema,
  lastUsedAt: dateTimeSchema.nullable(),
});
export type Pin = z.output<typeof pinSchema>;

/** The only response that contains a PIN's code. */
export const createdPinSchema = pinSchema.extend({ code: pinCodeSchema });
export type CreatedPin = z.output<typeof createdPinSchema>;

const pinAccessShape = {
  entranceIds: entranceSelectionSchema,
  /** Null starts the PIN at once. */
  validFrom: dateTimeSchema.nullable().default(null),
};

export const newPinSchema = z
  .object({
    ...pinAccessShape,
    code: pinCodeSchema,
    userId: z.uuid('Choose a person'),
    validTo: dateTimeSchema.nullable().default(null),
    usesLeft: z
      .int(`Enter a number from 1 to ${MAX_PIN_USES}`)
      .min(1)
      .max(MAX_PIN_USES)
      .nullable()
      .default(null),
    schedule: scheduleSchema.nullable().default(null),
  })
  .refine(isWindowOrdered, WINDOW_ORDER_ISSUE);
export type NewPin = z.output<typeof newPinSchema>;

export const newVisitorPinSchema = z
  .object({
    ...pinAccessShape,
    /** A delivery PIN has one use. */
    kind: z.enum(['delivery', 'visitor']),
    label: textLineSchema.min(1, 'Say who this PIN is for'),
    validTo: dateTimeSchema,
  })
  .refine(isWindowOrdered, WINDOW_ORDER_ISSUE)
  .refine(
    ({ validFrom, validTo }) =>
      Date.parse(validTo) - (validFrom ? Date.parse(validFrom) : Date.now()) <=
      MAX_VISITOR_WINDOW_MS,
    { path: ['validTo'], error: `A visitor PIN can last at most ${MAX_VISITOR_PIN_DAYS} days` },
  );
export type NewVisitorPin = z.output<typeof newVisitorPinSchema>;

const pinParamsSchema = z.object({ pinId: idSchema });

export const pinEndpoints = {
  listPins: {
    method: 'get',
    path: '/pins',
    summary: "List the PINs in scope, newest first, or search them by their user's name or email",
    query: peopleSearchQuerySchema,
    response: createPageSchema(pinSchema),
  },
  suggestPinCode: {
    method: 'post',
    path: '/pins/suggestions',
    summary: 'Generate eight random digits',
    body: orgQuerySchema,
    response: z.object({ code: pinCodeSchema }),
  },
  createPin: {
    method: 'post',
    path: '/pins',
    summary: 'Create a PIN for entrances at one site',
    status: 201,
    body: newPinSchema,
    response: createdPinSchema,
  },
  revokePin: {
    method: 'post',
    path: '/pins/:pinId/revoke',
    summary: 'Revoke a PIN',
    params: pinParamsSchema,
    response: pinSchema,
  },
  listVisitorPins: {
    method: 'get',
    path: '/visitor-pins',
    summary: "List a resident's own visitor PINs, newest first",
    query: orgPageQuerySchema,
    response: createPageSchema(pinSchema),
  },
  createVisitorPin: {
    method: 'post',
    path: '/visitor-pins',
    summary: 'Generate a PIN for a delivery or a visitor',
    status: 201,
    body: newVisitorPinSchema,
    response: createdPinSchema,
  },
  revokeVisitorPin: {
    method: 'post',
    path: '/visitor-pins/:pinId/revoke',
    summary: "Revoke one of a resident's own visitor PINs",
    params: pinParamsSchema,
    response: pinSchema,
  },
} as const satisfies EndpointTable;
