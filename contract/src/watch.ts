import { z } from 'zod';
import { idSchema } from './common';
import { entranceTypeSchema } from './entrances';

// The phone and the watch exchange these messages as JSON. Every time is in epoch milliseconds on
// the phone's clock.

/** Keeps the state below the payload limits of WatchConnectivity and the Wear OS Data Layer. */
export const MAX_WATCH_FAVOURITES = 50;

export const watchFavouriteSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: entranceTypeSchema,
  siteName: z.string(),
});
export type WatchFavourite = z.output<typeof watchFavouriteSchema>;

export const watchCallSchema = z.object({
  id: idSchema,
  entranceName: z.string(),
  entranceType: entranceTypeSchema,
  /** Removes the alert from a watch that has lost its connection to the phone. */
  expiresAt: z.int(),
});
export type WatchCall = z.output<typeof watchCallSchema>;

/** Published by the phone. Each state replaces the previous one. */
export const watchStateSchema = z.object({
  isSignedIn: z.boolean(),
  favourites: z.array(watchFavouriteSchema).max(MAX_WATCH_FAVOURITES),
  ringingCalls: z.array(watchCallSchema),
});
export type WatchState = z.output<typeof watchStateSchema>;

/** `ping` only returns `phoneTime`. `refresh` refetches the favourites and publishes the state. */
export const watchQuerySchema = z.object({ type: z.enum(['ping', 'refresh']) });

export const watchCommandSchema = z.object({
  type: z.enum(['unlockEntrance', 'unlockCall', 'declineCall']),
  /** The id of the entrance or of the call. */
  targetId: idSchema,
  /**
   * The two clocks need not agree, so the watch sends `ping` after the tap, and subtracts the time
   * elapsed since the tap from its `phoneTime`. The result is never later than the actual tap.
   */
  tapTime: z.number(),
});
export type WatchCommand = z.output<typeof watchCommandSchema>;

export const watchRequestSchema = z.discriminatedUnion('type', [
  watchQuerySchema,
  watchCommandSchema,
]);
export type WatchRequest = z.output<typeof watchRequestSchema>;

export const watchResponseSchema = z.object({
  isSuccess: z.boolean(),
  /** Shown as given. It is empty for a successful query. */
  message: z.string(),
  phoneTime: z.int(),
});
export type WatchResponse = z.output<typeof watchResponseSchema>;
