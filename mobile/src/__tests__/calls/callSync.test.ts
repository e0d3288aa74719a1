import { callEndpoints } from '@foyer/contract/calls';
import { getRelativeTime } from '../../../../test/support/time';
import { waitUntil } from '../../../../test/support/waitUntil';
import { closeSocket } from '../../api/socket';
import { buildAnsweredCall, buildCall } from '../support/callFixtures';
import { buildPage } from '../support/fixtures';
import { services } from '../support/testApp';
import {
  emitRing,
  emitSystemAction,
  enableFakeTimers,
  launchConnected,
  serveCall,
  startConversation,
  waitForEndReason,
  waitForMicrophone,
} from '../support/testCalls';
import { api, socketServer } from '../support/testServers';

function reconnectWithLiveCalls(...calls) {
  api.setResponse(callEndpoints.listLiveCalls, buildPage(calls));
  socketServer.server.disconnectSockets();
}

beforeEach(launchConnected);

it('rings for a call that started while the socket was disconnected', async () => {
  const call = serveCall();

  reconnectWithLiveCalls(call);

  expect(await waitUntil(() => services.systemCallUi.callStates.get(call.id))).toBe('ringing');
});

it('stops a ring that was answered while the socket was disconnected', async () => {
  const call = await emitRing();
  serveCall({ ...call, outcome: 'answered' });

  reconnectWithLiveCalls();

  expect(await waitForEndReason(call)).toBe('answeredElsewhere');
});

it('resumes a conversation that the backend still has for this phone', async () => {
  const call = serveCall(buildAnsweredCall());

  reconnectWithLiveCalls(call);

  await waitForMicrophone();
  expect(services.systemCallUi.callStates.get(call.id)).toBe('answered');
});

it('repeats a hang-up that the backend did not apply', async () => {
  const call = await startConversation();
  socketServer.setError('call:hang-up', 'internal', 'Something went wrong');
  await emitSystemAction('end', call);

  reconnectWithLiveCalls(buildAnsweredCall(call));

  await waitUntil(() => socketServer.listRequests('call:hang-up').length === 2);
  expect(services.systemCallUi.callStates.size).toBe(0);
});

it('stops a ring when the user loses access to the call', async () => {
  const call = await emitRing();
  api.setError(callEndpoints.getCall, 404, 'not_found', 'Not found');

  await socketServer.emitEvent('access:changed', {});

  expect(await waitForEndReason(call)).toBe('remote');
});

it('fetches the call instead of ringing when call:ring is delivered late', async () => {
  const call = buildCall({ startedAt: getRelativeTime(-20_000) });
  serveCall({ ...call, outcome: 'answered' });

  await socketServer.emitEvent('call:ring', call);

  expect(await waitForEndReason(call)).toBe('answeredElsewhere');
});

it('ends the ring as missed after 45 s with no connection', async () => {
  enableFakeTimers();
  const call = await emitRing();
  closeSocket();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(services.systemCallUi.endReasons.get(call.id)).toBe('missed');
});

it.each([
  [1, 'missed'],
  [0, 'declined'],
  [0, 'unlocked'],
])('shows %d notifications for a ring that ends as %s', async (expectedCount, outcome) => {
  const call = await emitRing();

  await socketServer.emitEvent('call:ended', { callId: call.id, outcome });

  await waitForEndReason(call);
  expect(services.systemCallUi.missedCalls).toHaveLength(expectedCount);
});
