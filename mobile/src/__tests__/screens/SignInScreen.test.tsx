import { accountEndpoints } from '@foyer/contract/account';
import { authEndpoints } from '@foyer/contract/auth';
import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/fixtures';
import { enterCode, requestCode, setSignInResponses, signIn } from '../support/signIn';
import { fillField, launchApp, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(() => {
  setSignInResponses();
  services.biometrics.sensorName = null;
  launchApp();
});

it('opens Home after a passkey sign-in', async () => {
  await signIn();

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});

it('stores the token in the keychain', async () => {
  await signIn();
  await screen.findByText('Hello, Sam');

  expect(await services.tokenStorage.readToken()).toBe('new-token');
});

it('shows an inline error for a malformed email', async () => {
  await fillField('Email', 'sam@');

  await pressButton('Sign in with passkey');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email address, such as name@example.com',
  );
});

it("shows the backend's message for an unknown account", async () => {
  api.setError(
    authEndpoints.getPasskeyOptions,
    404,
    'unknown_account',
    'No account uses this email.',
  );

  await signIn();

  expect(await screen.findByRole('alert')).toHaveTextContent('No account uses this email.');
});

it('shows an inline error when the passkey prompt is cancelled', async () => {
  services.passkeys.result = { status: 'cancelled' };

  await signIn();

  expect(await screen.findByRole('alert')).toHaveTextContent('The passkey prompt was cancelled.');
});

it('opens Home after enrolling with an emailed code', async () => {
  api.setResponse(accountEndpoints.listPasskeys, buildPage([]));
  await requestCode();

  await enterCode('1234 5678');

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});

it("shows the backend's message for an incorrect code", async () => {
  api.setError(authEndpoints.getEnrolmentOptions, 401, 'code_incorrect', 'That code is not right.');
  await requestCode();

  await enterCode('12345678');

  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen();
});

it('keeps the email when the user returns from the code step', async () => {
  await requestCode();

  await pressButton('Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('Sam@Example.com');
});
