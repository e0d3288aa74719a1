/** Durations that the backend, the app and the connector must agree on. */

export const REQUEST_TIMEOUT_MS = 15_000;

/** The backend rejects an unlock, a keypad code or a panel call whose `sentAt` is older. */
export const MAX_REQUEST_AGE_MS = 10_000;
export const RELAY_COMMAND_TTL_MS = 5_000;

export const RING_TIMEOUT_MS = 45_000;
export const MAX_CALL_DURATION_MS = 600_000;
export const VIDEO_TIMEOUT_MS = 10_000;

/** A call ends after this long without the answerer's media or without its controller. */
export const CALL_DISCONNECT_TIMEOUT_MS = 15_000;

export const HEARTBEAT_INTERVAL_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 25_000;
