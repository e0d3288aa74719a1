import { createEmitterMethods, emitNativeEvent } from './nativeEvents';

/** Models CallKit as RNCallKeep.m exposes it: a request raises the same event as the user's tap. */
export function createCallKeepModule() {
  const calls = new Map<string, { name: string; state: 'ringing' | 'connected' }>();
  const emitterMethods = createEmitterMethods();
  let initialEvents: object[] = [];

  function sendEvent(name: string, data?: object) {
    if (emitterMethods.addListener.mock.calls.length === 0) initialEvents.push({ name, data });
    else void Promise.resolve().then(() => emitNativeEvent(name, data));
  }

  function reportIncomingCall(callUUID: string, name: string, filterErrorCode = '') {
    const errorCode = calls.has(callUUID) ? 'CallUUIDAlreadyExists' : filterErrorCode;
    if (!errorCode) calls.set(callUUID, { name, state: 'ringing' });
    sendEvent('RNCallKeepDidDisplayIncomingCall', { callUUID, errorCode, payload: '' });
  }

  function connectCall(callUUID: string, name: string, eventName: string) {
    calls.set(callUUID, { name, state: 'connected' });
    sendEvent(eventName, { callUUID });
    sendEvent('RNCallKeepDidActivateAudioSession');
  }

  function performAnswer(callUUID: string) {
    connectCall(callUUID, calls.get(callUUID).name, 'RNCallKeepPerformAnswerCallAction');
  }

  function removeCall(callUUID: string) {
    if (calls.get(callUUID)?.state === 'connected') {
      sendEvent('RNCallKeepDidDeactivateAudioSession');
    }
    calls.delete(callUUID);
  }

  function performEnd(callUUID: string) {
    if (calls.has(callUUID)) sendEvent('RNCallKeepPerformEndCallAction', { callUUID });
    removeCall(callUUID);
  }

  function performMute(callUUID: string, muted: boolean) {
    sendEvent('RNCallKeepDidPerformSetMutedCallAction', { callUUID, muted });
  }

  const systemControls = { reportIncomingCall, performAnswer, performEnd, performMute };
  return {
    ...emitterMethods,
    ...systemControls,
    listCalls: () => [...calls.values()],
    getInitialEvents: async () => initialEvents,
    clearInitialEvents: () => (initialEvents = []),
    displayIncomingCall: jest.fn((callUUID, _handle, _handleType, _hasVideo, name) =>
      reportIncomingCall(callUUID, name),
    ),
    startCall: jest.fn((callUUID, _handle, name) =>
      connectCall(callUUID, name, 'RNCallKeepDidReceiveStartCallAction'),
    ),
    answerIncomingCall: jest.fn(performAnswer),
    endCall: jest.fn(performEnd),
    setMutedCall: jest.fn(performMute),
    reportEndCallWithUUID: jest.fn(removeCall),
    reportConnectedOutgoingCallWithUUID: jest.fn(),
    _startCallActionEventListenerAdded: jest.fn(),
  };
}
