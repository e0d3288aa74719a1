import { accountEndpoints, type Account, type CredentialSummary } from '@foyer/contract/account';
import { callApi } from './client';

export function getAccount(): Promise<Account> {
  return callApi(accountEndpoints.getAccount, {});
}

export function deleteAccount(): Promise<void> {
  return callApi(accountEndpoints.deleteAccount, {});
}

export async function listSessions(): Promise<CredentialSummary[]> {
  return (await callApi(accountEndpoints.listSessions, {})).items;
}

export function deleteSession(sessionId: string): Promise<void> {
  return callApi(accountEndpoints.deleteSession, { params: { sessionId } });
}

export async function listPasskeys(): Promise<CredentialSummary[]> {
  return (await callApi(accountEndpoints.listPasskeys, {})).items;
}

export function deletePasskey(passkeyId: string): Promise<void> {
  return callApi(accountEndpoints.deletePasskey, { params: { passkeyId } });
}

export function revokeOtherPhones(): Promise<void> {
  return callApi(accountEndpoints.revokeOtherPhones, {});
}
