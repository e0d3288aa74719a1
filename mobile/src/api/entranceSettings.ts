import type { Entrance } from '@foyer/contract/entrances';
import { entranceSettingsEndpoints, type EntranceSettings } from '@foyer/contract/entranceSettings';
import { callApi } from './client';

export function createEntrance(settings: EntranceSettings): Promise<Entrance> {
  return callApi(entranceSettingsEndpoints.createEntrance, { body: settings });
}

export function updateEntrance(
  entranceId: string,
  changes: Partial<EntranceSettings>,
): Promise<Entrance> {
  return callApi(entranceSettingsEndpoints.updateEntrance, {
    params: { entranceId },
    body: changes,
  });
}

export function deleteEntrance(entranceId: string): Promise<void> {
  return callApi(entranceSettingsEndpoints.deleteEntrance, { params: { entranceId } });
}
