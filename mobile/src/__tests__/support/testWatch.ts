import { randomUUID } from 'node:crypto';
import { entranceEndpoints, type Entrance } from '@foyer/contract/entrances';
import { unlockEndpoints } from '@foyer/contract/unlock';
import { buildEntrance, buildPage } from './fixtures';
import { api } from './testServers';

/** Makes one entrance per argument the user's favourites, and grants every unlock. */
export function serveFavourites(...entranceFields: Partial<Entrance>[]) {
  const favourites = entranceFields.map((fields) => buildEntrance(fields));
  api.setResponse(entranceEndpoints.listFavourites, buildPage(favourites));
  api.setResponse(entranceEndpoints.getEntrance, ({ params }) =>
    favourites.find(({ id }) => id === params.entranceId),
  );
  api.setResponse(unlockEndpoints.unlockEntrance, {
    result: 'granted',
    accessEventId: randomUUID(),
  });
  return favourites;
}

export function buildCommand(type: string, target: { id: string }, ageMs = 0) {
  return { type, targetId: target.id, tapTime: Date.now() - ageMs };
}

export function listUnlockBodies() {
  return api.listRequests(unlockEndpoints.unlockEntrance).map(({ body }) => body);
}
