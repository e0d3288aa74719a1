import { mediaEndpoints } from '@foyer/contract/media';
import { AppState } from 'react-native';
import { waitUntil } from '../../../../test/support/waitUntil';
import { listLiveCalls } from '../../api/calls';
import { setMuted } from '../../store/calls/callActions';
import { useCallMediaStore } from '../../store/calls/CallMedia';
import { launchSignedIn, services } from '../support/testApp';
import {
  emitRing,
  emitSystemAction,
  enableFakeTimers,
  launchConnected,
  serveCallMedia,
  startConversation,
  waitForMicrophone,
  waitForPeer,
} from '../support/testCalls';
import { api } from '../support/testServers';

describe('while ringing', () => {
  beforeEach(() => launchSignedIn());

  it('receives video without starting the microphone', async () => {
    await emitRing();

    await waitUntil(() => useCallMediaStore.getState().hasVideo);

    expect(services.webRtc.peers).toMatchObject([{ isMicrophoneStarted: false }]);
  });

  it('reuses the same session on Answer', async () => {
    const call = await emitRing();
    await waitForPeer();

    await emitSystemAction('answer', call);

    await waitForMicrophone();
    expect(api.listRequests(mediaEndpoints.openCallMedia)).toHaveLength(1);
  });

  it('opens no media while the mounted app is in the background', async () => {
    AppState.currentState = 'background';

    await emitRing();
    await listLiveCalls();

    expect(api.listRequests(mediaEndpoints.listIceServers)).toEqual([]);
  });

  it('opens a session on Answer after exceeding the viewer limit', async () => {
    api.setError(mediaEndpoints.openCallMedia, 409, 'viewer_limit', 'Too many viewers');
    const call = await emitRing();
    await waitUntil(() => services.webRtc.peers[0]?.isClosed);
    serveCallMedia();

    await emitSystemAction('answer', call);

    expect((await waitForMicrophone(1)).isClosed).toBe(false);
  });
});

describe('during a conversation', () => {
  let call;
  let firstPeer;

  beforeEach(async () => {
    await launchConnected();
    enableFakeTimers();
    call = await startConversation();
    firstPeer = await waitForMicrophone();
  });

  it('replaces the connection after a change from Wi-Fi to mobile data', async () => {
    await services.connectivity.setNetworkType('cellular');

    await waitForMicrophone(1);
    expect(firstPeer.isClosed).toBe(true);
  });

  it('stays muted on the new connection', async () => {
    setMuted(call.id, true);

    await services.connectivity.setNetworkType('cellular');

    expect((await waitForMicrophone(1)).isMicrophoneMuted).toBe(true);
  });

  it('replaces a failed connection', async () => {
    firstPeer.options.onStateChange('failed');

    await jest.advanceTimersByTimeAsync(2_000);

    await waitForMicrophone(1);
    expect(useCallMediaStore.getState().connectionState).toBe('connected');
  });

  it('retains a connection that recovers by itself', async () => {
    firstPeer.options.onStateChange('disconnected');
    firstPeer.options.onStateChange('connected');

    await jest.advanceTimersByTimeAsync(16_000);

    expect(services.webRtc.peers).toMatchObject([{ isClosed: false }]);
  });

  it('ends the call after 15 s without media', async () => {
    api.setError(mediaEndpoints.openCallMedia, 409, 'denied_offline', 'Entrance offline');
    firstPeer.options.onStateChange('failed');

    await jest.advanceTimersByTimeAsync(15_000);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('failed');
  });

  it('stops presenting frozen video as live', async () => {
    await waitUntil(() => useCallMediaStore.getState().hasVideo);
    services.webRtc.isVideoAvailable = false;

    await jest.advanceTimersByTimeAsync(6_000);

    expect(useCallMediaStore.getState().hasVideo).toBe(false);
  });
});
