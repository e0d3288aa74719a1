import { pushEndpoints, type PushMessage } from '@foyer/contract/push';
import { iosPushSender } from '../../../../../backend/src/services/push/iosPushSender';
import { api, serverUrl } from '../../support/testServers';
import { native } from './nativeModules';
import { launchProductionApp } from './productionApp';

const PUSH_TOKEN = '0123456789abcdef';
let pushedCallId: string;

beforeEach(() => {
  api.setResponse(pushEndpoints.savePushToken);
  native.RNVoipPushNotificationManager.deliverToken(PUSH_TOKEN);
});

/** Returns the APNs payload that the relay builds from the backend's request. */
async function sendThroughRelay(message: PushMessage) {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ counts: 1, logs: [] }));
  const config = { IOS_APP_ID: 'TEAM123456.app.foyer', PUSH_RELAY_URL: `${serverUrl}/api/push` };
  await iosPushSender.sendMessage({ config }, [{ token: PUSH_TOKEN }], message);
  const [notification] = JSON.parse(fetchMock.mock.lastCall[1].body).notifications;
  fetchMock.mockRestore();
  return { aps: {}, ...notification.data };
}

/** Does what AppDelegate+Calls.swift does with a VoIP push. */
async function receivePush(message: PushMessage) {
  const payload = await sendThroughRelay(message);
  pushedCallId = payload.callId;
  native.RNCallKeep.reportIncomingCall(payload.callId, payload.entranceName);
  native.RNVoipPushNotificationManager.deliverPayload(payload);
}

export async function deliverPush(message: PushMessage) {
  await receivePush(message);
  launchProductionApp();
}

export function listRingingNames() {
  return native.RNCallKeep.listCalls()
    .filter(({ state }) => state === 'ringing')
    .map(({ name }) => name);
}

export async function pressSystemButton(title: 'Answer' | 'Decline') {
  if (title === 'Answer') native.RNCallKeep.performAnswer(pushedCallId);
  else native.RNCallKeep.performEnd(pushedCallId);
}

export async function answerBeforeLaunch(message: PushMessage) {
  await receivePush(message);
  await pressSystemButton('Answer');
  launchProductionApp();
}

export function isCallAudioActive() {
  return native.CallAudioIOS.setAudioEnabled.mock.lastCall[0];
}

/** The request that launches the app reaches the native module before JavaScript has a listener. */
export async function sendWatchRequest(request: object) {
  const envelope = native.WatchConnectivity.receiveMessage({ json: JSON.stringify(request) });
  launchProductionApp();
  return JSON.parse((await envelope).json);
}
