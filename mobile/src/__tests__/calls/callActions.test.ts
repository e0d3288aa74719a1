import { waitUntil } from '../../../../test/support/waitUntil';
import { waitForSocket } from '../../api/socket';
import { endCall } from '../../store/calls/callActions';
import { onRingingCallsChange } from '../../store/calls/callStore';
import { unlockCall } from '../../store/calls/callUnlock';
import { services } from '../support/testApp';
import {
  emitRing,
  emitSystemAction,
  enableFakeTimers,
  launchConnected,
  launchInBackground,
  pushRing,
  serveCall,
  startConversation,
  waitForMicrophone,
} from '../support/testCalls';
import { socketServer } from '../support/testServers';

describe('from a cold start', () => {
  it('connects the call when Answer was tapped before JavaScript loaded', async () => {
    const call = serveCall();
    await launchInBackground();

    await Promise.all([emitSystemAction('answer', call), pushRing(call)]);

    await waitForMicrophone();
    expect(socketServer.listRequests('call:answer')).toEqual([{ callId: call.id }]);
    expect(services.systemCallUi.callStates.get(call.id)).toBe('answered');
  });

  it('declines when both Answer and End were tapped before JavaScript loaded', async () => {
    const call = serveCall();
    await launchInBackground();

    await Promise.all([emitSystemAction('answer', call), emitSystemAction('end', call)]);

    expect(socketServer.listRequests('call:answer')).toEqual([]);
    expect(socketServer.listRequests('call:decline')).toEqual([{ callId: call.id }]);
  });

  it('fails an Answer after 8 s without a socket, and never sends it later', async () => {
    enableFakeTimers();
    const pendingHandshakes = [];
    socketServer.server.use((_socket, next) => pendingHandshakes.push(next));
    const call = serveCall();
    await launchInBackground();
    await pushRing(call);
    const acceptHandshake = await waitUntil(() => pendingHandshakes[0]);

    await Promise.all([emitSystemAction('answer', call), jest.advanceTimersByTimeAsync(8_100)]);
    acceptHandshake();
    await waitForSocket();
    await endCall(call.id);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('failed');
    expect(socketServer.listRequests('call:answer')).toEqual([]);
  });

  it('unlocks for the watch with no screen and no media, then hangs up', async () => {
    const call = serveCall();
    await launchInBackground();

    await unlockCall(call.id, 'watch');

    expect(socketServer.listRequests('call:unlock')).toMatchObject([
      { callId: call.id, method: 'watch' },
    ]);
    expect(socketServer.listRequests('call:hang-up')).toEqual([{ callId: call.id }]);
    expect(services.webRtc.peers).toEqual([]);
  });
});

describe('while connected', () => {
  beforeEach(launchConnected);

  it('sends one answer when the system echoes the action', async () => {
    const call = await startConversation();

    await emitSystemAction('answer', call);

    expect(socketServer.listRequests('call:answer')).toHaveLength(1);
  });

  it('never starts the microphone when the answer is lost', async () => {
    const call = await emitRing();
    socketServer.setError('call:answer', 'answered_elsewhere', 'Answered elsewhere');

    await emitSystemAction('answer', call);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('answeredElsewhere');
    expect(services.webRtc.peers.filter((peer) => peer.isMicrophoneStarted)).toEqual([]);
  });

  it('hangs up and closes the media on the end action after Answer', async () => {
    const call = await startConversation();
    const peer = await waitForMicrophone();

    await emitSystemAction('end', call);

    expect(socketServer.listRequests('call:hang-up')).toEqual([{ callId: call.id }]);
    expect(peer.isClosed).toBe(true);
  });

  it('mutes the microphone on the mute action', async () => {
    const call = await startConversation();
    const peer = await waitForMicrophone();

    await services.systemCallUi.actions.emitEvent({ type: 'mute', callId: call.id, isMuted: true });

    expect(peer.isMicrophoneMuted).toBe(true);
  });

  it.each([
    [true, false],
    [false, true],
  ])('sets the speaker to %s when hasHeadset is %s', async (expected, hasHeadset) => {
    Object.assign(services.systemCallUi, { hasHeadset, isSpeakerEnabled: null });

    await startConversation();

    expect(services.systemCallUi.isSpeakerEnabled).toBe(expected);
  });

  it("rejects a denied watch unlock with the backend's message, and keeps ringing", async () => {
    const call = await emitRing();
    socketServer.setError('call:unlock', 'denied_offline', 'Entrance offline');

    await expect(unlockCall(call.id, 'watch')).rejects.toThrow('Entrance offline');

    expect(services.systemCallUi.callStates.get(call.id)).toBe('ringing');
  });

  it('reports each change of the ringing calls', async () => {
    const listener = jest.fn();
    const unsubscribe = onRingingCallsChange(listener);

    const call = await emitRing({ entranceName: 'Side gate' });
    await endCall(call.id);
    unsubscribe();

    expect(listener).toHaveBeenNthCalledWith(1, [
      expect.objectContaining({ entranceName: 'Side gate' }),
    ]);
    expect(listener).toHaveBeenLastCalledWith([]);
  });
});
