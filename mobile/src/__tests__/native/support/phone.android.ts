import type { PushMessage } from '@foyer/contract/push';
import { androidPushSender } from '../../../../../backend/src/services/push/androidPushSender';
import { runHeadlessTask } from './nativeEvents';
import { native } from './nativeModules';
import { ACTION_PRESS, NOTIFEE_EVENT } from './notifeeModule';
import { launchProductionApp } from './productionApp';

function listRingNotifications() {
  return native.NotifeeApiModule.listNotifications().filter(
    ({ android }) => android.fullScreenAction,
  );
}

/** Passes what the backend's sender emits to JavaScript, as PushService.kt does. */
export async function deliverPush(message: PushMessage) {
  const emitToRooms = jest.fn();
  await androidPushSender.sendMessage(
    { realtime: { pushConnections: { emitToRooms } } },
    [{ token: 'push-token' }],
    message,
  );
  const [, , payload] = emitToRooms.mock.lastCall;
  launchProductionApp();
  await runHeadlessTask('PushMessage', { payload: JSON.stringify(payload) });
}

export function listRingingNames() {
  return listRingNotifications().map(({ title }) => title);
}

export async function pressSystemButton(title: 'Answer' | 'Decline') {
  const [notification] = listRingNotifications();
  const { pressAction } = notification.android.actions.find((action) => action.title === title);
  await runHeadlessTask(NOTIFEE_EVENT, {
    type: ACTION_PRESS,
    detail: { notification, pressAction },
  });
}

/** The process that showed the notification has been killed, and Answer starts a new one. */
export async function answerBeforeLaunch({ callId }: PushMessage) {
  native.NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: { data: { type: 'incomingCall', callId } },
    pressAction: { id: 'answer' },
  });
  launchProductionApp();
}

export function isCallAudioActive() {
  return native.InCallManager.start.mock.calls.length > native.InCallManager.stop.mock.calls.length;
}

/** Does what WatchRequestService.kt does with a request, and returns the response. */
export async function sendWatchRequest(request: object) {
  const payload = JSON.stringify({ requestId: 'request-1', requestJson: JSON.stringify(request) });
  launchProductionApp();
  await runHeadlessTask('WatchRequest', { payload });
  return JSON.parse(native.WatchAndroid.sendResponse.mock.lastCall[1]);
}
