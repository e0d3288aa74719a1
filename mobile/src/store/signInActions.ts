import type { PasskeyCredential } from '@foyer/contract/auth';
import { ApiError } from '../api/ApiError';
import {
  getEnrolmentOptions,
  getPasskeyOptions,
  verifyEnrolment,
  verifyPasskey,
} from '../api/auth';
import { getServices } from '../services';
import type { PasskeyResult } from '../services/security';
import { startSession } from './sessionStore';

const PASSKEY_ERROR_MESSAGES = {
  cancelled: 'The passkey prompt was cancelled.',
  noCredential: 'This phone has no passkey for that account. Set one up with an emailed code.',
  unsupported: 'This phone cannot use passkeys. Set a screen lock and update its software.',
  failed: 'The passkey could not be used. Please try again.',
};

function requireCredential(result: PasskeyResult): PasskeyCredential {
  if (result.status === 'success') return result.credential;
  throw new ApiError('passkey_unavailable', PASSKEY_ERROR_MESSAGES[result.status]);
}

export async function signInWithPasskey(email: string): Promise<void> {
  const { passkeys, config } = getServices();
  const credential = requireCredential(await passkeys.getAssertion(await getPasskeyOptions(email)));
  const { token } = await verifyPasskey({ email, credential, phoneName: config.phoneName });
  await startSession(token);
}

export async function enrolPasskey(email: string, code: string): Promise<void> {
  const { passkeys, config } = getServices();
  const credential = requireCredential(
    await passkeys.createPasskey(await getEnrolmentOptions(email, code)),
  );
  const { token } = await verifyEnrolment({ email, credential, phoneName: config.phoneName });
  await startSession(token);
}
