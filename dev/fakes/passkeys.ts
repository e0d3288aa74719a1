import { passkeyCredentialSchema, type PasskeyOptions } from '@foyer/contract/auth';
import type { PasskeyResult, Passkeys } from '../../mobile/src/services/security';

/** Passkeys that the dev server's software authenticator signs. They pass the real WebAuthn check. */
export function createDevPasskeys(devServerUrl: string): Passkeys {
  async function requestCredential(
    operation: 'create' | 'get',
    options: PasskeyOptions,
  ): Promise<PasskeyResult> {
    const response = await fetch(`${devServerUrl}/dev-api/passkeys/${operation}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(options),
    });
    if (!response.ok) return { status: 'failed' };
    return { status: 'success', credential: passkeyCredentialSchema.parse(await response.json()) };
  }

  return {
    createPasskey: (options) => requestCredential('create', options),
    getAssertion: (options) => requestCredential('get', options),
  };
}
