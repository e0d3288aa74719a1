import type { Call } from '@foyer/contract/calls';
import { entranceSchema, type Entrance } from '@foyer/contract/entrances';
import { MAX_WATCH_FAVOURITES, type WatchCall, type WatchFavourite } from '@foyer/contract/watch';
import { z } from 'zod';
import { listFavourites } from '../../api/favourites';
import { getServices } from '../../services';
import { logError } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { getRemainingRingMs } from '../calls/callRules';
import { selectRingingCalls, useCallStore } from '../calls/callStore';
import type { Query } from '../query/Query';
import { getQuery, type QueryStore } from '../query/queryStore';
import { isSignedIn } from '../sessionStore';

const favouriteListStore: QueryStore<null, Entrance[]> = {
  name: 'favourites',
  schema: z.array(entranceSchema),
  fetchData: listFavourites,
};

export function getFavouritesQuery(): Query<Entrance[]> {
  return getQuery(favouriteListStore, null);
}

function serializeFavourite({ id, name, type, siteName }: Entrance): WatchFavourite {
  return { id, name, type, siteName };
}

function serializeCall({ id, entranceName, entranceType, ringDeadline }: Call): WatchCall {
  const expiresAt = Date.now() + getRemainingRingMs(ringDeadline, getServerTime());
  return { id, entranceName, entranceType, expiresAt };
}

export function publishWatchState(): void {
  const favourites = isSignedIn() ? (getFavouritesQuery().store.getState().data ?? []) : [];
  const ringingCalls = isSignedIn() ? selectRingingCalls(useCallStore.getState()) : [];
  const state = {
    isSignedIn: isSignedIn(),
    favourites: favourites.slice(0, MAX_WATCH_FAVOURITES).map(serializeFavourite),
    ringingCalls: ringingCalls.map(serializeCall),
  };
  getServices().watch.publishState(state).catch(logError);
}
