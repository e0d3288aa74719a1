import { native } from './support/nativeModules';
import { CallEvents } from '../../native/CallEvents';
import { createSystemCallUi } from '../../native/ios/systemCallUi';
import { callId, callSummary, incomingCall } from './support/ringFixtures';
import { flushPromises } from './support/fakeTimers';
import { emitNativeEvent } from './support/nativeEvents';

const callKit = native.RNCallKeep;
let callUi;
let actions;

function loadJavaScript() {
  actions = [];
  callUi = createSystemCallUi(new CallEvents());
  callUi.onAction(async (action) => actions.push(action));
}

async function listActions() {
  await flushPromises();
  return actions;
}

async function listCallStates() {
  await flushPromises();
  return callKit.listCalls().map(({ state }) => state);
}

describe('a call that AppDelegate reported before JavaScript loaded', () => {
  beforeEach(() => callKit.reportIncomingCall(callId, 'Front door'));

  it('is not reported again', async () => {
    loadJavaScript();

    await callUi.showIncomingCall(incomingCall);

    expect(callKit.displayIncomingCall).not.toHaveBeenCalled();
  });

  it('has its Answer delivered', async () => {
    callKit.performAnswer(callId);

    loadJavaScript();

    expect(await listActions()).toEqual([{ type: 'answer', callId }]);
  });

  it('does not ring again after Decline', async () => {
    callKit.performEnd(callId);
    loadJavaScript();

    await callUi.showIncomingCall(incomingCall);

    expect(callKit.displayIncomingCall).not.toHaveBeenCalled();
  });

  it('stops ringing after 45 seconds if the app never handles it', async () => {
    loadJavaScript();

    await jest.advanceTimersByTimeAsync(45_000);

    expect(await listCallStates()).toEqual([]);
  });
});

describe('a ringing call', () => {
  beforeEach(async () => {
    loadJavaScript();
    await callUi.showIncomingCall(incomingCall);
    await flushPromises();
  });

  it('is named after its entrance', () => {
    expect(callKit.listCalls()).toEqual([{ name: 'Front door', state: 'ringing' }]);
  });

  it('stops ringing after timeoutMs', async () => {
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await listCallStates()).toEqual([]);
  });

  it('does not time out once answered', async () => {
    callKit.performAnswer(callId);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await listCallStates()).toEqual(['connected']);
  });

  it('is answered in CallKit after its VoIP push has also reported it', async () => {
    callKit.reportIncomingCall(callId, 'Front door');
    await flushPromises();

    await callUi.markCallAnswered(callSummary);

    expect(callKit.answerIncomingCall).toHaveBeenCalledWith(callId);
  });

  it("reports the user's actions", async () => {
    callKit.performAnswer(callId);
    callKit.performMute(callId, true);
    callKit.performEnd(callId);

    expect(await listActions()).toEqual([
      { type: 'answer', callId },
      { type: 'mute', callId, isMuted: true },
      { type: 'end', callId },
    ]);
  });

  it("does not report the app's own requests as actions", async () => {
    await callUi.markCallAnswered(callSummary);
    callUi.setMuted(callId, true);
    callUi.setMuted(callId, false);
    await callUi.endCall(callId, 'local');

    expect(await listActions()).toEqual([]);
  });

  it('is not answered a second time after the user answers in CallKit', async () => {
    callKit.performAnswer(callId);
    await flushPromises();

    await callUi.markCallAnswered(callSummary);

    expect(callKit.answerIncomingCall).not.toHaveBeenCalled();
  });

  it.each([
    ['failed', 1],
    ['remote', 2],
    ['missed', 3],
    ['answeredElsewhere', 4],
  ])('reports end reason %s as code %i', async (reason, expectedCode) => {
    await callUi.endCall(callId, reason);

    expect(callKit.reportEndCallWithUUID.mock.calls).toEqual([[callId, expectedCode]]);
  });

  it('is ended again if its VoIP push arrives after it has ended', async () => {
    await callUi.endCall(callId, 'answeredElsewhere');

    callKit.reportIncomingCall(callId, 'Front door');

    expect(await listCallStates()).toEqual([]);
  });

  it('can ring again after ending as failed', async () => {
    await callUi.endCall(callId, 'failed');

    await callUi.showIncomingCall(incomingCall);

    expect(await listCallStates()).toEqual(['ringing']);
  });

  it('reports an end action when CallKit resets', async () => {
    emitNativeEvent('RNCallKeepProviderReset');

    expect(await listActions()).toEqual([{ type: 'end', callId }]);
  });
});

describe('a call that CallKit is not ringing', () => {
  beforeEach(loadJavaScript);

  it('starts as a connected outgoing call when answered', async () => {
    await callUi.markCallAnswered(callSummary);
    await flushPromises();

    expect(callKit.reportConnectedOutgoingCallWithUUID).toHaveBeenCalledWith(callId);
  });

  it('can be answered in the app after Do Not Disturb filtered it', async () => {
    callKit.reportIncomingCall(callId, 'Front door', 'FilteredByDoNotDisturb');
    await flushPromises();
    await callUi.showIncomingCall(incomingCall);

    await callUi.markCallAnswered(callSummary);

    expect(await listCallStates()).toEqual(['connected']);
  });
});

describe('the audio session', () => {
  const callAudio = native.CallAudioIOS;

  async function answerCall() {
    await callUi.markCallAnswered(callSummary);
    await flushPromises();
  }

  beforeEach(loadJavaScript);

  it('enables WebRTC audio only between Answer and the end of the call', async () => {
    await answerCall();
    await callUi.endCall(callId, 'remote');
    await flushPromises();

    expect(callAudio.setAudioEnabled.mock.calls).toEqual([[false], [true], [false]]);
  });

  it('forwards its activation to RTCAudioSession', async () => {
    await answerCall();

    expect(native.WebRTCModule.audioSessionDidActivate).toHaveBeenCalledTimes(1);
  });

  it('defers the speaker override until activation', async () => {
    await callUi.setSpeakerEnabled(callId, true);

    await answerCall();

    expect(callAudio.setSpeakerEnabled.mock.calls).toEqual([[true]]);
  });

  it.each([
    { cause: 'a category change', reason: 3, expectedCalls: [[true]] },
    { cause: 'a new headset', reason: 1, expectedCalls: [] },
  ])(
    'applies the speaker overrides $expectedCalls after $cause',
    async ({ reason, expectedCalls }) => {
      await answerCall();
      await callUi.setSpeakerEnabled(callId, true);
      callAudio.setSpeakerEnabled.mockClear();

      emitNativeEvent('RNCallKeepDidChangeAudioRoute', { output: 'Receiver', reason });

      expect(callAudio.setSpeakerEnabled.mock.calls).toEqual(expectedCalls);
    },
  );

  it.each([
    ['Receiver', false],
    ['Speaker', false],
    ['Headphones', true],
    ['BluetoothHFP', true],
  ])('with output %s, resolves isHeadsetConnected as %s', async (portType, expectedResult) => {
    callAudio.listOutputPortTypes.mockResolvedValue([portType]);

    expect(await callUi.isHeadsetConnected()).toBe(expectedResult);
  });
});
