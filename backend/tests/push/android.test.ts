import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { PushToken } from '../../src/models/calls';
import { Session } from '../../src/models/credentials';
import {
  disconnectRevokedSockets,
  recordPushConnectionUse,
} from '../../src/realtime/socketSessions';
import { createRingingCall, issuePushToken, sendCallRequest, startCall } from '../support/calls';
import { setSessionAge } from '../support/sessions';
import { backend, connectPushSocket, requestAs, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance } from '../support/unlock';

setUpBackend();

async function createPushConnection() {
  const fixtures = await createOnlineEntrance();
  const pushToken = await issuePushToken(fixtures.resident);
  return { ...fixtures, pushToken, connection: await connectPushSocket(pushToken) };
}

/** A ringing call whose second recipient has a push connection and no app socket. */
async function createCallRungByPush() {
  const fixtures = await createRingingCall();
  fixtures.otherPhone.close();
  await backend.context.backgroundTasks.waitUntilIdle();
  const connection = await connectPushSocket(await issuePushToken(fixtures.otherResident));
  await connection.waitForEvent('push:message');
  return { ...fixtures, connection };
}

async function getSessionAgeDays({ userId }) {
  const session = await Session.findOne({ where: { userId }, rejectOnEmpty: true });
  return dayjs().diff(session.lastUsedAt, 'days');
}

describe('an Android push connection', () => {
  it('receives the call id, the entrance name and the deadline of a new call', async () => {
    const { controller, connection } = await createPushConnection();

    const call = await startCall(controller);

    expect(await connection.waitForEvent('push:message')).toEqual({
      type: 'call:ring',
      callId: call.id,
      entranceName: 'Front door',
      ringDeadline: call.ringDeadline.toISOString(),
    });
  });

  it('receives a call that is already ringing when it connects', async () => {
    const { connection, call } = await createCallRungByPush();

    expect(connection.listEvents('push:message')).toMatchObject([
      { type: 'call:ring', callId: call.id },
    ]);
  });

  it('receives no ring when it connects after ringDeadline', async () => {
    const { resident, call } = await createRingingCall();
    await backend.context.backgroundTasks.waitUntilIdle();
    await call.update({ ringDeadline: new Date(Date.now() - 15_000) });

    const connection = await connectPushSocket(await issuePushToken(resident));
    await backend.context.backgroundTasks.waitUntilIdle();
    await requestAs(resident).post('/me/test-ring');

    expect(await connection.waitForEvent('push:message')).toMatchObject({ type: 'test:ring' });
  });

  it.each([
    ['another resident answers', ({ phone, call }) => sendCallRequest(phone, 'call:answer', call)],
    [
      'the visitor hangs up',
      ({ controller, call }) => controller.sendReport('call:end', { sessionId: call.sessionId }),
    ],
    ['the call is missed', ({ call }) => call.update({ ringDeadline: new Date() })],
  ])('receives call:ring-stopped when %s', async (_title, stopRing) => {
    const fixtures = await createCallRungByPush();

    await stopRing(fixtures);

    expect(await fixtures.connection.waitForEvent('push:message', 1)).toEqual({
      type: 'call:ring-stopped',
      callId: fixtures.call.id,
    });
  });

  it('does not accept a session token', async () => {
    const { resident } = await createOnlineEntrance();

    await expect(connectPushSocket(resident.token)).rejects.toThrow('unauthenticated');
  });

  it('has a token that is stored only as a hash', async () => {
    const { pushToken } = await createPushConnection();

    expect(JSON.stringify(await PushToken.findAll())).not.toContain(pushToken);
  });
});

describe.each([
  ['a new token is issued', issuePushToken],
  ['the phone signs out', (resident) => requestAs(resident).post('/auth/sign-out')],
  [
    'the session is deleted without a message to this node',
    async ({ userId }) => {
      await Session.destroy({ where: { userId } });
      await disconnectRevokedSockets(backend.context);
    },
  ],
])('when %s', (_title, revokeToken) => {
  it('closes the push connection', async () => {
    const { resident, connection } = await createPushConnection();

    await revokeToken(resident);

    await expect.poll(() => connection.socket.connected).toBe(false);
  });

  it('rejects the previous token', async () => {
    const { resident, pushToken } = await createPushConnection();

    await revokeToken(resident);

    await expect(connectPushSocket(pushToken)).rejects.toThrow('unauthenticated');
  });
});

describe("a session's last use", () => {
  it('is updated when its push connection opens', async () => {
    const { resident, pushToken } = await createPushConnection();
    await setSessionAge(resident, 300);

    await connectPushSocket(pushToken);

    expect(await getSessionAgeDays(resident)).toBe(0);
  });

  it('is updated while its push connection stays open', async () => {
    const { resident } = await createPushConnection();
    await setSessionAge(resident, 300);

    await recordPushConnectionUse(backend.context);

    expect(await getSessionAgeDays(resident)).toBe(0);
  });

  it('cannot be updated by a push connection after a year', async () => {
    const { resident, pushToken } = await createPushConnection();
    await setSessionAge(resident, 400);

    await expect(connectPushSocket(pushToken)).rejects.toThrow('unauthenticated');
  });
});

describe('POST /me/test-ring', () => {
  it('sends test:ring to the requesting phone', async () => {
    const { resident, connection } = await createPushConnection();

    await requestAs(resident).post('/me/test-ring').expect(204);

    expect(await connection.waitForEvent('push:message')).toMatchObject({
      type: 'test:ring',
      entranceName: 'Test ring',
    });
  });

  it('returns no_push_token for a phone without a token', async () => {
    const { resident } = await createOnlineEntrance();

    expect((await requestAs(resident).post('/me/test-ring')).body.error.code).toBe('no_push_token');
  });

  it('refuses the sixth request in a minute', async () => {
    const { resident } = await createPushConnection();
    await Promise.all(
      Array.from({ length: 5 }, () => requestAs(resident).post('/me/test-ring').expect(204)),
    );

    expect((await requestAs(resident).post('/me/test-ring')).status).toBe(429);
  });
});
