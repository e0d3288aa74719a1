import { entranceEndpoints, type Entrance } from '@foyer/contract/entrances';
import { callApi } from './client';

export async function listFavourites(): Promise<Entrance[]> {
  const { items } = await callApi(entranceEndpoints.listFavourites, {});
  return items;
}
