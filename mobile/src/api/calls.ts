import { callEndpoints, type Call, type CallOutcome } from '@foyer/contract/calls';
import type { Page } from '@foyer/contract/common';
import { callApi } from './client';

export function listCalls(query: { outcome?: CallOutcome; cursor?: string }): Promise<Page<Call>> {
  return callApi(callEndpoints.listCalls, { query });
}

export async function listLiveCalls(): Promise<Call[]> {
  return (await callApi(callEndpoints.listLiveCalls, {})).items;
}

export function getCall(callId: string): Promise<Call> {
  return callApi(callEndpoints.getCall, { params: { callId } });
}
