import { describe, expect, it } from 'vitest';
import { Membership } from '../../src/models/accounts';
import { AccessGrant } from '../../src/models/grants';
import { endRevokedCalls } from '../../src/services/calls/revocation';
import {
  createAnsweredCall,
  createRingingCall,
  flushEvents,
  getCallState,
  postCallOffer,
} from '../support/calls';
import { backend, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

function updateMembership(member, fields) {
  return Membership.update(fields, { where: { id: member.membershipId } });
}

describe.each([
  ['is removed', ({ membershipId }) => Membership.destroy({ where: { id: membershipId } })],
  ['moves out', (member) => updateMembership(member, { moveOutDate: '2020-01-01' })],
  ['becomes a guest', (member) => updateMembership(member, { role: 'guest' })],
  ['loses the grant', ({ membershipId }) => AccessGrant.destroy({ where: { membershipId } })],
])('when a resident %s', (_title, revokeAccess) => {
  it('stops their ring and leaves the call ringing for others', async () => {
    const { resident, phone, call } = await createRingingCall();

    await revokeAccess(resident);
    await endRevokedCalls(backend.context);

    expect(await phone.waitForEvent('call:ended')).toEqual({ callId: call.id, outcome: 'missed' });
    expect(await getCallState(call)).toEqual({ outcome: 'ringing', isEnded: false });
  });

  it('closes their video of a ringing call', async () => {
    const { controller, resident, call } = await createRingingCall();
    const { body } = await postCallOffer(resident, call);

    await revokeAccess(resident);
    await endRevokedCalls(backend.context);

    expect(await controller.waitForEvent('media:close')).toEqual({ mediaSessionId: body.id });
  });

  it('ends the call that they answered', async () => {
    const { controller, resident, call } = await createAnsweredCall();

    await revokeAccess(resident);
    await endRevokedCalls(backend.context);

    expect(await controller.waitForEvent('call:ended')).toEqual({ sessionId: call.sessionId });
  });
});

describe('the revocation worker', () => {
  it('ends an answered call when its phone signs out', async () => {
    const { controller, resident, call } = await createAnsweredCall();

    await requestAs(resident).post('/auth/sign-out');

    expect(await controller.waitForEvent('call:ended')).toEqual({ sessionId: call.sessionId });
  });

  it('closes the video of a ringing call when its phone signs out', async () => {
    const { controller, resident, call } = await createRingingCall();
    const { body } = await postCallOffer(resident, call);

    await requestAs(resident).post('/auth/sign-out');

    expect(await controller.waitForEvent('media:close')).toEqual({ mediaSessionId: body.id });
  });

  it('ends a call as missed when its last recipient loses access', async () => {
    const { entrance, call } = await createRingingCall();

    await AccessGrant.destroy({ where: { entranceId: entrance.id } });

    await expect.poll(() => getCallState(call)).toEqual({ outcome: 'missed', isEnded: true });
  });

  it('ends a call whose entrance is unlinked from its controller', async () => {
    const { entrance, call } = await createAnsweredCall();

    await entrance.update({ controllerId: null, relay: null });

    await expect.poll(() => getCallState(call)).toEqual({ outcome: 'answered', isEnded: true });
  });

  it('leaves an authorised call and its media open', async () => {
    const { controller, call } = await createAnsweredCall();

    await endRevokedCalls(backend.context);
    await flushEvents(controller);

    expect(await getCallState(call)).toEqual({ outcome: 'answered', isEnded: false });
    expect(controller.listEvents('media:close')).toEqual([]);
  });
});
