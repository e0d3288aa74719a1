import { getServices } from '../../services';
import type { Unsubscribe } from '../../services/device';
import { combineSubscriptions } from '../../utils/subscriptions';
import { onRingingCallsChange } from '../calls/callStore';
import { observeQuery } from '../query/queryStore';
import { onSessionStatus } from '../sessionStore';
import { handleWatchRequest } from './watchRequests';
import { getFavouritesQuery, publishWatchState } from './watchState';

/** Publishes nothing until a load succeeds, so that the watch retains its list while offline. */
function observeFavourites(): Unsubscribe {
  const query = getFavouritesQuery();
  return combineSubscriptions([
    query.store.subscribe(({ data }, previousState) => {
      if (data !== previousState.data) publishWatchState();
    }),
    observeQuery(query),
  ]);
}

/** Keeps the watch's state current, and serves its requests through this phone's session. */
export function observeWatch(): Unsubscribe {
  // Sign-out disposes every query, so each session observes a new one.
  let unsubscribeFromFavourites: Unsubscribe | undefined;

  function stopObservingFavourites(): void {
    unsubscribeFromFavourites?.();
    unsubscribeFromFavourites = undefined;
  }

  return combineSubscriptions([
    onSessionStatus('signedIn', () => (unsubscribeFromFavourites = observeFavourites())),
    onSessionStatus('signedOut', () => {
      stopObservingFavourites();
      publishWatchState();
    }),
    onRingingCallsChange(publishWatchState),
    getServices().watch.onRequest(handleWatchRequest),
    stopObservingFavourites,
  ]);
}
