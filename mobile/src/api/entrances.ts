import { entranceEndpoints, type Entrance } from '@foyer/contract/entrances';
import { unlockEndpoints, type UnlockAttempt, type UnlockResponse } from '@foyer/contract/unlock';
import { callApi, fetchAllPages } from './client';

export function listEntrances(): Promise<Entrance[]> {
  return fetchAllPages((query) => callApi(entranceEndpoints.listEntrances, { query }));
}

export function getEntrance(entranceId: string): Promise<Entrance> {
  return callApi(entranceEndpoints.getEntrance, { params: { entranceId } });
}

export function addFavourite(entranceId: string): Promise<void> {
  return callApi(entranceEndpoints.addFavourite, { params: { entranceId } });
}

export function removeFavourite(entranceId: string): Promise<void> {
  return callApi(entranceEndpoints.removeFavourite, { params: { entranceId } });
}

export function postUnlock(
  entranceId: string,
  attempt: UnlockAttempt,
  method: 'app' | 'watch',
): Promise<UnlockResponse> {
  return callApi(unlockEndpoints.unlockEntrance, {
    params: { entranceId },
    body: { ...attempt, entranceId, method },
  });
}
