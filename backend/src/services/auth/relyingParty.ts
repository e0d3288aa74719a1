import type { Config } from '../../config';
import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** iOS reports `PUBLIC_URL` as the origin; Android reports the hash of the signing certificate. */
export function listExpectedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [config.PUBLIC_URL, ...androidOrigins];
}

export class PasskeyRejectedError extends HttpError {
  constructor() {
    super(
      401,
      'passkey_rejected',
      'That passkey was not accepted. Try again, or set up this phone with an emailed code.',
    );
  }
}

/** The WebAuthn library throws a plain Error for every malformed or mismatched credential. */
export function rejectPasskey(context: AppContext, error: unknown): never {
  context.logger.info({ err: error }, 'Passkey verification failed');
  throw new PasskeyRejectedError();
}
