import { native } from './support/nativeModules';
import { Platform } from 'react-native';
import { CallEvents } from '../../native/CallEvents';
import {
  clearNotifications,
  observeNotificationPresses,
  showMissedCall,
} from '../../native/notifications';
import { callId, callSummary } from './support/ringFixtures';
import { emitNativeEvent } from './support/nativeEvents';
import { DELIVERED, NOTIFEE_EVENT, PRESS } from './support/notifeeModule';

const notifee = native.NotifeeApiModule;

it('shows one notification for a call that is reported missed twice', async () => {
  await showMissedCall(callSummary);
  await showMissedCall(callSummary);

  expect(notifee.listNotifications()).toMatchObject([{ title: 'Missed call', body: 'Front door' }]);
});

it('escapes an entrance name where the OS would parse it as HTML', async () => {
  await showMissedCall({ callId, entranceName: 'A&B <rear>' });

  expect(notifee.listNotifications()[0].body).toBe(
    Platform.select({ android: 'A&amp;B &lt;rear>', ios: 'A&B <rear>' }),
  );
});

it('removes every notification on clearNotifications', async () => {
  await showMissedCall(callSummary);

  await clearNotifications();

  expect(notifee.listNotifications()).toEqual([]);
});

it.each([
  ['a tap', PRESS, [[{ type: 'missedCall', callId }]]],
  ['no tap', DELIVERED, []],
])('reports %s for event type %i', async (_description, type, expectedCalls) => {
  const events = new CallEvents();
  const handleTap = jest.fn();
  events.taps.subscribe(handleTap);
  observeNotificationPresses(events);
  await showMissedCall(callSummary);
  const [notification] = notifee.listNotifications();

  emitNativeEvent(NOTIFEE_EVENT, {
    type,
    detail: { notification, pressAction: { id: 'default' } },
  });

  expect(handleTap.mock.calls).toEqual(expectedCalls);
});
