import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startDatabaseOutage } from '../../../test/support/databaseFaults';
import { waitUntil } from '../../../test/support/waitUntil';
import { emitToUsers } from '../../src/realtime/phoneEvents';
import {
  getCallState,
  issuePushToken,
  sendCallRequest,
  sendCallUnlock,
  startCall,
} from '../support/calls';
import { startNode } from '../support/cluster';
import {
  backend,
  connectPhone,
  connectPushSocket,
  requestAs,
  setUpBackend,
} from '../support/testBackend';
import { createOnlineEntrance, postUnlock } from '../support/unlock';
import { createLogger } from '../../src/core/logger';

// The controller connects to `backend`, which is the third node.
let phoneNode;
let pushNode;

setUpBackend({}, createLogger('silent'));
beforeAll(async () => {
  [phoneNode, pushNode] = await Promise.all([startNode(), startNode()]);
});
afterAll(() => Promise.all([phoneNode.stop(), pushNode.stop()]));

async function connectThreeNodes() {
  const fixtures = await createOnlineEntrance();
  const phone = await connectPhone(fixtures.resident, phoneNode);
  const pushConnection = await connectPushSocket(await issuePushToken(fixtures.resident), pushNode);
  return { ...fixtures, phone, pushConnection };
}

/** Returns the result of `runDuringOutage` once every node has recovered. */
async function interruptDatabase(runDuringOutage = () => undefined) {
  const { adapterPool } = backend.context.realtime;
  const endOutage = await startDatabaseOutage(backend.context.config.DATABASE_URL);
  await waitUntil(() => !adapterPool.isListening);
  const result = await runDuringOutage();
  await endOutage();
  await Promise.all([
    phoneNode.waitUntilReady(),
    pushNode.waitUntilReady(),
    waitUntil(() => adapterPool.isListening),
  ]);
  return result;
}

describe('a phone, a push connection and a controller on three nodes', () => {
  it('complete a call with an unlock', async () => {
    const { controller, resident, phone, pushConnection } = await connectThreeNodes();

    const call = await startCall(controller);
    await Promise.all([
      pushConnection.waitForEvent('push:message'),
      phone.waitForEvent('call:ring'),
    ]);
    await requestAs(resident, phoneNode)
      .post(`/media/calls/${call.id}`)
      .send({ sdp: 'fake-offer' })
      .expect(201);
    await sendCallRequest(phone, 'call:answer', call);
    await sendCallUnlock(phone, call);
    await controller.waitForEvent('call:door-open');
    await sendCallRequest(phone, 'call:hang-up', call);
    await controller.waitForEvent('call:ended');

    expect(controller.pulsedCommandIds.size).toBe(1);
    expect(await getCallState(call)).toEqual({ outcome: 'unlocked', isEnded: true });
  });

  it("exchange an offer that exceeds PostgreSQL's 8,000-byte NOTIFY limit", async () => {
    const { controller, resident } = await connectThreeNodes();
    const call = await startCall(controller);

    await requestAs(resident, phoneNode)
      .post(`/media/calls/${call.id}`)
      .send({
        sdp: 'a'.repeat(20_000),
      })
      .expect(201);

    expect((await controller.waitForEvent('media:open')).sdp).toHaveLength(20_000);
  });

  it('lose both sockets when the session is revoked on the third node', async () => {
    const { resident, phone, pushConnection } = await connectThreeNodes();

    await requestAs(resident).post('/auth/sign-out');

    await expect
      .poll(() => [phone.socket.connected, pushConnection.socket.connected])
      .toEqual([false, false]);
  });
});

describe('the sign-in rate limit', () => {
  it('counts the attempts of all nodes together', async () => {
    const { resident } = await createOnlineEntrance();
    const postSignIn = (node) =>
      requestAs(resident, node).post('/auth/passkey/options').send({ email: resident.email });
    await Promise.all(Array.from({ length: 30 }, () => postSignIn(phoneNode)));

    expect((await postSignIn(pushNode)).status).toBe(429);
  });
});

describe('a database outage', () => {
  it('makes GET /ready return 503', async () => {
    expect(await interruptDatabase(() => phoneNode.getReadinessStatus())).toBe(503);
  });

  it('is followed by working cross-node unlocks, also when it repeats', async () => {
    await interruptDatabase();
    await interruptDatabase();
    const { resident, entrance } = await createOnlineEntrance();

    expect((await postUnlock(resident, entrance, {}, phoneNode)).body.result).toBe('granted');
  });

  it('makes a phone that missed an event reconnect', async () => {
    const { resident, phone } = await connectThreeNodes();
    const disconnectReason = new Promise((resolve) => phone.socket.once('disconnect', resolve));
    // This many rooms make the adapter publish through its attachment table.
    const userIds = Array(500).fill(resident.userId);

    await interruptDatabase(() => emitToUsers(backend.context, userIds, 'access:changed', {}));

    expect(await disconnectReason).toBe('transport close');
  });
});
