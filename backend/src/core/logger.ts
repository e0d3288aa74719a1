import { pino, type DestinationStream, type Logger } from 'pino';

const SECRET_KEYS = [
  'authorization',
  'token',
  'pushToken',
  'secret',
  'credential',
  'code',
  'claimCode',
  'email',
];

// pino's default serializer copies every property, and database errors carry their bound values.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level = 'info', destination?: DestinationStream): Logger {
  const redact = SECRET_KEYS.flatMap((key) => [key, `*.${key}`]);
  return pino({ level, redact, serializers: { err: serializeError } }, destination);
}
