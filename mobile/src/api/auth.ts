import { authEndpoints, type PasskeyCredential, type PasskeyOptions } from '@foyer/contract/auth';
import { callApi } from './client';

interface CredentialBody {
  email: string;
  credential: PasskeyCredential;
  phoneName: string;
}

export function sendEnrolmentCode(email: string): Promise<void> {
  return callApi(authEndpoints.sendEnrolmentCode, { body: { email } });
}

export function getEnrolmentOptions(email: string, code: string): Promise<PasskeyOptions> {
  return callApi(authEndpoints.getEnrolmentOptions, { body: { email, code } });
}

export function verifyEnrolment(body: CredentialBody): Promise<{ token: string }> {
  return callApi(authEndpoints.verifyEnrolment, { body });
}

export function getPasskeyOptions(email: string): Promise<PasskeyOptions> {
  return callApi(authEndpoints.getPasskeyOptions, { body: { email } });
}

export function verifyPasskey(body: CredentialBody): Promise<{ token: string }> {
  return callApi(authEndpoints.verifyPasskey, { body });
}

export function revokeCurrentSession(): Promise<void> {
  return callApi(authEndpoints.signOut, {});
}
