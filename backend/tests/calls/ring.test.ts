import { randomUUID } from 'node:crypto';
import { callSchema } from '@foyer/contract/calls';
import { describe, expect, it } from 'vitest';
import { createMember, createUnit } from '../../../test/support/factories';
import { getRelativeTime } from '../../../test/support/time';
import { Call } from '../../src/models/calls';
import { AccessGrant } from '../../src/models/grants';
import {
  createAnsweredCall,
  createRingingCall,
  flushEvents,
  getCallState,
  listRecipientUserIds,
  sendCallStart,
  startCall,
} from '../support/calls';
import { createCameraEntrance } from '../support/cameras';
import { connectController, connectPhone, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance } from '../support/unlock';

setUpBackend();

describe('a new call', () => {
  it('sends call:ring with the entrance to a recipient', async () => {
    const { phone, call } = await createRingingCall({ name: 'Main gate', type: 'gate' });

    expect(callSchema.parse(await phone.waitForEvent('call:ring'))).toMatchObject({
      id: call.id,
      entranceName: 'Main gate',
      entranceType: 'gate',
      siteName: 'Riverside',
      outcome: 'ringing',
      isAnsweredOnThisPhone: false,
      snapshotUrl: null,
    });
  });

  it('has a ringDeadline 45 s after startedAt', async () => {
    const { call } = await createRingingCall();

    expect(call.ringDeadline.getTime() - call.startedAt.getTime()).toBe(45_000);
  });

  it("requests a capture from the entrance's camera", async () => {
    const { controller } = await createCameraEntrance();

    await startCall(controller);

    expect(await controller.waitForEvent('camera:snapshot')).toEqual({ cameraKey: 'porch' });
  });

  it('is refused when sentAt is more than 10 s old', async () => {
    const { controller } = await createOnlineEntrance();

    const response = await sendCallStart(controller, {
      sentAt: getRelativeTime(-11_000),
    });

    expect(response.error.code).toBe('request_expired');
  });

  it.each([
    ['an unknown dial code', { dialCode: '999' }],
    ['a relay without an entrance', { relay: 2 }],
  ])('is unavailable and not stored for %s', async (_title, fields) => {
    const { controller, property } = await createOnlineEntrance();

    const response = await sendCallStart(controller, fields);

    expect(response.data).toEqual({ status: 'unavailable' });
    expect(await Call.count({ where: { orgId: property.orgId } })).toBe(0);
  });
});

describe('a call that names no unit', () => {
  it.each([
    ['admin', {}, true],
    ['operator', {}, true],
    ['operator', { scopeSiteIds: [] }, false],
    ['engineer', {}, false],
    ['resident', {}, true],
    ['resident', { entranceIds: [] }, false],
    ['resident', { moveOutDate: '2020-01-01' }, false],
    ['guest', {}, false],
  ] as const)('rings a granted %s with %j: %s', async (role, fields, isRung) => {
    const { controller, property, entrance } = await createOnlineEntrance();
    const member = await createMember(property, role, {
      entranceIds: [entrance.id],
      ...(fields as object),
    });

    const userIds = await listRecipientUserIds(await startCall(controller));

    expect(userIds.includes(member.userId)).toBe(isRung);
  });

  it('does not ring a resident who has a unit at the site', async () => {
    const { controller, property, resident } = await createOnlineEntrance();
    await createUnit(property, '12', [resident]);

    expect(await listRecipientUserIds(await startCall(controller))).toEqual([]);
  });

  it('rings a resident with two grants once', async () => {
    const { controller, entrance, resident } = await createOnlineEntrance();
    await AccessGrant.create({ membershipId: resident.membershipId, entranceId: entrance.id });

    expect(await listRecipientUserIds(await startCall(controller))).toEqual([resident.userId]);
  });
});

describe('a call that names a unit', () => {
  it('rings only the occupants who may unlock the entrance, and no guest', async () => {
    const { controller, property, entrance, resident } = await createOnlineEntrance();
    const ungrantedOccupant = await createMember(property, 'resident');
    const guest = await createMember(property, 'guest', { entranceIds: [entrance.id] });
    await createUnit(property, '12', [resident, ungrantedOccupant, guest]);
    await createMember(property, 'resident', { entranceIds: [entrance.id] });
    await createMember(property, 'admin');

    const call = await startCall(controller, { dialCode: '12' });

    expect(await listRecipientUserIds(call)).toEqual([resident.userId]);
  });

  it('sends an operator call:updated instead of call:ring', async () => {
    const { controller, property, resident } = await createOnlineEntrance();
    await createUnit(property, '12', [resident]);
    const operatorPhone = await connectPhone(await createMember(property, 'operator'));

    const call = await startCall(controller, { dialCode: '12' });

    expect(await operatorPhone.waitForEvent('call:updated')).toEqual({ callId: call.id });
    expect(operatorPhone.listEvents('call:ring')).toEqual([]);
  });

  it('is unavailable when the unit is empty', async () => {
    const { controller, property } = await createOnlineEntrance();
    await createUnit(property, '12');

    const response = await sendCallStart(controller, { dialCode: '12' });

    expect(response.data).toEqual({ status: 'unavailable' });
  });

  it('is stored as missed when the unit is empty', async () => {
    const { controller, property } = await createOnlineEntrance();
    await createUnit(property, '12');

    const call = await startCall(controller, { dialCode: '12' });

    expect(await getCallState(call)).toEqual({ outcome: 'missed', isEnded: true });
  });
});

describe('a repeated call:start', () => {
  it('creates no new call when the controller reconnects and resends it', async () => {
    const { controller, credentials, call, phone } = await createRingingCall();
    controller.close();

    const response = await sendCallStart(await connectController(credentials), {
      sessionId: call.sessionId,
    });
    await flushEvents(phone);

    expect(response.data).toEqual({
      status: 'ringing',
      ringDeadline: call.ringDeadline.toISOString(),
    });
    expect(await Call.count({ where: { orgId: call.orgId } })).toBe(1);
    expect(phone.listEvents('call:ring')).toHaveLength(1);
  });

  it('creates one call for ten simultaneous copies', async () => {
    const { controller } = await createOnlineEntrance();
    const sessionId = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => sendCallStart(controller, { sessionId })),
    );

    expect(new Set(responses.map((response) => response.data.status))).toEqual(
      new Set(['ringing']),
    );
    expect(await Call.count({ where: { sessionId } })).toBe(1);
  });

  it('returns the answerer of an answered call', async () => {
    const { controller, call } = await createAnsweredCall();
    const { viewerId, callDeadline } = await controller.waitForEvent('call:answered');

    const response = await sendCallStart(controller, { sessionId: call.sessionId });

    expect(response.data).toEqual({ status: 'answered', viewerId, callDeadline });
  });

  it('returns ended for an ended call', async () => {
    const { controller, call } = await createRingingCall();
    await controller.sendReport('call:end', { sessionId: call.sessionId });

    const response = await sendCallStart(controller, { sessionId: call.sessionId });

    expect(response.data).toEqual({ status: 'ended' });
  });
});
