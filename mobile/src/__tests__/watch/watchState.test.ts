import { entranceEndpoints } from '@foyer/contract/entrances';
import { getRelativeTime } from '../../../../test/support/time';
import { waitUntil } from '../../../../test/support/waitUntil';
import { toggleFavourite } from '../../store/entranceStore';
import { clearSession, startSession } from '../../store/sessionStore';
import { services } from '../support/testApp';
import {
  emitRing,
  emitSystemAction,
  launchConnected,
  launchInBackground,
  waitForEndReason,
} from '../support/testCalls';
import { api, socketServer } from '../support/testServers';
import { serveFavourites } from '../support/testWatch';

async function waitForFavouriteNames(favouriteCount: number) {
  await waitUntil(() => services.watch.state?.favourites.length === favouriteCount);
  return services.watch.state.favourites.map(({ name }) => name);
}

describe('favourites', () => {
  beforeEach(async () => {
    serveFavourites({ name: 'Side gate', type: 'gate' }, { name: 'Front door' });
    await launchConnected();
    await waitForFavouriteNames(2);
  });

  it("are published in the backend's order, with no screen mounted", () => {
    expect(services.watch.state).toEqual({
      isSignedIn: true,
      favourites: [
        { id: expect.any(String), name: 'Side gate', type: 'gate', siteName: 'Riverside' },
        { id: expect.any(String), name: 'Front door', type: 'door', siteName: 'Riverside' },
      ],
      ringingCalls: [],
    });
  });

  it('gain an entrance that is pinned on the phone', async () => {
    const [, , lobby] = serveFavourites({ name: 'Side gate' }, {}, { name: 'Lobby' });
    api.setResponse(entranceEndpoints.addFavourite);

    await toggleFavourite(lobby);

    expect(await waitForFavouriteNames(3)).toEqual(['Side gate', 'Front door', 'Lobby']);
  });

  it('lose an entrance whose grant is removed', async () => {
    serveFavourites({ name: 'Front door' });

    await socketServer.emitEvent('access:changed', {});

    expect(await waitForFavouriteNames(1)).toEqual(['Front door']);
  });

  it('are refetched on a refresh request', async () => {
    serveFavourites({ name: 'Lobby' });

    await services.watch.sendRequest({ type: 'refresh' });

    expect(services.watch.state.favourites).toMatchObject([{ name: 'Lobby' }]);
  });

  it('are published again from the cache if a refresh fails', async () => {
    api.setError(entranceEndpoints.listFavourites, 503, 'unavailable', 'Try again later.');
    services.watch.state = null;

    await services.watch.sendRequest({ type: 'refresh' });

    expect(services.watch.state.favourites).toHaveLength(2);
  });

  it('are limited to the first 50', async () => {
    serveFavourites(...Array.from({ length: 51 }, (_, index) => ({ name: `Door ${index + 1}` })));

    await services.watch.sendRequest({ type: 'refresh' });

    expect(services.watch.state.favourites.at(-1).name).toBe('Door 50');
  });

  it('are cleared at sign-out, together with a ringing call', async () => {
    await emitRing();

    await clearSession();

    expect(services.watch.state).toEqual({ isSignedIn: false, favourites: [], ringingCalls: [] });
  });

  it("become the next user's after another sign-in", async () => {
    await clearSession();
    serveFavourites({ name: 'Office' });

    await startSession('second-token');

    expect(await waitForFavouriteNames(1)).toEqual(['Office']);
  });
});

it('reports the error, and publishes no empty list, if the first load fails', async () => {
  api.setError(entranceEndpoints.listFavourites, 503, 'unavailable', 'Try again later.');
  await launchConnected();

  const response = await services.watch.sendRequest({ type: 'refresh' });

  expect(response).toMatchObject({ isSuccess: false, message: 'Try again later.' });
  expect(services.watch.state).toBeNull();
});

it('does not publish a sign-out while the keychain is unreadable', async () => {
  jest.spyOn(services.tokenStorage, 'readToken').mockRejectedValue(new Error('Keychain locked'));
  await launchInBackground();

  const response = await services.watch.sendRequest({ type: 'refresh' });

  expect(response.message).toBe('Unlock your phone, then try again.');
  expect(services.watch.state).toBeNull();
});

describe('a ringing call', () => {
  beforeEach(launchConnected);

  it("is published with its entrance and the ring's deadline", async () => {
    const ringDeadline = getRelativeTime(30_000);

    const { id } = await emitRing({
      entranceName: 'North gate',
      entranceType: 'gate',
      ringDeadline,
    });

    expect(services.watch.state.ringingCalls).toEqual([
      {
        id,
        entranceName: 'North gate',
        entranceType: 'gate',
        expiresAt: expect.closeTo(Date.parse(ringDeadline), -4),
      },
    ]);
  });

  it('is removed when the call ends', async () => {
    const call = await emitRing();

    await socketServer.emitEvent('call:ended', { callId: call.id, outcome: 'missed' });
    await waitForEndReason(call);

    expect(services.watch.state.ringingCalls).toEqual([]);
  });

  it('is removed when the phone answers it', async () => {
    await emitSystemAction('answer', await emitRing());

    expect(services.watch.state.ringingCalls).toEqual([]);
  });
});
