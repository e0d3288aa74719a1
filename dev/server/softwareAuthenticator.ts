import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { AuthenticatorEmulator, WebAuthnEmulator } from 'nid-webauthn-emulator';
import { Passkey } from '../../backend/src/models/credentials';
import { DEV_SETTINGS } from './settings';

const origin = DEV_SETTINGS.PUBLIC_URL;

// A stateless authenticator wraps each private key in its credential id, so it survives a restart.
const emulator = new WebAuthnEmulator(
  new AuthenticatorEmulator({ stateless: true, algorithmIdentifiers: ['ES256'] }),
);

export function createCredential(options: object): RegistrationResponseJSON {
  return emulator.createJSON(
    origin,
    options as Parameters<WebAuthnEmulator['createJSON']>[1],
  ) as RegistrationResponseJSON;
}

export function createAssertion(options: object): object {
  return emulator.getJSON(origin, options as Parameters<WebAuthnEmulator['getJSON']>[1]);
}

/** Gives the user a passkey that this authenticator can sign with. */
export async function createTestPasskey(user: { id: string; email: string }): Promise<void> {
  const options = await generateRegistrationOptions({
    rpName: 'Foyer',
    rpID: new URL(origin).hostname,
    userName: user.email,
  });
  const { registrationInfo } = await verifyRegistrationResponse({
    response: createCredential(options),
    expectedChallenge: options.challenge,
    expectedOrigin: origin,
  });
  if (!registrationInfo) throw new Error(`The test passkey for ${user.email} failed verification`);
  const { id, publicKey } = registrationInfo.credential;
  await Passkey.create({
    userId: user.id,
    credentialId: id,
    publicKey: Buffer.from(publicKey),
    signCount: '0',
    phoneName: 'Test phone',
  });
}
