import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { navigationRef } from '../../navigation/stack';
import { launchSignedIn, navigateTo } from '../support/testApp';
import { emitRing } from '../support/testCalls';

beforeEach(async () => {
  await launchSignedIn();
  navigateTo('Tabs', { screen: 'Calls' });
});

it('navigates back when there is no call', () => {
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

it('does not navigate beneath the call screen', async () => {
  await emitRing();
  await screen.findByText('Live');

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(navigationRef.getCurrentRoute().name).toBe('Calls');
});
