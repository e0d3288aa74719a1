import { entranceSchema, type Entrance } from '@foyer/contract/entrances';
import { z } from 'zod';
import { addFavourite, getEntrance, listEntrances, removeFavourite } from '../api/entrances';
import { runMutation } from './mutations';
import type { QueryStore } from './query/queryStore';

/** Every entrance of the user, in all organisations, favourites first. */
export const entranceListStore: QueryStore<null, Entrance[]> = {
  name: 'entrances',
  schema: z.array(entranceSchema),
  fetchData: listEntrances,
};

export const entranceStore: QueryStore<string, Entrance> = {
  name: 'entrance',
  schema: entranceSchema,
  fetchData: getEntrance,
};

export function toggleFavourite({ id, favouritePosition }: Entrance): Promise<boolean> {
  return favouritePosition === null
    ? runMutation(() => addFavourite(id), 'Added to favourites')
    : runMutation(() => removeFavourite(id), 'Removed from favourites');
}
