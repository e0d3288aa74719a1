import { native } from './support/nativeModules';
import { CallEvents } from '../../native/CallEvents';
import { createWatch } from '../../native/ios/watch';
import { observeNotificationPresses } from '../../native/notifications';
import { setAppState } from '../support/appState';
import { flushPromises } from './support/fakeTimers';
import { emitNativeEvent } from './support/nativeEvents';
import { ACTION_PRESS, NOTIFEE_EVENT } from './support/notifeeModule';

const IDLE_STATE = { isSignedIn: true, favourites: [], ringingCalls: [] };
const IDLE_ENVELOPE = { json: '{"isSignedIn":true,"favourites":[],"ringingCalls":[]}' };
const RINGING_STATE = {
  ...IDLE_STATE,
  ringingCalls: [{ id: 'call-1', entranceName: 'North gate', entranceType: 'gate', expiresAt: 1 }],
};

const { WatchConnectivity: session, NotifeeApiModule: notifee } = native;
let watch;

beforeEach(() => {
  session.getIsWatchAppInstalled.mockResolvedValue(true);
  setAppState('background');
  watch = createWatch();
});

async function publishStates(...states) {
  await Promise.all(states.map((state) => watch.publishState(state)));
  await flushPromises();
}

describe('the state', () => {
  it('reaches a closed watch app as the application context only', async () => {
    await publishStates(IDLE_STATE);

    expect(session.updateApplicationContext.mock.calls).toEqual([[IDLE_ENVELOPE]]);
    expect(session.sendMessage).not.toHaveBeenCalled();
  });

  it('reaches an open watch app as a live message', async () => {
    session.getReachability.mockResolvedValue(true);

    await publishStates(IDLE_STATE);

    expect(session.sendMessage.mock.calls).toEqual([[IDLE_ENVELOPE]]);
  });

  it('is sent only once the watch app is installed', async () => {
    session.getIsWatchAppInstalled.mockResolvedValueOnce(false);
    await publishStates(IDLE_STATE);
    expect(session.updateApplicationContext).not.toHaveBeenCalled();

    emitNativeEvent('WatchInstallStatusChanged', { installed: true });
    await flushPromises();

    expect(session.updateApplicationContext.mock.calls).toEqual([[IDLE_ENVELOPE]]);
  });
});

it("replies to a message with the handler's response", async () => {
  const handleRequest = jest.fn().mockResolvedValue({ isSuccess: true, message: '', phoneTime: 5 });
  watch.onRequest(handleRequest);

  const envelope = await session.receiveMessage({ json: '{"type":"ping"}' });

  expect(handleRequest.mock.calls).toEqual([['{"type":"ping"}']]);
  expect(envelope).toEqual({ json: '{"isSuccess":true,"message":"","phoneTime":5}' });
});

describe('the call notification', () => {
  it('is posted once per call, with the call id that the watch app reads', async () => {
    await publishStates(RINGING_STATE, RINGING_STATE);

    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{ title: 'North gate', data: { callId: 'call-1' }, ios: { categoryId: 'watch-alert' } }],
    ]);
  });

  it('has foreground actions whose ids are command types, with Decline first', async () => {
    await publishStates(RINGING_STATE);

    expect(notifee.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      {
        id: 'watch-alert',
        actions: [
          { id: 'declineCall', title: 'Decline', foreground: true },
          { id: 'unlockCall', title: 'Unlock', foreground: true },
        ],
      },
    ]);
  });

  it('is removed even if the ring ends while it is being posted', async () => {
    await publishStates(RINGING_STATE, IDLE_STATE);

    expect(notifee.listTitles()).toEqual([]);
  });

  it('is not posted without the watch app', async () => {
    session.getIsWatchAppInstalled.mockResolvedValue(false);

    await publishStates(RINGING_STATE);

    expect(notifee.listTitles()).toEqual([]);
  });

  it('is not posted while the phone app is in the foreground', async () => {
    setAppState('active');

    await publishStates(RINGING_STATE);

    expect(notifee.listTitles()).toEqual([]);
  });

  it('opens the call screen if Unlock is pressed on the iPhone', async () => {
    const callEvents = new CallEvents();
    const handleTap = jest.fn();
    callEvents.taps.subscribe(handleTap);
    observeNotificationPresses(callEvents);
    await publishStates(RINGING_STATE);
    const [notification] = notifee.listNotifications();

    emitNativeEvent(NOTIFEE_EVENT, {
      type: ACTION_PRESS,
      detail: { notification, pressAction: { id: 'unlockCall' } },
    });

    expect(handleTap.mock.calls).toEqual([[{ type: 'incomingCall', callId: 'call-1' }]]);
  });
});
