const MAX_DETAIL_LENGTH = 500;

/** The backend may show these messages to the app's users. */
const COMMAND_ERROR_MESSAGES = {
  invalid_payload: 'The controller did not understand the request',
  invalid_offer: 'The controller could not set up the connection',
  unsupported_codec: 'This phone cannot play the format that the device sends',
  call_ended: 'The call has ended',
  answered_elsewhere: 'Answered elsewhere',
  viewer_limit: 'Too many people are watching. Try again shortly.',
  media_session_closed: 'The stream has ended',
  camera_not_found: 'The controller no longer has this camera',
  camera_offline: 'Camera offline',
  image_too_large: "The camera's picture is too large",
  internal_error: 'Something went wrong on the controller',
} as const;

/** A failure that is sent to the backend in a command's acknowledgement. */
export class CommandError extends Error {
  constructor(
    readonly code: keyof typeof COMMAND_ERROR_MESSAGES,
    cause?: unknown,
  ) {
    super(COMMAND_ERROR_MESSAGES[code], { cause });
  }
}

/** Makes `text` a valid `detail`, without the userinfo and query of any URL in it. */
export function sanitizeDetail(text: string): string {
  return text
    .replace(/:\/\/\S*@/g, '://')
    .replace(/(:\/\/[^\s?]*)\?\S*/g, '$1')
    .replaceAll('\0', '')
    .slice(0, MAX_DETAIL_LENGTH);
}

/** Returns a message that is safe to log and to send, since a driver's error may quote a URL. */
export function describeError(error: unknown): string {
  return sanitizeDetail(error instanceof Error ? error.message : String(error));
}
