import { describe, expect, it } from 'vitest';
import { createMember, createProperty, createUnit } from '../../../test/support/factories';
import { Membership, User } from '../../src/models/accounts';
import { Controller } from '../../src/models/devices';
import { Building, Site, UnitOccupant } from '../../src/models/properties';
import {
  createAnsweredCall,
  createRingingCall,
  sendCallRequest,
  startCall,
} from '../support/calls';
import { createSecondSession } from '../support/sessions';
import { connectPhone, requestAs, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance } from '../support/unlock';

setUpBackend();

async function listCallIds(member, path = '/calls') {
  const response = await requestAs(member).get(path).expect(200);
  return response.body.items.map((call) => call.id);
}

async function listCallIdsByPage(member, cursor?) {
  const { body } = await requestAs(member).get('/calls').query({ limit: 1, cursor }).expect(200);
  const nextIds = body.nextCursor ? await listCallIdsByPage(member, body.nextCursor) : [];
  return [...body.items.map((call) => call.id), ...nextIds];
}

async function createMissedCall(controller, fields = {}) {
  const call = await startCall(controller, fields);
  await controller.sendReport('call:end', { sessionId: call.sessionId });
  return call;
}

describe('GET /calls', () => {
  it.each(['admin', 'operator', 'resident'] as const)(
    'pages through ringing calls, then the others, newest first, for the role %s',
    async (role) => {
      const { controller, property, entrance } = await createOnlineEntrance();
      const member = await createMember(property, role, { entranceIds: [entrance.id] });
      const firstRinging = await startCall(controller);
      const firstMissed = await createMissedCall(controller);
      const secondRinging = await startCall(controller);
      const secondMissed = await createMissedCall(controller);

      expect(await listCallIdsByPage(member)).toEqual([
        secondRinging.id,
        firstRinging.id,
        secondMissed.id,
        firstMissed.id,
      ]);
    },
  );

  it.each([
    ['ringing', 1],
    ['missed', 2],
    ['unlocked', 0],
  ])('filters by the outcome %s', async (outcome, expectedCount) => {
    const { controller, resident } = await createRingingCall();
    await createMissedCall(controller);
    await createMissedCall(controller);

    expect(await listCallIds(resident, `/calls?outcome=${outcome}`)).toHaveLength(expectedCount);
  });

  it.each([
    ['admin', {}, 1],
    ['operator', {}, 1],
    ['operator', { scopeSiteIds: [] }, 0],
    ['engineer', {}, 0],
    ['resident', {}, 0],
    ['guest', {}, 0],
  ] as const)(
    "shows a granted %s with %j %i calls of another resident's unit",
    async (role, fields, expectedCount) => {
      const { controller, property, entrance, resident } = await createOnlineEntrance();
      const member = await createMember(property, role, {
        entranceIds: [entrance.id],
        ...(fields as object),
      });
      await createUnit(property, '12', [resident]);
      await createMissedCall(controller, { dialCode: '12' });

      expect(await listCallIds(member)).toHaveLength(expectedCount);
    },
  );

  it("hides a unit's earlier calls from a new occupant", async () => {
    const { controller, property, entrance, resident } = await createOnlineEntrance();
    const unit = await createUnit(property, '12', [resident]);
    await createMissedCall(controller, { dialCode: '12' });
    const newOccupant = await createMember(property, 'resident', { entranceIds: [entrance.id] });
    await UnitOccupant.create({ unitId: unit.id, membershipId: newOccupant.membershipId });

    expect(await listCallIds(newOccupant)).toEqual([]);
  });

  it('hides a call that rang an operator once its site leaves their scope', async () => {
    const { controller, property } = await createOnlineEntrance();
    const operator = await createMember(property, 'operator');
    await createMissedCall(controller);
    await Membership.update({ scopeSiteIds: [] }, { where: { id: operator.membershipId } });

    expect(await listCallIds(operator)).toEqual([]);
  });

  it("merges the calls of all of the user's organisations", async () => {
    const { controller, resident } = await createOnlineEntrance();
    const { controller: officeController, property: office } = await createOnlineEntrance();
    await Membership.create({
      userId: resident.userId,
      orgId: office.orgId,
      name: 'Sam',
      role: 'admin',
    });
    const homeCall = await createMissedCall(controller);
    const officeCall = await createMissedCall(officeController);

    expect(await listCallIds(resident)).toEqual([officeCall.id, homeCall.id]);
  });

  it('returns 422 for an invalid cursor', async () => {
    const { resident } = await createOnlineEntrance();

    expect((await requestAs(resident).get('/calls?cursor=abc')).status).toBe(422);
  });
});

describe('GET /calls/live', () => {
  it('lists an answered call on the answering phone only', async () => {
    const { resident, otherResident, call } = await createAnsweredCall();

    expect(await listCallIds(resident, '/calls/live')).toEqual([call.id]);
    expect(await listCallIds(await createSecondSession(resident), '/calls/live')).toEqual([]);
    expect(await listCallIds(otherResident, '/calls/live')).toEqual([]);
  });

  it('omits a call that an admin only monitors', async () => {
    const { property } = await createRingingCall();

    expect(await listCallIds(await createMember(property, 'admin'), '/calls/live')).toEqual([]);
  });
});

describe('GET /calls/:callId', () => {
  it('returns 404 to an admin of another organisation', async () => {
    const { call } = await createRingingCall();
    const foreignAdmin = await createMember(await createProperty(), 'admin');

    expect((await requestAs(foreignAdmin).get(`/calls/${call.id}`)).status).toBe(404);
  });

  it('keeps the names after the entrance, unit, site and answerer are deleted', async () => {
    const { controller, property, entrance, resident } = await createOnlineEntrance();
    const unit = await createUnit(property, '12', [resident]);
    const call = await startCall(controller, { dialCode: '12' });
    await sendCallRequest(await connectPhone(resident), 'call:answer', call);
    await User.destroy({ where: { id: resident.userId } });
    await unit.destroy();
    await entrance.destroy();
    await Controller.update({ siteId: null }, { where: { siteId: property.siteId } });
    await Building.destroy({ where: { id: property.buildingId } });
    await Site.destroy({ where: { id: property.siteId } });

    const response = await requestAs(await createMember(property, 'admin')).get(
      `/calls/${call.id}`,
    );

    expect(response.body).toMatchObject({
      entranceId: null,
      entranceName: 'Front door',
      unitName: 'Flat 12',
      siteName: 'Riverside',
      answeredBy: null,
      answeredByName: 'Sam Taylor',
    });
  });
});
