import { entranceEndpoints } from '@foyer/contract/entrances';
import { unlockEndpoints } from '@foyer/contract/unlock';
import { HOUR_MS } from '../../../../test/support/time';
import { buildAnsweredCall } from '../support/callFixtures';
import { buildEntrance } from '../support/fixtures';
import { launchHeadless, services } from '../support/testApp';
import {
  emitRing,
  launchConnected,
  launchInBackground,
  serveCall,
  startConversation,
} from '../support/testCalls';
import { api, socketServer } from '../support/testServers';
import { buildCommand, listUnlockBodies, serveFavourites } from '../support/testWatch';

const LOCATION = { lat: 51.5, lng: 0, accuracyM: 10 };
const EXPIRED_RESPONSE = {
  isSuccess: false,
  message: 'That took too long to reach the door. Try again.',
};

function sendCommand(type: string, target: { id: string }, ageMs = 0) {
  return services.watch.sendRequest(buildCommand(type, target, ageMs));
}

async function launchWithFavourite(fields = {}) {
  const [entrance] = serveFavourites(fields);
  await launchInBackground();
  return entrance;
}

describe('unlockEntrance', () => {
  it("unlocks with method 'watch' from a cold start", async () => {
    const entrance = await launchWithFavourite();

    const response = await sendCommand('unlockEntrance', entrance);

    expect(response).toMatchObject({ isSuccess: true, message: 'Door open' });
    expect(listUnlockBodies()).toMatchObject([{ entranceId: entrance.id, method: 'watch' }]);
  });

  it.each([
    [409, 'denied_offline', 'Entrance offline'],
    [403, 'denied_scope', 'Your access has ended.'],
    [504, 'unconfirmed', 'The door did not confirm.'],
  ])("returns the backend's message for %i %s", async (status, code, message) => {
    const entrance = await launchWithFavourite();
    api.setError(unlockEndpoints.unlockEntrance, status, code, message);

    expect(await sendCommand('unlockEntrance', entrance)).toMatchObject({
      isSuccess: false,
      message,
    });
  });

  it("returns the backend's message for an entrance that the user no longer has", async () => {
    await launchWithFavourite();
    api.setError(entranceEndpoints.getEntrance, 404, 'not_found', 'Entrance not found');

    expect(await sendCommand('unlockEntrance', buildEntrance())).toMatchObject({
      isSuccess: false,
      message: 'Entrance not found',
    });
  });

  it('reuses the requestId for a retry after an unconfirmed unlock', async () => {
    const entrance = await launchWithFavourite();
    api.setError(unlockEndpoints.unlockEntrance, 504, 'unconfirmed', 'The door did not confirm.');

    await sendCommand('unlockEntrance', entrance);
    await sendCommand('unlockEntrance', entrance);

    const [firstBody, secondBody] = listUnlockBodies();
    expect(secondBody.requestId).toBe(firstBody.requestId);
  });
});

describe('the age of a tap', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it.each([
    ['was delivered 60 s late', 60_000],
    ['exceeds the 10 s limit by 1 ms', 10_001],
    ["is in the future, because the phone's clock was set back", -HOUR_MS],
  ])('prevents an unlock that %s', async (_description, ageMs) => {
    const entrance = await launchWithFavourite();

    expect(await sendCommand('unlockEntrance', entrance, ageMs)).toMatchObject(EXPIRED_RESPONSE);
    expect(listUnlockBodies()).toEqual([]);
  });

  it('prevents the unlock of a call that is still ringing', async () => {
    await launchConnected();

    expect(await sendCommand('unlockCall', await emitRing(), 20_000)).toMatchObject(
      EXPIRED_RESPONSE,
    );
    expect(socketServer.listRequests('call:unlock')).toEqual([]);
  });

  it('includes the time that the phone waits for its position', async () => {
    const entrance = await launchWithFavourite({ requireNearby: true });
    jest.spyOn(services.location, 'getLocation').mockImplementation(async () => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8_000);
      return { status: 'available', location: LOCATION };
    });

    expect(await sendCommand('unlockEntrance', entrance, 3_000)).toMatchObject(EXPIRED_RESPONSE);
    expect(listUnlockBodies()).toEqual([]);
  });

  it('reaches the backend as sentAt', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-06-01T12:00:00Z'));
    const entrance = await launchWithFavourite();

    await sendCommand('unlockEntrance', entrance, 4_000);

    expect(listUnlockBodies()).toMatchObject([{ sentAt: '2026-06-01T11:59:56.000Z' }]);
  });
});

describe('an entrance with the location check', () => {
  it("is sent the phone's position, obtained without a prompt", async () => {
    const entrance = await launchWithFavourite({ requireNearby: true });
    const getLocation = jest
      .spyOn(services.location, 'getLocation')
      .mockResolvedValue({ status: 'available', location: LOCATION });

    await sendCommand('unlockEntrance', entrance);

    expect(getLocation).toHaveBeenCalledWith({ canPrompt: false });
    expect(listUnlockBodies()).toMatchObject([{ location: LOCATION }]);
  });

  it.each([
    { status: 'permissionDenied' },
    { status: 'unavailable' },
    { status: 'available', location: { ...LOCATION, accuracyM: 900 } },
  ])('asks for the phone if the location result is %j', async (locationResult) => {
    const entrance = await launchWithFavourite({ requireNearby: true });
    services.location.result = locationResult;

    expect(await sendCommand('unlockEntrance', entrance)).toMatchObject({
      isSuccess: false,
      message: 'This entrance checks your location. Use your phone to unlock it.',
    });
  });
});

describe('unlockCall', () => {
  it('unlocks only the named call, and removes its alert', async () => {
    await launchConnected();
    await emitRing({ entranceName: 'Front door' });
    const call = await emitRing({ entranceName: 'Side gate' });

    const response = await sendCommand('unlockCall', call);

    expect(response).toMatchObject({ isSuccess: true, message: 'Door open' });
    expect(socketServer.listRequests('call:unlock')).toMatchObject([
      { callId: call.id, method: 'watch' },
    ]);
    expect(services.watch.state.ringingCalls).toMatchObject([{ entranceName: 'Front door' }]);
  });

  it('retains the alert after a denial', async () => {
    await launchConnected();
    socketServer.setError('call:unlock', 'denied_offline', 'Entrance offline');

    const response = await sendCommand('unlockCall', await emitRing());

    expect(response).toMatchObject({ isSuccess: false, message: 'Entrance offline' });
    expect(services.watch.state.ringingCalls).toHaveLength(1);
  });
});

describe('declineCall', () => {
  beforeEach(launchConnected);

  it("declines the call and stops the phone's ring", async () => {
    const call = await emitRing();

    const response = await sendCommand('declineCall', call);

    expect(response).toMatchObject({ isSuccess: true, message: 'Call declined' });
    expect(socketServer.listRequests('call:decline')).toEqual([{ callId: call.id }]);
    expect(services.systemCallUi.endReasons.get(call.id)).toBe('local');
  });

  it.each([
    ['in progress on the phone', () => startConversation()],
    ['answered on the phone but not loaded yet', () => serveCall(buildAnsweredCall())],
  ])('does not end a call that is %s', async (_description, createCall) => {
    const response = await sendCommand('declineCall', await createCall());

    expect(response).toMatchObject({ isSuccess: false, message: 'Answered on your phone' });
    expect(socketServer.listRequests('call:hang-up')).toEqual([]);
    expect(services.systemCallUi.endReasons.size).toBe(0);
  });
});

it('refuses a command while signed out', async () => {
  launchHeadless();

  expect(await sendCommand('unlockEntrance', buildEntrance())).toMatchObject({
    isSuccess: false,
    message: 'Sign in to Foyer on your phone.',
  });
});

it.each([
  null,
  { type: 'openEverything' },
  { type: 'unlockEntrance', targetId: '5f0c1c1e-7a54-4b0e-9d55-0d6f5a3c2b11' },
])('returns an error for the invalid request %j', async (request) => {
  await launchInBackground();

  expect(await services.watch.sendRequest(request)).toMatchObject({
    isSuccess: false,
    message: 'Something went wrong. Please try again.',
  });
});
