import type { Page } from '@foyer/contract/common';
import {
  pinEndpoints,
  type CreatedPin,
  type NewPin,
  type NewVisitorPin,
  type Pin,
} from '@foyer/contract/pins';
import { callApi } from './client';
import type { PeopleFilter } from './people';

export function listPins(filter: PeopleFilter, cursor?: string): Promise<Page<Pin>> {
  return callApi(pinEndpoints.listPins, { query: { ...filter, cursor } });
}

export function suggestPinCode(orgId: string): Promise<{ code: string }> {
  return callApi(pinEndpoints.suggestPinCode, { body: { orgId } });
}

export function createPin(body: NewPin): Promise<CreatedPin> {
  return callApi(pinEndpoints.createPin, { body });
}

export function revokePin(pinId: string): Promise<Pin> {
  return callApi(pinEndpoints.revokePin, { params: { pinId } });
}

export function listVisitorPins(orgId: string, cursor?: string): Promise<Page<Pin>> {
  return callApi(pinEndpoints.listVisitorPins, { query: { orgId, cursor } });
}

export function createVisitorPin(body: NewVisitorPin): Promise<CreatedPin> {
  return callApi(pinEndpoints.createVisitorPin, { body });
}

export function revokeVisitorPin(pinId: string): Promise<Pin> {
  return callApi(pinEndpoints.revokeVisitorPin, { params: { pinId } });
}
