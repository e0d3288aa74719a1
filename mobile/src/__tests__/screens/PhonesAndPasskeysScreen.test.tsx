import { accountEndpoints } from '@foyer/contract/account';
import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/fixtures';
import { buildCredential } from '../support/signIn';
import { launchSignedIn, navigateTo, pressButton } from '../support/testApp';
import { api } from '../support/testServers';

const oldPhone = buildCredential('Old phone');

beforeEach(async () => {
  api.setResponse(
    accountEndpoints.listSessions,
    buildPage([buildCredential('Pixel 9', true), oldPhone]),
  );
  api.setResponse(accountEndpoints.listPasskeys, buildPage([oldPhone]));
  api.setResponse(accountEndpoints.deleteSession);
  api.setResponse(accountEndpoints.deletePasskey);
  await launchSignedIn();
  navigateTo('PhonesAndPasskeys');
});

it('marks the current phone', async () => {
  expect(await screen.findByText('This phone')).toBeOnTheScreen();
});

it('signs another phone out after a confirmation', async () => {
  await pressButton('Sign out Old phone');
  await pressButton('Sign out phone');

  await screen.findByText('Phone signed out');
  expect(api.listRequests(accountEndpoints.deleteSession)).toMatchObject([
    { params: { sessionId: oldPhone.id } },
  ]);
});

it('removes a passkey after a confirmation', async () => {
  await pressButton('Remove the passkey of Old phone');
  await pressButton('Remove passkey');

  await screen.findByText('Passkey removed');
  expect(api.listRequests(accountEndpoints.deletePasskey)).toMatchObject([
    { params: { passkeyId: oldPhone.id } },
  ]);
});
