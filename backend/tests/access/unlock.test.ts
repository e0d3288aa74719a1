import { describe, expect, it } from 'vitest';
import {
  createEntrance,
  createMember,
  createProperty,
  createWiredEntrance,
} from '../../../test/support/factories';
import { AccessGrant } from '../../src/models/grants';
import { AccessEvent } from '../../src/models/logs';
import { createEntranceGroup } from '../support/sites';
import { setUpBackend } from '../support/testBackend';
import { createOnlineEntrance, listEventResults, postUnlock } from '../support/unlock';

setUpBackend();

describe('a granted unlock', () => {
  it("sends the entrance's relay and pulseSeconds to the controller", async () => {
    const { resident, entrance, controller } = await createOnlineEntrance({
      relay: 3,
      pulseSeconds: 12,
    });

    await postUnlock(resident, entrance);

    expect(controller.listEvents('relay:pulse')).toMatchObject([{ relay: 3, pulseSeconds: 12 }]);
  });

  it('logs an AccessEvent', async () => {
    const { resident, entrance } = await createOnlineEntrance();

    const response = await postUnlock(resident, entrance);

    expect(await AccessEvent.findByPk(response.body.accessEventId, { raw: true })).toMatchObject({
      entranceId: entrance.id,
      userId: resident.userId,
      method: 'app',
      result: 'granted',
    });
  });

  it('works while the controller is in alarm', async () => {
    const { resident, entrance, controller } = await createOnlineEntrance();
    await controller.sendHeartbeat({ hasActiveAlarm: true });

    const response = await postUnlock(resident, entrance);

    expect(response.body.result).toBe('granted');
  });
});

describe('access', () => {
  it.each([
    ['admin', {}, 'granted'],
    ['operator', {}, 'granted'],
    ['operator', { scopeSiteIds: [] }, 'denied_scope'],
    ['engineer', {}, 'denied_scope'],
    ['resident', {}, 'denied_scope'],
    ['guest', {}, 'denied_scope'],
  ])('for role %s with %j and no grant is %s', async (role, fields, expectedResult) => {
    const { property, entrance } = await createOnlineEntrance();

    await postUnlock(await createMember(property, role, fields), entrance);

    expect(await listEventResults(entrance)).toEqual([expectedResult]);
  });

  it.each([
    [{ validFrom: '2999-01-01' }, 'denied_scope'],
    [{ validTo: '2020-01-01' }, 'denied_scope'],
    [{ validFrom: '2020-01-01', validTo: '2999-01-01' }, 'granted'],
  ])('for a grant with the window %j is %s', async (window, expectedResult) => {
    const { resident, entrance } = await createOnlineEntrance();
    await AccessGrant.update(window, { where: { entranceId: entrance.id } });

    await postUnlock(resident, entrance);

    expect(await listEventResults(entrance)).toEqual([expectedResult]);
  });

  it('is granted through an entrance group', async () => {
    const { property, entrance } = await createOnlineEntrance();
    const resident = await createMember(property, 'resident');
    const group = await createEntranceGroup(property, [entrance.id]);
    await AccessGrant.create({ membershipId: resident.membershipId, entranceGroupId: group.id });

    const response = await postUnlock(resident, entrance);

    expect(response.body.result).toBe('granted');
  });

  it('sends no relay command when denied', async () => {
    const { property, entrance, controller } = await createOnlineEntrance();

    await postUnlock(await createMember(property, 'resident'), entrance);

    expect(controller.listEvents('relay:pulse')).toEqual([]);
  });

  it("returns 404 for another organisation's entrance", async () => {
    const { entrance } = await createOnlineEntrance();

    const response = await postUnlock(
      await createMember(await createProperty(), 'admin'),
      entrance,
    );

    expect(response.status).toBe(404);
  });
});

describe('the location check with radiusM 100', () => {
  it.each([
    ['99 m away', { lat: 51.50089, lng: 0, accuracyM: 10 }, 'granted'],
    ['101 m away', { lat: 51.50091, lng: 0, accuracyM: 10 }, 'denied_location'],
    ['with an accuracy of 101 m', { lat: 51.5, lng: 0, accuracyM: 101 }, 'denied_location'],
    ['without a location', undefined, 'denied_location'],
  ])('%s', async (_title, location, expectedResult) => {
    const { resident, entrance } = await createOnlineEntrance({
      requireNearby: true,
      radiusM: 100,
      lat: 51.5,
      lng: 0,
    });

    await postUnlock(resident, entrance, { location });

    expect(await listEventResults(entrance)).toEqual([expectedResult]);
  });
});

describe('denied_offline', () => {
  it('is returned as "Entrance offline" when the controller is disconnected', async () => {
    const { property, entrance } = await createWiredEntrance();

    const response = await postUnlock(await createMember(property, 'admin'), entrance);

    expect(response.body.error).toMatchObject({
      code: 'denied_offline',
      message: 'Entrance offline',
    });
  });

  it('is logged for an entrance with no controller', async () => {
    const property = await createProperty();
    const entrance = await createEntrance(property);

    await postUnlock(await createMember(property, 'admin'), entrance);

    expect(await listEventResults(entrance)).toEqual(['denied_offline']);
  });

  it.each(['failed', 'expired'])('is logged when the relay result is %s', async (status) => {
    const { resident, entrance, controller } = await createOnlineEntrance();
    controller.commandHandlers['relay:pulse'] = () => ({ status });

    await postUnlock(resident, entrance);

    expect(await listEventResults(entrance)).toEqual(['denied_offline']);
  });
});
