import { native } from './support/nativeModules';
import { CallEvents } from '../../native/CallEvents';
import { observeNotificationPresses } from '../../native/notifications';
import { callId } from './support/ringFixtures';
import { flushPromises } from './support/fakeTimers';
import { runHeadlessTask } from './support/nativeEvents';
import { ACTION_PRESS, NOTIFEE_EVENT } from './support/notifeeModule';

const notification = { data: { type: 'incomingCall', callId } };

async function recordEvents() {
  const recordedEvents: object[] = [];
  const events = new CallEvents();
  observeNotificationPresses(events);
  events.taps.subscribe((tap) => void recordedEvents.push(tap));
  events.actions.subscribe((action) => void recordedEvents.push(action));
  await flushPromises();
  return recordedEvents;
}

it.each([
  ['answer', 'answer'],
  ['end', 'end'],
  ['open', 'incomingCall'],
])('reports a background press of "%s" as %s', async (id, expectedType) => {
  const recordedEvents = await recordEvents();

  await runHeadlessTask(NOTIFEE_EVENT, {
    type: ACTION_PRESS,
    detail: { notification, pressAction: { id } },
  });

  expect(recordedEvents).toEqual([{ type: expectedType, callId }]);
});

it('reports the press that launched the app', async () => {
  native.NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'answer' },
  });

  expect(await recordEvents()).toEqual([{ type: 'answer', callId }]);
});

it('ignores the notification of an Activity that is reopened from Recents', async () => {
  native.NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });

  expect(await recordEvents()).toEqual([]);
});
