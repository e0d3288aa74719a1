import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/stack';
import { useQuickUnlockStore } from '../../store/quickUnlockStore';
import { requestCode, setSignInResponses } from '../support/signIn';
import {
  launchApp,
  launchSignedIn,
  navigateTo,
  pressHardwareBack,
  services,
} from '../support/testApp';

it('returns from the code step to the email step', async () => {
  setSignInResponses();
  launchApp();
  await requestCode();
  await screen.findByLabelText('Code');

  await pressHardwareBack();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('does not navigate beneath the app lock', async () => {
  services.biometrics.verificationResult = 'cancelled';
  await launchSignedIn();
  navigateTo('Settings');
  useQuickUnlockStore.setState({ status: 'locked' });
  await screen.findByText('Foyer is locked');

  await pressHardwareBack();

  expect(navigationRef.getCurrentRoute().name).toBe('Settings');
});
