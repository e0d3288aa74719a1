import { entranceEndpoints } from '@foyer/contract/entrances';
import { unlockEndpoints } from '@foyer/contract/unlock';
import { ValidationError } from '../../core/errors';
import {
  getEntrance,
  listEntrances,
  listFavouriteEntrances,
} from '../../services/access/entrances';
import { addFavourite, removeFavourite } from '../../services/access/favourites';
import { unlockEntrance } from '../../services/access/unlock';
import { defineRoute, type Route } from '../route';

export const entranceRoutes: Route[] = [
  defineRoute(entranceEndpoints.listEntrances, ({ context, auth, query }) =>
    listEntrances(context, auth, query),
  ),
  defineRoute(entranceEndpoints.getEntrance, ({ context, auth, params }) =>
    getEntrance(context, auth, params.entranceId),
  ),
  defineRoute(entranceEndpoints.listFavourites, ({ context, auth }) =>
    listFavouriteEntrances(context, auth),
  ),
  defineRoute(entranceEndpoints.addFavourite, ({ context, auth, params }) =>
    addFavourite(context, auth, params.entranceId),
  ),
  defineRoute(entranceEndpoints.removeFavourite, ({ auth, params }) =>
    removeFavourite(auth, params.entranceId),
  ),
  defineRoute(unlockEndpoints.unlockEntrance, ({ context, auth, params, body }) => {
    if (body.entranceId !== params.entranceId) {
      throw new ValidationError({
        field: 'entranceId',
        message: 'entranceId must equal the id in the path',
      });
    }
    return unlockEntrance(context, { ...body, userId: auth.userId });
  }),
];
