import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/stack';
import { launchSignedIn, navigateTo, pressHardwareBack } from '../support/testApp';
import { emitRing, startConversation } from '../support/testCalls';

beforeEach(async () => {
  await launchSignedIn();
  navigateTo('Tabs', { screen: 'Calls' });
});

it('navigates back when there is no call', async () => {
  await pressHardwareBack();

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

it('does not navigate beneath the call screen', async () => {
  await emitRing();
  await screen.findByText('Live');

  await pressHardwareBack();

  expect(navigationRef.getCurrentRoute().name).toBe('Calls');
});

it('minimizes an answered call', async () => {
  await startConversation();

  await pressHardwareBack();

  expect(await screen.findByText('Call from Front door')).toBeOnTheScreen();
});
