import { pushEndpoints } from '@foyer/contract/push';
import { screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../support/appState';
import { launchSignedIn, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(async () => {
  services.permissions.requirements.set('notifications', false);
  await launchSignedIn();
});

it('warns on Home that calls will not ring', async () => {
  expect(
    await screen.findByText('Notifications are off, so calls will not ring.'),
  ).toBeOnTheScreen();
});

it("opens the OS's settings for a refused permission", async () => {
  await pressButton('Fix');

  await pressButton('Turn on Notifications');

  await waitFor(() => expect(services.permissions.openedSettings).toEqual(['notifications']));
});

it("checks again when the user returns from the OS's settings", async () => {
  await pressButton('Fix');
  services.permissions.requirements.set('notifications', true);

  setAppState('active');

  expect(await screen.findByText('This phone is set up for calls.')).toBeOnTheScreen();
});

it('sends a test ring', async () => {
  api.setResponse(pushEndpoints.sendTestRing);
  await pressButton('Fix');

  await pressButton('Send a test ring');

  expect(await screen.findByText('Test ring sent')).toBeOnTheScreen();
});
