import { accountEndpoints } from '@foyer/contract/account';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { screen } from '@testing-library/react-native';
import { buildAccount, buildEntrance, buildMembership, buildPage } from '../support/fixtures';
import { launchApp, launchSignedIn, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

it('stores a loaded list for offline use', async () => {
  const entrance = buildEntrance();
  api.setResponse(entranceEndpoints.listEntrances, buildPage([entrance]));

  await launchSignedIn();

  await screen.findByText('Front door');
  expect(JSON.parse(await services.storage.getItem('cache:entrances:null'))).toEqual([entrance]);
});

describe('a cold start with no connection', () => {
  beforeEach(async () => {
    api.httpServer.close();
    await services.connectivity.setNetworkType('none');
    await services.storage.setItem(
      'cache:account:null',
      JSON.stringify(buildAccount(buildMembership())),
    );
    await services.storage.setItem('cache:entrances:null', JSON.stringify([buildEntrance()]));
    await launchSignedIn();
  });

  it('shows the cached list', async () => {
    expect(await screen.findByText('Front door')).toBeOnTheScreen();
  });

  it('shows the Offline banner', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows a connection message for Unlock', async () => {
    await pressButton('Unlock Front door');

    expect(
      await screen.findByText('No connection. Check your Wi-Fi or mobile data.'),
    ).toBeOnTheScreen();
  });
});

it('returns to Sign-in, with the reason, when the backend rejects the token', async () => {
  api.setError(accountEndpoints.getAccount, 401, 'unauthenticated', 'Please sign in again.');
  await services.tokenStorage.writeToken('revoked-token');

  launchApp();

  expect(await screen.findByText(/^This phone was signed out/)).toBeOnTheScreen();
});

it('stays signed in when the keychain is unreadable at launch', async () => {
  await services.tokenStorage.writeToken('fixture-token');
  services.tokenStorage.isReadable = false;
  launchApp();
  await screen.findByText('Your sign-in could not be read');
  services.tokenStorage.isReadable = true;

  await pressButton('Try again');

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});
