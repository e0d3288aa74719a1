import { createHmac, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/support/factories';
import { MediaSession } from '../../src/models/calls';
import {
  createAnsweredCall,
  createRingingCall,
  postCallOffer,
  sendCallRequest,
} from '../support/calls';
import { requestAs, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance } from '../support/unlock';

const TURN_SECRET = 'turn-secret-for-tests-0123456789abcdef';
const CANDIDATES = [
  { candidate: 'candidate:1 1 udp 1 127.0.0.1 5000 typ host', sdpMid: '0', sdpMLineIndex: 0 },
];

setUpBackend({ TURN_URLS: 'turn:turn.example.com:3478', TURN_SECRET });

async function getIceServer() {
  const { resident } = await createOnlineEntrance();
  return (await requestAs(resident).get('/media/ice-servers')).body.iceServers[0];
}

async function createCallMedia() {
  const fixtures = await createRingingCall();
  const { body } = await postCallOffer(fixtures.resident, fixtures.call);
  return { ...fixtures, mediaSessionId: body.id, sessionPath: `/media/sessions/${body.id}` };
}

describe('GET /media/ice-servers', () => {
  it('returns the HMAC-SHA1 of the username under TURN_SECRET as the credential', async () => {
    const { username, credential } = await getIceServer();

    expect(credential).toBe(createHmac('sha1', TURN_SECRET).update(username).digest('base64'));
  });

  it('returns a username that expires in one hour', async () => {
    const { username } = await getIceServer();

    expect(Math.round((parseInt(username) - Date.now() / 1000) / 60)).toBe(60);
  });

  it('returns 401 without a token', async () => {
    expect((await requestAs(null).get('/media/ice-servers')).status).toBe(401);
  });
});

describe('POST /media/calls/:callId', () => {
  it("returns the controller's answer while the call rings", async () => {
    const { resident, call } = await createRingingCall();

    expect(await postCallOffer(resident, call)).toMatchObject({
      status: 201,
      body: { sdp: 'fake-answer' },
    });
  });

  it('sends the controller the offer, the call and the TURN server', async () => {
    const { controller, call } = await createCallMedia();

    expect(await controller.waitForEvent('media:open')).toMatchObject({
      sdp: 'fake-offer',
      source: { type: 'call', sessionId: call.sessionId },
      iceServers: [{ urls: ['turn:turn.example.com:3478'] }],
    });
  });

  it('uses the viewerId that call:answered later names', async () => {
    const { controller } = await createAnsweredCall();

    const { viewerId } = await controller.waitForEvent('media:open');

    expect(controller.listEvents('call:answered')).toMatchObject([{ viewerId }]);
  });

  it('lets the answerer open a new session after a change of network', async () => {
    const { resident, call } = await createAnsweredCall();

    expect((await postCallOffer(resident, call)).status).toBe(201);
  });

  it('returns answered_elsewhere to another recipient', async () => {
    const { otherResident, call } = await createAnsweredCall();

    expect((await postCallOffer(otherResident, call)).body.error.code).toBe('answered_elsewhere');
  });

  it('returns call_ended after the call', async () => {
    const { resident, phone, call } = await createAnsweredCall();
    await sendCallRequest(phone, 'call:hang-up', call);

    expect((await postCallOffer(resident, call)).body.error.code).toBe('call_ended');
  });

  it.each(['resident', 'engineer', 'guest'] as const)(
    'returns 404 to a granted %s whom the call did not ring',
    async (role) => {
      const { property, entrance, call } = await createRingingCall();
      const member = await createMember(property, role, { entranceIds: [entrance.id] });

      expect((await postCallOffer(member, call)).status).toBe(404);
    },
  );

  it('returns media_unavailable when the controller sends no answer', async () => {
    const { controller, resident, call } = await createRingingCall();
    controller.commandHandlers['media:open'] = () => ({});

    expect((await postCallOffer(resident, call)).body.error.code).toBe('media_unavailable');
  });
});

describe('a media session', () => {
  it('forwards PATCHed candidates to the controller', async () => {
    const { controller, resident, mediaSessionId, sessionPath } = await createCallMedia();

    await requestAs(resident).patch(sessionPath).send({ candidates: CANDIDATES }).expect(204);

    expect(controller.listEvents('media:candidates')).toEqual([
      { mediaSessionId, candidates: CANDIDATES },
    ]);
  });

  it('is closed at the controller by DELETE', async () => {
    const { controller, resident, mediaSessionId, sessionPath } = await createCallMedia();

    await requestAs(resident).delete(sessionPath).expect(204);

    expect(controller.listEvents('media:close')).toEqual([{ mediaSessionId }]);
  });

  it('cannot be closed by another phone', async () => {
    const { otherResident, sessionPath } = await createCallMedia();

    expect((await requestAs(otherResident).delete(sessionPath)).status).toBe(404);
  });

  it('is deleted when the controller reports media:closed', async () => {
    const { controller, mediaSessionId } = await createCallMedia();

    await controller.sendReport('media:closed', { mediaSessionId });

    expect(await MediaSession.findByPk(mediaSessionId)).toBeNull();
  });

  it('is deleted when its call ends', async () => {
    const { controller, call, mediaSessionId } = await createCallMedia();

    await controller.sendReport('call:end', { sessionId: call.sessionId });

    expect(await MediaSession.findByPk(mediaSessionId)).toBeNull();
  });

  it('need not exist for media:closed to succeed', async () => {
    const { controller } = await createOnlineEntrance();

    expect((await controller.sendReport('media:closed', { mediaSessionId: randomUUID() })).ok).toBe(
      true,
    );
  });
});
