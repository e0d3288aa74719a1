import { screen } from '@testing-library/react-native';
import { setAppState } from '../support/appState';
import { launchApp, pressButton, services } from '../support/testApp';

async function launchLocked(verificationResult) {
  await services.tokenStorage.writeToken('fixture-token');
  await services.storage.setItem('cache:isQuickUnlockEnabled', 'true');
  services.biometrics.verificationResult = verificationResult;
  launchApp();
}

async function returnFromBackground(elapsedMs) {
  await launchLocked('verified');
  await screen.findByText('Hello, Sam');
  services.biometrics.verificationResult = 'cancelled';
  setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs);
  setAppState('active');
  clock.mockRestore();
}

it('opens Home once the user is verified', async () => {
  await launchLocked('verified');

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});

it('hides Home after a cancelled prompt', async () => {
  await launchLocked('cancelled');

  await screen.findByText('Hello, Sam', { includeHiddenElements: true });

  expect(screen.queryByText('Hello, Sam')).toBeNull();
});

it('prompts again on request', async () => {
  await launchLocked('cancelled');
  await screen.findByText('Hello, Sam', { includeHiddenElements: true });
  services.biometrics.verificationResult = 'verified';

  await pressButton('Open with Face ID');

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});

it("requires a passkey after the phone's biometrics change", async () => {
  await launchLocked('unavailable');

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

it('locks again after a minute in the background', async () => {
  await returnFromBackground(61_000);

  expect(await screen.findByText('Foyer is locked')).toBeOnTheScreen();
});

it('stays unlocked after 30 s in the background', async () => {
  await returnFromBackground(30_000);

  expect(screen.queryByText('Foyer is locked')).toBeNull();
});
