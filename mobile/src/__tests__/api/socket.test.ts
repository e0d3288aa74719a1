import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../../../test/support/waitUntil';
import {
  closeSocket,
  onServerEvent,
  onSocketConnect,
  openSocket,
  sendSocketRequest,
  waitForSocket,
} from '../../api/socket';
import { setServices } from '../../services';
import { services } from '../support/testApp';
import { enableFakeTimers } from '../support/testCalls';
import { socketServer } from '../support/testServers';

const callId = randomUUID();
const unlockPayload = { callId, requestId: randomUUID(), method: 'call' };
let onRevoked;

function getServerSocket() {
  return [...socketServer.server.sockets.sockets.values()][0];
}

/** A later request that is acknowledged proves that no earlier one is still in transit. */
async function listDeliveredUnlocks() {
  await waitForSocket();
  await sendSocketRequest('call:decline', { callId });
  return socketServer.listRequests('call:unlock');
}

beforeEach(() => {
  onRevoked = jest.fn();
  setServices(services);
  openSocket({ token: 'fixture-token', onRevoked });
});

afterEach(closeSocket);

it('sends the token in the handshake', async () => {
  await waitForSocket();

  expect(getServerSocket().handshake.auth).toEqual({ token: 'fixture-token' });
});

it('reports a rejected token', async () => {
  socketServer.server.use((_socket, next) => next(new Error('unauthenticated')));

  expect(await waitUntil(() => onRevoked.mock.calls.length)).toBe(1);
});

it.each([
  ['a transport failure', (socket) => socket.conn.close()],
  ['a server-side disconnect', (socket) => socket.disconnect()],
])('reconnects after %s', async (_title, disconnectSocket) => {
  await waitForSocket();
  const onConnect = jest.fn();
  const unsubscribe = onSocketConnect(onConnect);

  disconnectSocket(getServerSocket());

  expect(await waitUntil(() => onConnect.mock.calls.length)).toBe(1);
  unsubscribe();
});

it('never delivers a request that was made before the socket connected', async () => {
  await expect(sendSocketRequest('call:unlock', unlockPayload)).rejects.toMatchObject({
    code: 'no_connection',
  });

  expect(await listDeliveredUnlocks()).toEqual([]);
});

it('never delivers a request that was made after a missed ping', async () => {
  await waitForSocket();
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 300_000);

  const response = sendSocketRequest('call:unlock', unlockPayload);
  getTime.mockRestore();

  await expect(response).rejects.toMatchObject({ code: 'no_connection' });
  expect(await listDeliveredUnlocks()).toEqual([]);
});

it('times out a request after 15 s', async () => {
  socketServer.server.on('connection', (socket) => socket.offAny());
  // Socket.IO binds the timer functions when the socket is created.
  enableFakeTimers();
  openSocket({ token: 'fixture-token', onRevoked });
  await waitForSocket();

  const response = sendSocketRequest('call:unlock', unlockPayload);
  jest.advanceTimersByTime(15_000);

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

it("rejects with the backend's code and message", async () => {
  await waitForSocket();
  socketServer.setError('call:unlock', 'denied_offline', 'Entrance offline');

  await expect(sendSocketRequest('call:unlock', unlockPayload)).rejects.toMatchObject({
    code: 'denied_offline',
    message: 'Entrance offline',
  });
});

it('drops an event that does not match the contract', async () => {
  await waitForSocket();
  const listener = jest.fn();
  const unsubscribe = onServerEvent('call:door-open', listener);

  socketServer.server.emit('call:door-open', { callId: 42 });
  socketServer.server.emit('call:door-open', { callId });

  await waitUntil(() => listener.mock.calls.length > 0);
  expect(listener.mock.calls).toEqual([[{ callId }]]);
  unsubscribe();
});
