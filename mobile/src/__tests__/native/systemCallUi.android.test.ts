import { denyMicrophone, native } from './support/nativeModules';
import { createSystemCallUi } from '../../native/android/systemCallUi';
import { CallEvents } from '../../native/CallEvents';
import { setAppState } from '../support/appState';
import { callId, callSummary, incomingCall } from './support/ringFixtures';
import { flushPromises } from './support/fakeTimers';
import { runHeadlessTask } from './support/nativeEvents';

const notifee = native.NotifeeApiModule;
const callSupport = native.CallSupportAndroid;
let callUi;

beforeEach(() => {
  callUi = createSystemCallUi(new CallEvents());
});

describe('ringing', () => {
  it('shows a looping full-screen notification with Decline and Answer', async () => {
    await callUi.showIncomingCall(incomingCall);

    expect(notifee.listNotifications()[0].android).toMatchObject({
      channelId: 'incoming-calls',
      category: 'call',
      loopSound: true,
      timeoutAfter: 30_000,
      fullScreenAction: { launchActivity: 'app.foyer.call.CallActivity' },
      actions: [{ title: 'Decline' }, { title: 'Answer' }],
    });
  });

  it('displays a repeated ring once', async () => {
    await Promise.all([
      callUi.showIncomingCall(incomingCall),
      callUi.showIncomingCall(incomingCall),
    ]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('accepts a timeoutMs of 0', async () => {
    await expect(
      callUi.showIncomingCall({ ...callSummary, timeoutMs: 0 }),
    ).resolves.toBeUndefined();
  });

  it('rings even if Android refuses the keep-alive task', async () => {
    callSupport.startKeepAliveTask.mockRejectedValue(new Error('Not allowed to start service'));

    await callUi.showIncomingCall(incomingCall);

    expect(notifee.listTitles()).toEqual(['Front door']);
  });

  it("replaces the call's missed-call notification", async () => {
    await callUi.showMissedCall(callSummary);

    await callUi.showIncomingCall(incomingCall);

    expect(notifee.listTitles()).toEqual(['Front door']);
  });

  it('stops a ring whose notification is still being displayed', async () => {
    const displayNotification = notifee.displayNotification.getMockImplementation();
    notifee.displayNotification.mockImplementation(async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await displayNotification(notification);
    });

    void callUi.showIncomingCall(incomingCall);
    void callUi.endCall(callId, 'answeredElsewhere');
    await jest.advanceTimersByTimeAsync(100);

    expect(notifee.listTitles()).toEqual([]);
  });
});

describe('an answered call', () => {
  it('stops ringing', async () => {
    await callUi.showIncomingCall(incomingCall);

    await callUi.markCallAnswered(callSummary);

    expect(notifee.listTitles()).toEqual([]);
  });

  it('starts the audio session once', async () => {
    await callUi.markCallAnswered(callSummary);
    await callUi.markCallAnswered(callSummary);

    expect(native.InCallManager.start).toHaveBeenCalledTimes(1);
  });

  it('starts the microphone service only once an Activity is visible', async () => {
    setAppState('background');
    await callUi.markCallAnswered(callSummary);
    await flushPromises();
    expect(callSupport.startMicrophoneService).not.toHaveBeenCalled();

    setAppState('active');
    await flushPromises();

    expect(callSupport.startMicrophoneService).toHaveBeenCalledWith(callId, 'Front door');
  });

  it('does not start the microphone service without RECORD_AUDIO', async () => {
    denyMicrophone();

    await callUi.markCallAnswered(callSummary);
    await flushPromises();

    expect(callSupport.startMicrophoneService).not.toHaveBeenCalled();
  });

  it('does not start the microphone service after an immediate end', async () => {
    await Promise.all([callUi.markCallAnswered(callSummary), callUi.endCall(callId, 'remote')]);
    await flushPromises();

    expect(callSupport.startMicrophoneService).not.toHaveBeenCalled();
  });

  it('releases its audio when it ends', async () => {
    await callUi.markCallAnswered(callSummary);

    await callUi.endCall(callId, 'remote');

    expect(native.InCallManager.stop).toHaveBeenCalledTimes(1);
    expect(callSupport.stopMicrophoneService).toHaveBeenCalledTimes(1);
  });

  it('retains its audio when another call ends', async () => {
    await callUi.markCallAnswered(callSummary);

    await callUi.endCall('another-call', 'missed');

    expect(native.InCallManager.stop).not.toHaveBeenCalled();
  });

  it("reports its notification's Hang up button as an end action", async () => {
    const handleAction = jest.fn();
    callUi.onAction(handleAction);

    await runHeadlessTask('HangUp', { payload: callId });

    expect(handleAction.mock.calls).toEqual([[{ type: 'end', callId }]]);
  });
});

describe('audio routing', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('converts speaker %s to the native flag %i', async (isEnabled, expectedFlag) => {
    await callUi.setSpeakerEnabled(callId, isEnabled);

    expect(native.InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
  });

  it.each([
    { output: 'the speaker', type: 2, hasPermission: true, expectedResult: false },
    { output: 'a wired headset', type: 3, hasPermission: false, expectedResult: true },
    { output: 'a USB headset', type: 22, hasPermission: false, expectedResult: true },
    { output: 'Bluetooth', type: 7, hasPermission: true, expectedResult: true },
    {
      output: 'Bluetooth without permission',
      type: 7,
      hasPermission: false,
      expectedResult: false,
    },
  ])(
    'resolves isHeadsetConnected as $expectedResult for $output',
    async ({ type, hasPermission, expectedResult }) => {
      callSupport.listAudioOutputTypes.mockResolvedValue([type]);
      native.PermissionsAndroid.checkPermission.mockResolvedValue(hasPermission);

      expect(await callUi.isHeadsetConnected()).toBe(expectedResult);
    },
  );
});

describe('dismissCallScreen', () => {
  it('finishes the lock-screen Activity', () => {
    callUi.dismissCallScreen();

    expect(callSupport.finishCallActivity).toHaveBeenCalledTimes(1);
  });

  it('finishes the keep-alive task that the ring started', async () => {
    const { notifyTaskFinished } = native.HeadlessJsTaskSupport;
    callSupport.startKeepAliveTask.mockImplementation(() =>
      runHeadlessTask('KeepAlive', { payload: '' }),
    );
    await callUi.showIncomingCall(incomingCall);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(notifyTaskFinished).not.toHaveBeenCalled();

    callUi.dismissCallScreen();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(notifyTaskFinished).toHaveBeenCalledTimes(1);
  });
});
