import { callEndpoints } from '@foyer/contract/calls';
import { SERVER_TIME_HEADER } from '@foyer/contract/endpoint';
import { AppState } from 'react-native';
import { getRelativeTime, HOUR_MS } from '../../../../test/support/time';
import { restoreSession, useSessionStore } from '../../store/sessionStore';
import { buildAnsweredCall, buildCall } from '../support/callFixtures';
import { launchHeadless, services } from '../support/testApp';
import {
  blockSocketHandshakes,
  emitRing,
  emitSystemAction,
  launchConnected,
  launchInBackground,
  pushRing,
  serveCall,
  startConversation,
} from '../support/testCalls';
import { api, socketServer } from '../support/testServers';

function pushRingStopped(call) {
  return services.pushGateway.messages.emitEvent({ type: 'call:ring-stopped', callId: call.id });
}

function ignoreSocketRequests() {
  for (const socket of socketServer.server.sockets.sockets.values()) socket.offAny();
}

function dropCallRequests() {
  api.setResponder(callEndpoints.getCall, (_request, response) => response.destroy());
}

describe('call:ring', () => {
  it('rings with no screen mounted, and opens no media', async () => {
    const call = serveCall();
    await launchInBackground();

    await pushRing(call);

    expect(services.systemCallUi.callStates.get(call.id)).toBe('ringing');
    expect(services.webRtc.peers).toEqual([]);
  });

  it('shows a missed call and does not ring when it arrives 60 s late', async () => {
    const call = serveCall(
      buildCall({ outcome: 'missed', ringDeadline: getRelativeTime(-15_000) }),
    );
    const showIncomingCall = jest.spyOn(services.systemCallUi, 'showIncomingCall');
    await launchInBackground();

    await pushRing(call);

    expect(showIncomingCall).not.toHaveBeenCalled();
    expect(services.systemCallUi.endReasons.get(call.id)).toBe('missed');
    expect(services.systemCallUi.missedCalls).toEqual([
      { callId: call.id, entranceName: 'Front door' },
    ]);
  });

  it.each([
    ['a live call rings', 'fast', -HOUR_MS, 30_000, 'ringing'],
    ['an expired call does not ring', 'slow', HOUR_MS, -1_000, undefined],
  ])(
    '%s when the phone clock is an hour %s',
    async (_title, _drift, offsetMs, remainingMs, expected) => {
      const call = buildCall({ ringDeadline: getRelativeTime(offsetMs + remainingMs) });
      blockSocketHandshakes();
      api.setResponder(callEndpoints.getCall, (_request, response) =>
        response.setHeader(SERVER_TIME_HEADER, Date.now() + offsetMs).json(call),
      );
      await launchInBackground();

      await pushRing(call);

      expect(services.systemCallUi.callStates.get(call.id)).toBe(expected);
    },
  );

  it('ends an unknown call without a notification', async () => {
    const call = buildCall();
    api.setError(callEndpoints.getCall, 404, 'not_found', 'Not found');
    await launchInBackground();

    await pushRing(call);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('remote');
    expect(services.systemCallUi.missedCalls).toEqual([]);
  });

  it('rings when only the first fetch fails', async () => {
    const call = buildCall();
    api.setResponder(callEndpoints.getCall, (_request, response) => {
      serveCall(call);
      response.destroy();
    });
    await launchInBackground();

    await pushRing(call);

    expect(services.systemCallUi.callStates.get(call.id)).toBe('ringing');
  });

  it('answers although the socket stopped responding while the app was suspended', async () => {
    await launchConnected();
    ignoreSocketRequests();
    AppState.currentState = 'background';
    const call = serveCall();

    await pushRing(call);
    await emitSystemAction('answer', call);

    expect(services.systemCallUi.callStates.get(call.id)).toBe('answered');
  });

  it('ends a call that cannot be fetched, and shows it as missed', async () => {
    const call = buildCall();
    dropCallRequests();
    await launchInBackground();

    await pushRing(call);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('failed');
    expect(services.systemCallUi.missedCalls).toHaveLength(1);
  });

  it('ends the call without a notification on a signed-out phone', async () => {
    const call = serveCall();
    launchHeadless();

    await pushRing(call);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('failed');
    expect(services.systemCallUi.missedCalls).toEqual([]);
  });

  it('ends the call and retains the session when the keychain is unreadable', async () => {
    const call = serveCall();
    services.tokenStorage.isReadable = false;
    await launchInBackground();

    await pushRing(call);
    services.tokenStorage.isReadable = true;
    await restoreSession();

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('failed');
    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  it('does not restart a call that the user has declined', async () => {
    await launchConnected();
    const call = await emitRing();
    await emitSystemAction('end', call);

    await pushRing(call);

    expect(services.systemCallUi.callStates.size).toBe(0);
  });
});

describe('call:ring-stopped', () => {
  async function ringWithoutSocket() {
    blockSocketHandshakes();
    const call = serveCall();
    await launchInBackground();
    await pushRing(call);
    return call;
  }

  it('stops the ring of a phone with no app socket when another phone answers', async () => {
    const call = await ringWithoutSocket();
    serveCall({ ...call, outcome: 'answered' });

    await pushRingStopped(call);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('answeredElsewhere');
  });

  it('stops the ring even if the call cannot be fetched', async () => {
    const call = await ringWithoutSocket();
    dropCallRequests();

    await pushRingStopped(call);

    expect(services.systemCallUi.endReasons.get(call.id)).toBe('remote');
  });

  it('does not end the conversation of the phone that answered', async () => {
    await launchConnected();
    const call = await startConversation();
    serveCall(buildAnsweredCall(call));

    await pushRingStopped(call);

    expect(services.systemCallUi.callStates.get(call.id)).toBe('answered');
  });
});

describe('test:ring', () => {
  it.each(['answer', 'end'])('rings until the system action %s', async (type) => {
    const ring = buildCall();
    await launchInBackground();
    await pushRing(ring, 'test:ring');
    expect(services.systemCallUi.callStates.get(ring.id)).toBe('ringing');

    await emitSystemAction(type, ring);

    expect(services.systemCallUi.endReasons.get(ring.id)).toBe('local');
  });

  it('does not ring after its deadline', async () => {
    const ring = buildCall({ ringDeadline: getRelativeTime(-1_000) });
    await launchInBackground();

    await pushRing(ring, 'test:ring');

    expect(services.systemCallUi.endReasons.get(ring.id)).toBe('missed');
  });
});
