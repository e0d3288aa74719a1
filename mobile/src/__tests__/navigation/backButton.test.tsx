import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/stack';
import { launchSignedIn, navigateTo } from '../support/testApp';

it('closes one screen for a double tap on Back', async () => {
  await launchSignedIn();
  navigateTo('Settings');
  navigateTo('NotificationCheck');
  const backButton = await screen.findByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(navigationRef.getCurrentRoute().name).toBe('Settings');
});
