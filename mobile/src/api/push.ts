import { pushEndpoints } from '@foyer/contract/push';
import { callApi } from './client';

export async function issuePushToken(): Promise<string> {
  return (await callApi(pushEndpoints.issuePushToken, {})).pushToken;
}

export function savePushToken(pushToken: string): Promise<void> {
  return callApi(pushEndpoints.savePushToken, { body: { pushToken } });
}

export function sendTestRing(): Promise<void> {
  return callApi(pushEndpoints.sendTestRing, {});
}
