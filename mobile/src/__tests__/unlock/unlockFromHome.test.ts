import { randomUUID } from 'node:crypto';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { unlockEndpoints } from '@foyer/contract/unlock';
import { screen } from '@testing-library/react-native';
import { waitForSocket } from '../../api/socket';
import { setServerTime } from '../../utils/serverClock';
import { buildEntrance, buildPage } from '../support/fixtures';
import { launchSignedIn, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

const { unlockEntrance } = unlockEndpoints;
const START_TIME = Date.now();

function grantUnlocks() {
  api.setResponse(unlockEntrance, { result: 'granted', accessEventId: randomUUID() });
}

function dropUnlockResponses() {
  api.setResponder(unlockEntrance, (_request, response) => response.destroy());
}

function setElapsedTime(elapsedMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + elapsedMs);
}

async function launchWithEntrance(fields = {}) {
  api.setResponse(entranceEndpoints.listEntrances, buildPage([buildEntrance(fields)]));
  await launchSignedIn();
}

/** Resolves once the attempt has finished. */
async function tapUnlock() {
  await pressButton('Unlock Front door');
  await screen.findByRole('button', { name: 'Unlock Front door', busy: false });
}

function listAttempts() {
  return api.listRequests(unlockEntrance).map(({ body }) => body);
}

function countAttempts() {
  const requestIds = listAttempts().map(({ requestId }) => requestId);
  return { attemptCount: requestIds.length, requestIdCount: new Set(requestIds).size };
}

beforeEach(() => {
  grantUnlocks();
  setElapsedTime(0);
});

afterEach(() => jest.mocked(Date.now).mockRestore());

describe('feedback', () => {
  beforeEach(() => launchWithEntrance());

  it('shows "Door open" with a success haptic', async () => {
    await tapUnlock();

    expect(screen.getByText('Door open')).toBeOnTheScreen();
    expect(services.haptics.playedFeedback).toEqual(['success']);
  });

  it.each([
    ['denied_offline', 409, 'Entrance offline'],
    ['unconfirmed', 504, 'The door did not confirm.'],
  ])('shows the message of %s with an error haptic', async (code, status, message) => {
    api.setError(unlockEntrance, status, code, message);

    await tapUnlock();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.haptics.playedFeedback).toEqual(['error']);
  });

  it('never sends a tap that was made while disconnected', async () => {
    await screen.findByText('Front door');
    await services.connectivity.setNetworkType('none');
    await tapUnlock();
    await screen.findByText('No connection. Check your Wi-Fi or mobile data.');

    setElapsedTime(300_000);
    await services.connectivity.setNetworkType('wifi');
    await waitForSocket();

    expect(listAttempts()).toEqual([]);
  });
});

describe('requestId', () => {
  beforeEach(() => launchWithEntrance());

  it.each([
    ['is reused', 2_999, 1],
    ['is new', 3_000, 2],
  ])('%s for a tap %d ms after a granted one', async (_title, elapsedMs, requestIdCount) => {
    await tapUnlock();

    setElapsedTime(elapsedMs);
    await tapUnlock();

    expect(countAttempts()).toEqual({ attemptCount: 2, requestIdCount });
  });

  it('is reused for Retry 16 s after a dropped response', async () => {
    dropUnlockResponses();
    await tapUnlock();
    grantUnlocks();

    setElapsedTime(16_000);
    await pressButton('Retry');

    await screen.findByText('Door open');
    expect(countAttempts()).toEqual({ attemptCount: 2, requestIdCount: 1 });
  });

  it('is new a minute after a dropped response', async () => {
    dropUnlockResponses();
    await tapUnlock();

    setElapsedTime(60_000);
    await tapUnlock();

    expect(countAttempts()).toEqual({ attemptCount: 2, requestIdCount: 2 });
  });

  it.each([
    ['is reused', 'unconfirmed', 1],
    ['is new', 'denied_offline', 2],
  ])('%s after the result %s', async (_title, code, requestIdCount) => {
    api.setError(unlockEntrance, 409, code, 'The door did not open.');
    await tapUnlock();

    await tapUnlock();

    expect(countAttempts()).toEqual({ attemptCount: 2, requestIdCount });
  });
});

describe('with a location check', () => {
  const location = { lat: 51.5, lng: 0, accuracyM: 100 };

  beforeEach(() => launchWithEntrance({ requireNearby: true, radiusM: 100 }));

  it("sends the position, and the backend's time as sentAt", async () => {
    jest.spyOn(services.location, 'getLocation').mockImplementation(async () => {
      setServerTime(Date.parse('2030-01-01T12:00:00Z'));
      return { status: 'available', location };
    });

    await tapUnlock();

    expect(listAttempts()).toMatchObject([{ location, sentAt: '2030-01-01T12:00:00.000Z' }]);
  });

  it('offers the settings when the permission is refused', async () => {
    services.location.result = { status: 'permissionDenied' };
    await pressButton('Unlock Front door');

    await pressButton('Open settings');

    expect(services.permissions.openedSettings).toEqual(['app']);
    expect(listAttempts()).toEqual([]);
  });

  it.each([
    [/not precise enough/, { status: 'available', location: { ...location, accuracyM: 101 } }],
    [/location is unavailable/, { status: 'unavailable' }],
    [/Turn off mock locations/, { status: 'mocked' }],
  ])('shows %s with Retry, and sends nothing', async (expectedText, result) => {
    services.location.result = result;

    await tapUnlock();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(listAttempts()).toEqual([]);
  });

  it('sends nothing when the position arrives after the app was suspended', async () => {
    jest.spyOn(services.location, 'getLocation').mockImplementation(async () => {
      setElapsedTime(300_000);
      return { status: 'available', location };
    });

    await tapUnlock();

    expect(screen.getByText('Finding your location took too long. Try again.')).toBeOnTheScreen();
    expect(listAttempts()).toEqual([]);
  });
});
