import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@foyer/contract/auth';
import { fillField, pressButton } from './testApp';
import { api } from './testServers';

export function buildCredential(phoneName: string, isCurrent = false) {
  return {
    id: randomUUID(),
    phoneName,
    isCurrent,
    createdAt: '2026-01-01T12:00:00Z',
    lastUsedAt: '2026-02-01T12:00:00Z',
  };
}

export function setSignInResponses() {
  api.setResponse(authEndpoints.sendEnrolmentCode);
  api.setResponse(authEndpoints.getEnrolmentOptions, { challenge: 'challenge' });
  api.setResponse(authEndpoints.verifyEnrolment, { token: 'new-token' });
  api.setResponse(authEndpoints.getPasskeyOptions, { challenge: 'challenge' });
  api.setResponse(authEndpoints.verifyPasskey, { token: 'new-token' });
}

export async function signIn() {
  await fillField('Email', 'Sam@Example.com');
  await pressButton('Sign in with passkey');
}

export async function requestCode() {
  await fillField('Email', 'Sam@Example.com');
  await pressButton('Email me a code');
}

export async function enterCode(code: string) {
  await fillField('Code', code);
  await pressButton('Create passkey');
}
