import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@foyer/contract/account';
import { authEndpoints } from '@foyer/contract/auth';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildMembership } from '../support/fixtures';
import { launchSignedIn, pressButton, pressControl, services } from '../support/testApp';
import { api } from '../support/testServers';

async function openSettings() {
  await launchSignedIn();
  await pressButton('Settings');
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

it.each(['Sam Taylor', 'sam@example.com', 'Test Estates', 'Resident'])('shows %s', async (text) => {
  await openSettings();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await openSettings();

  await pressControl('tab', 'Dark');

  expect(screen.getByText('Sam Taylor')).toHaveStyle({ color: '#E9ECEF' });
});

it('enables quick unlock', async () => {
  await openSettings();

  fireEvent(await screen.findByLabelText('Quick unlock'), 'valueChange', true);

  await waitFor(() => expect(services.biometrics.isLockEnabled).toBe(true));
});

it("shows the chosen organisation's management tabs", async () => {
  const office = buildMembership({ orgId: randomUUID(), orgName: 'Office Ltd', role: 'admin' });
  api.setResponse(accountEndpoints.getAccount, buildAccount(buildMembership(), office));
  await openSettings();

  await pressButton('Switch organisation');
  await pressControl('radio', 'Office Ltd');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Devices' })).toBeOnTheScreen();
});

it('deletes the token and every cached row, image and file at sign-out', async () => {
  api.setResponse(authEndpoints.signOut);
  services.imageCache.urisByUrl.set('/snapshot', 'file:///snapshot.jpg');
  await services.files.writeTextFile('export.csv', 'Time');
  await openSettings();

  await signOut();

  await screen.findByText('Signed out');
  expect([
    ...(await services.storage.listKeys()),
    ...services.imageCache.urisByUrl,
    ...services.files.filesByPath,
  ]).toEqual([]);
});

it('stays signed in when the backend cannot revoke the session', async () => {
  api.setResponder(authEndpoints.signOut, (_request, response) => response.destroy());
  await openSettings();

  await signOut();

  await screen.findByText(/No connection/);
  expect(await services.tokenStorage.readToken()).toBe('fixture-token');
});

it('returns to Sign-in after deleting the account', async () => {
  api.setResponse(accountEndpoints.deleteAccount);
  await openSettings();

  await deleteAccount();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it("shows the backend's reason for refusing to delete the account", async () => {
  api.setError(
    accountEndpoints.deleteAccount,
    409,
    'last_admin',
    'Make someone else an admin first.',
  );
  await openSettings();

  await deleteAccount();

  expect(await screen.findByText('Make someone else an admin first.')).toBeOnTheScreen();
});
