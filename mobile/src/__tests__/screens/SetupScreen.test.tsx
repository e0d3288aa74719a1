import { accountEndpoints } from '@foyer/contract/account';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../support/fixtures';
import {
  buildCredential,
  enterCode,
  requestCode,
  setSignInResponses,
  signIn,
} from '../support/signIn';
import { launchApp, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(() => {
  setSignInResponses();
  launchApp();
});

it.each(['requestNotifications', 'requestMicrophone'])(
  'calls %s only after giving the reason',
  async (methodName) => {
    const requestPermission = jest.spyOn(services.permissions, methodName);
    services.permissions.requirements.set('notifications', false);
    await signIn();
    await screen.findByText('Never miss a visitor');
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton('Continue');

    await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
  },
);

it('asks for the battery exemption where the platform has one', async () => {
  services.permissions.requirements.set('batteryExemption', false);
  await signIn();

  await pressButton('Turn on Background use');

  await waitFor(() => expect(services.permissions.openedSettings).toEqual(['batteryExemption']));
});

it.each([
  ['Turn on quick unlock', true],
  ['Not now', false],
])('"%s" leaves isLockEnabled %s', async (buttonName, expected) => {
  await signIn();

  await pressButton(buttonName);

  await screen.findByText('Hello, Sam');
  expect(services.biometrics.isLockEnabled).toBe(expected);
});

it('offers to sign out the other phones after enrolling a replacement', async () => {
  services.biometrics.sensorName = null;
  api.setResponse(
    accountEndpoints.listPasskeys,
    buildPage([buildCredential('New', true), buildCredential('Old')]),
  );
  api.setResponse(accountEndpoints.revokeOtherPhones);
  await requestCode();
  await enterCode('12345678');

  await pressButton('Sign out other phones');

  await waitFor(() => expect(api.listRequests(accountEndpoints.revokeOtherPhones)).toHaveLength(1));
});
