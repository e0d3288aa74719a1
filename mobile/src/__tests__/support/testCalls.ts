import { randomUUID } from 'node:crypto';
import { callEndpoints, type Call } from '@foyer/contract/calls';
import { mediaEndpoints } from '@foyer/contract/media';
import { AppState } from 'react-native';
import { waitUntil } from '../../../../test/support/waitUntil';
import { buildAnsweredCall, buildCall } from './callFixtures';
import { launchHeadless, services } from './testApp';
import { api, socketServer } from './testServers';

export function serveCallMedia() {
  api.setResponse(mediaEndpoints.openCallMedia, { id: randomUUID(), sdp: 'fake-answer' });
}

/** Leaves the app's socket unconnected, by never completing its handshake. */
export function blockSocketHandshakes() {
  socketServer.server.use(() => undefined);
}

beforeEach(() => {
  AppState.currentState = 'active';
  serveCallMedia();
  socketServer.setResponse('call:unlock', { result: 'granted', accessEventId: randomUUID() });
  jest.spyOn(services.imageCache, 'loadImage').mockImplementation(async ({ url }) => url);
  // These tests cause failures that the app logs, some after Jest would have restored a spy.
  console.warn = jest.fn();
});

afterEach(() => jest.useRealTimers());

/** Timers still run in real time, as the sockets require, and can also be advanced. */
export function enableFakeTimers() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });
}

/** Returns while the session is still being restored, as after a launch by a push. */
export async function launchInBackground() {
  await services.tokenStorage.writeToken('fixture-token');
  launchHeadless();
}

export async function launchConnected() {
  await launchInBackground();
  await waitUntil(() => api.listRequests(callEndpoints.listLiveCalls).length > 0);
}

/** Makes `call` the response to a fetch, and lets this phone win its answer. */
export function serveCall(call = buildCall()) {
  api.setResponse(callEndpoints.getCall, call);
  socketServer.setResponse('call:answer', buildAnsweredCall(call));
  return call;
}

export async function emitRing(fields: Partial<Call> = {}) {
  const call = serveCall(buildCall(fields));
  await socketServer.emitEvent('call:ring', call);
  await waitUntil(() => services.systemCallUi.callStates.has(call.id));
  return call;
}

export function pushRing({ id, entranceName, ringDeadline }: Call, type = 'call:ring') {
  return services.pushGateway.messages.emitEvent({ type, callId: id, entranceName, ringDeadline });
}

export function emitSystemAction(type: 'answer' | 'end', call: Call) {
  return services.systemCallUi.actions.emitEvent({ type, callId: call.id });
}

export async function startConversation(fields: Partial<Call> = {}) {
  const call = await emitRing(fields);
  await emitSystemAction('answer', call);
  return call;
}

export function waitForEndReason(call: Call) {
  return waitUntil(() => services.systemCallUi.endReasons.get(call.id));
}

export function waitForPeer(index = 0) {
  return waitUntil(() => services.webRtc.peers[index]);
}

export async function waitForMicrophone(peerIndex = 0) {
  await waitUntil(() => services.webRtc.peers[peerIndex]?.isMicrophoneStarted);
  return services.webRtc.peers[peerIndex];
}

export async function waitForSocketRequests(name) {
  await waitUntil(() => socketServer.listRequests(name).length > 0);
  return socketServer.listRequests(name);
}
