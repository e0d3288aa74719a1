import { passkeyCredentialSchema } from '@foyer/contract/auth';
import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';
import { z } from 'zod';
import type { PasskeyResult, Passkeys } from '../services/security';
import { logError } from '../utils/errors';

// react-native-passkey rejects with a plain object, not an Error.
const passkeyErrorSchema = z.object({ error: z.string() });

function classifyError(error: unknown): PasskeyResult {
  switch (passkeyErrorSchema.safeParse(error).data?.error) {
    case 'UserCancelled':
      return { status: 'cancelled' };
    case 'NoCredentials':
      return { status: 'noCredential' };
    case 'NotSupported':
    case 'NoCreateOption':
      return { status: 'unsupported' };
    default:
      logError(error);
      return { status: 'failed' };
  }
}

async function getCeremonyResult(ceremony: Promise<{ id: string }>): Promise<PasskeyResult> {
  try {
    const result = await ceremony;
    // WebAuthn requires these three fields, which are optional in the library's result.
    const credential = {
      rawId: result.id,
      type: 'public-key',
      clientExtensionResults: {},
      ...result,
    };
    return { status: 'success', credential: passkeyCredentialSchema.parse(credential) };
  } catch (error) {
    return classifyError(error);
  }
}

/** The options are passed through from the backend's WebAuthn library, and the OS validates them. */
export const passkeys: Passkeys = {
  createPasskey: (options) =>
    getCeremonyResult(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getAssertion: (options) =>
    getCeremonyResult(Passkey.get(options as unknown as PasskeyGetRequest)),
};
