import { randomBytes } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { PushToken } from '../../src/models/calls';
import { issuePushToken, startCall } from '../support/calls';
import { FakePushRelay } from '../support/FakePushRelay';
import { createSecondSession } from '../support/sessions';
import { backend, connectPushSocket, requestAs, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance } from '../support/unlock';

const relay = new FakePushRelay();
afterAll(() => relay.stop());
setUpBackend({
  IOS_APP_ID: 'ABCDE12345.app.foyer',
  PUSH_RELAY_URL: await relay.start(),
  PUSH_RELAY_TOKEN: 'relay-token',
});

async function savePushToken(member, pushToken = randomBytes(32).toString('hex')) {
  await requestAs(member).put('/me/push-token').send({ pushToken }).expect(204);
  return pushToken;
}

async function createIphone(relayBehaviour = {}) {
  const fixtures = await createOnlineEntrance();
  const token = await savePushToken(fixtures.resident);
  relay.behaviours.set(token, relayBehaviour);
  return { ...fixtures, token };
}

async function deliverRing(controller) {
  const call = await startCall(controller);
  await backend.context.backgroundTasks.waitUntilIdle();
  return call;
}

describe('a ring on iOS', () => {
  it('is posted to the relay as a VoIP push that expires at ringDeadline', async () => {
    const { controller, token } = await createIphone();

    const call = await deliverRing(controller);

    expect(relay.listNotifications(token)).toEqual([
      {
        notif_id: expect.any(String),
        tokens: [token],
        platform: 1,
        topic: 'app.foyer.voip',
        push_type: 'voip',
        priority: 'high',
        expiration: Math.floor(call.ringDeadline.getTime() / 1000),
        data: {
          type: 'call:ring',
          callId: call.id,
          entranceName: 'Front door',
          ringDeadline: call.ringDeadline.toISOString(),
        },
      },
    ]);
  });

  it('carries PUSH_RELAY_TOKEN as a bearer token', async () => {
    const { controller } = await createIphone();

    await deliverRing(controller);

    expect([...relay.authorizationHeaders]).toEqual(['Bearer relay-token']);
  });

  it('is not followed by a second push when the call ends', async () => {
    const { controller, token } = await createIphone();
    const call = await deliverRing(controller);

    await controller.sendReport('call:end', { sessionId: call.sessionId });
    await backend.context.backgroundTasks.waitUntilIdle();

    expect(relay.listNotifications(token)).toHaveLength(1);
  });

  it('names a call that is reported as missed when the push arrives 60 s late', async () => {
    const { controller, resident } = await createIphone();
    const call = await deliverRing(controller);

    await call.update({ ringDeadline: new Date(Date.now() - 15_000) });

    await expect
      .poll(async () => (await requestAs(resident).get(`/calls/${call.id}`)).body.outcome)
      .toBe('missed');
  });

  it("reaches more phones than the relay's limit of 100 notifications a request", async () => {
    const { controller, resident } = await createOnlineEntrance();
    const tokens = await Promise.all(
      Array.from({ length: 101 }, async () => savePushToken(await createSecondSession(resident))),
    );

    await deliverRing(controller);

    expect(tokens.flatMap((token) => relay.listNotifications(token))).toHaveLength(101);
  });

  it('does not delay an Android ring while the relay has not responded', async () => {
    const delay = new Promise((resolve) => onTestFinished(resolve));
    const { controller, resident } = await createIphone({ delay });
    const connection = await connectPushSocket(
      await issuePushToken(await createSecondSession(resident)),
    );
    backend.context.metrics.pushFailures.reset();

    await startCall(controller);

    expect(await connection.waitForEvent('push:message')).toMatchObject({ type: 'call:ring' });
    expect((await backend.context.metrics.pushFailures.get()).values).toEqual([]);
  });
});

describe('a PushKit token', () => {
  it.each([
    [{ reason: 'Unregistered' }, 0],
    [{ reason: 'BadDeviceToken' }, 0],
    [{ reason: 'ExpiredProviderToken' }, 1],
    [{ status: 500 }, 1],
  ])('after the relay responds with %j has %i rows', async (relayBehaviour, expectedCount) => {
    const { controller, token } = await createIphone(relayBehaviour);

    await deliverRing(controller);

    expect(await PushToken.count({ where: { token } })).toBe(expectedCount);
  });

  it("is kept when another phone's token is rejected", async () => {
    const { controller, resident } = await createIphone({ reason: 'Unregistered' });
    const token = await savePushToken(await createSecondSession(resident));

    await deliverRing(controller);

    expect(await PushToken.count({ where: { token } })).toBe(1);
  });

  it.each([
    ['is replaced', ({ resident }) => savePushToken(resident)],
    ['is signed out', ({ resident }) => requestAs(resident).post('/auth/sign-out')],
    [
      'is saved by another user',
      async ({ token }) => savePushToken((await createOnlineEntrance()).resident, token),
    ],
  ])('receives no ring once it %s', async (_title, releaseToken) => {
    const fixtures = await createIphone();
    await releaseToken(fixtures);

    await deliverRing(fixtures.controller);

    expect(relay.listNotifications(fixtures.token)).toEqual([]);
  });
});

describe('POST /me/test-ring on iOS', () => {
  it('returns push_failed when the relay fails', async () => {
    const { resident } = await createIphone({ status: 500 });

    expect((await requestAs(resident).post('/me/test-ring')).body.error.code).toBe('push_failed');
  });
});
