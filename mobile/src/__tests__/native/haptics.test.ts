import { native } from './support/nativeModules';
import { haptics } from '../../native/haptics';

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('plays %s as %s', (type, expectedNativeType) => {
  haptics.playFeedback(type);

  expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    expectedNativeType,
    expect.anything(),
  );
});
