export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the instant `offsetMs` from now, in ISO 8601. */
export function getRelativeTime(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}
