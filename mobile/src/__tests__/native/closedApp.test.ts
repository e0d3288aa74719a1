import { denyMicrophone, native } from './support/nativeModules';
import { callEndpoints } from '@foyer/contract/calls';
import { mediaEndpoints } from '@foyer/contract/media';
import { getRelativeTime } from '../../../../test/support/time';
import { waitUntil } from '../../../../test/support/waitUntil';
import { api, socketServer } from '../support/testServers';
import { createNativeError, emitNativeEvent } from './support/nativeEvents';
import {
  answerBeforeLaunch,
  deliverPush,
  isCallAudioActive,
  listRingingNames,
  pressSystemButton,
} from './support/phone';
import { moveAppToForeground } from './support/productionApp';
import { serveCall } from './support/ringingCall';

// These tests run the production index.js with no screen mounted.

const webRtc = native.WebRTCModule;

async function ringClosedApp() {
  const message = serveCall({ entranceName: 'North gate' });
  await deliverPush(message);
  await waitUntil(() => require('../../store/calls/callStore').findOngoingCall(message.callId));
  return message.callId;
}

function waitForMicrophone(connectionCount = 1) {
  return waitUntil(() => webRtc.senderReplaceTrack.mock.calls.length === connectionCount);
}

async function answerInClosedApp() {
  const callId = await ringClosedApp();
  await pressSystemButton('Answer');
  await waitForMicrophone();
  return callId;
}

function waitForRingToStop() {
  return waitUntil(() => listRingingNames().length === 0);
}

describe('check 4: a call to a closed app', () => {
  it("rings with the entrance's name", async () => {
    await ringClosedApp();

    expect(listRingingNames()).toEqual(['North gate']);
  });

  it('uses neither the microphone nor the audio session before Answer', async () => {
    await ringClosedApp();

    expect(webRtc.getUserMedia).not.toHaveBeenCalled();
    expect(isCallAudioActive()).toBe(false);
  });

  it('sends call:answer on Answer', async () => {
    const callId = await answerInClosedApp();

    expect(socketServer.listRequests('call:answer')).toEqual([{ callId }]);
  });

  it('exchanges the offer and the answer on Answer', async () => {
    const callId = await answerInClosedApp();

    expect(api.listRequests(mediaEndpoints.openCallMedia)).toEqual([
      { params: { callId }, body: { sdp: 'v=0 offer' } },
    ]);
    expect(webRtc.peerConnectionSetRemoteDescription.mock.lastCall[1].sdp).toBe('v=0 answer');
  });

  it('activates the audio session on Answer', async () => {
    await answerInClosedApp();

    expect(isCallAudioActive()).toBe(true);
  });

  it('declines the call on Decline', async () => {
    const callId = await ringClosedApp();

    await pressSystemButton('Decline');

    expect(await waitUntil(() => socketServer.listRequests('call:decline')[0])).toEqual({ callId });
    expect(listRingingNames()).toEqual([]);
  });

  it('still negotiates video without the microphone permission', async () => {
    denyMicrophone();
    await ringClosedApp();

    await pressSystemButton('Answer');
    await waitUntil(() => isCallAudioActive() && webRtc.peerConnectionGetStats.mock.lastCall);

    expect(webRtc.peerConnectionClose).not.toHaveBeenCalled();
  });

  it('releases the microphone and the audio session when the visitor hangs up', async () => {
    const callId = await answerInClosedApp();

    await socketServer.emitEvent('call:ended', { callId, outcome: 'answered' });
    await waitUntil(() => !isCallAudioActive());

    expect(webRtc.mediaStreamTrackRelease).toHaveBeenCalledWith('microphone');
  });

  it('opens new media after a change from Wi-Fi to mobile data', async () => {
    await answerInClosedApp();

    emitNativeEvent('netInfo.networkStatusDidChange', { type: 'cellular', isConnected: true });
    await waitForMicrophone(2);

    expect(api.listRequests(mediaEndpoints.openCallMedia)).toHaveLength(2);
    expect(isCallAudioActive()).toBe(true);
  });
});

describe('failure cases', () => {
  it('shows a missed call for a ring message that arrives 60 seconds late', async () => {
    const endedAt = getRelativeTime(-15_000);

    await deliverPush(
      serveCall({
        outcome: 'missed',
        startedAt: getRelativeTime(-60_000),
        ringDeadline: endedAt,
        endedAt,
      }),
    );
    await waitForRingToStop();

    expect(native.NotifeeApiModule.displayNotification.mock.calls).toMatchObject([
      [{ title: 'Missed call' }],
    ]);
  });

  it('stops the ring, with no missed call, if another phone answered before the socket connected', async () => {
    const acceptHandshakes: (() => void)[] = [];
    socketServer.server.use((_socket, next) => acceptHandshakes.push(next));
    const callId = await ringClosedApp();
    const acceptHandshake = await waitUntil(() => acceptHandshakes[0]);

    serveCall({ id: callId, outcome: 'answered' });
    acceptHandshake();
    await waitForRingToStop();

    expect(native.NotifeeApiModule.listTitles()).toEqual([]);
  });

  it('connects the call when Answer is tapped before JavaScript has loaded', async () => {
    const message = serveCall();

    await answerBeforeLaunch(message);
    await waitForMicrophone();

    expect(socketServer.listRequests('call:answer')).toEqual([{ callId: message.callId }]);
    expect(isCallAudioActive()).toBe(true);
  });

  it('is still signed in after a background launch with an unreadable keychain', async () => {
    const readPassword = native.RNKeychainManager.getGenericPasswordForOptions;
    const readUnlockedKeychain = readPassword.getMockImplementation();
    readPassword.mockRejectedValue(createNativeError('E_AUTH_INTERACTION_NOT_ALLOWED'));
    await deliverPush(serveCall());
    await waitForRingToStop();

    readPassword.mockImplementation(readUnlockedKeychain);
    moveAppToForeground();

    const socket = await waitUntil(() => [...socketServer.server.sockets.sockets.values()][0]);
    expect(socket.handshake.auth).toEqual({ token: 'fixture-token' });
  });

  it('stops the ring without a request when the phone is signed out', async () => {
    native.RNKeychainManager.passwords.clear();

    await deliverPush(serveCall());
    await waitForRingToStop();

    expect(api.listRequests(callEndpoints.getCall)).toEqual([]);
  });
});
