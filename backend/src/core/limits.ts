import type { RateLimit } from './rateLimit';

export const DEFAULT_MAX_BODY_BYTES = 256_000;

/** Fits a base64-encoded image of `MAX_IMAGE_BYTES`. */
export const MAX_SOCKET_MESSAGE_BYTES = 3_000_000;
/** A push connection sends only its handshake. */
export const MAX_PUSH_SOCKET_MESSAGE_BYTES = 4_000;

export const MAX_CONCURRENT_EXPORTS = 4;

// Each node counts these limits in memory, so that they add no query to a request.

/** Allows each of 200 residents behind one address ten requests a second. */
export const ADDRESS_REQUEST_LIMIT: RateLimit = {
  name: 'address-requests',
  maxAttempts: 20_000,
  windowSeconds: 10,
};
export const PHONE_EVENT_LIMIT: RateLimit = {
  name: 'phone-events',
  maxAttempts: 200,
  windowSeconds: 10,
};
/** Allows a controller to upload the events that it stored while it was offline. */
export const CONTROLLER_REPORT_LIMIT: RateLimit = {
  name: 'controller-reports',
  maxAttempts: 5_000,
  windowSeconds: 10,
};
