import { emitNativeEvent } from './nativeEvents';

/** Buffers events until the first listener, as RNVoipPushNotificationManager.m does. */
export function createVoipPushModule() {
  const bufferedEvents: object[] = [];
  let hasListeners = false;

  function sendEvent(name: string, data: unknown) {
    if (hasListeners) emitNativeEvent(name, data);
    else bufferedEvents.push({ name, data });
  }

  function startObserving() {
    hasListeners = true;
    if (bufferedEvents.length > 0) {
      emitNativeEvent('RNVoipPushDidLoadWithEvents', bufferedEvents.splice(0));
    }
  }

  return {
    deliverToken: (token: string) =>
      sendEvent('RNVoipPushRemoteNotificationsRegisteredEvent', token),
    deliverPayload: (payload: object) =>
      sendEvent('RNVoipPushRemoteNotificationReceivedEvent', payload),
    addListener: jest.fn(() => Promise.resolve().then(startObserving)),
    removeListeners: jest.fn(),
  };
}
