import { beforeEach, describe, expect, it } from 'vitest';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { Membership } from '../../src/models/accounts';
import { AccessGrant } from '../../src/models/grants';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

let property, barrier, gate, lobby, resident;
beforeEach(async () => {
  property = await createProperty();
  [barrier, gate, lobby] = await Promise.all(
    ['Barrier', 'gate', 'Lobby'].map((name) => createEntrance(property, { name })),
  );
  resident = await createMember(property, 'resident', { entranceIds: [gate.id, lobby.id] });
});

async function listEntranceNames(member, path = '/entrances') {
  return (await requestAs(member).get(path)).body.items.map((entrance) => entrance.name);
}

describe('GET /entrances', () => {
  it('lists only the granted entrances', async () => {
    expect(await listEntranceNames(resident)).toEqual(['gate', 'Lobby']);
  });

  it("omits sites outside an operator's scope", async () => {
    await createEntrance(await createProperty({ orgId: property.orgId }), { name: 'Other site' });

    expect(await listEntranceNames(await createMember(property, 'operator'))).toEqual([
      'Barrier',
      'gate',
      'Lobby',
    ]);
  });

  it("covers all of the user's organisations", async () => {
    const office = await createProperty();
    await createEntrance(office, { name: 'Office' });
    await Membership.create({
      userId: resident.userId,
      orgId: office.orgId,
      name: 'Sam',
      role: 'admin',
    });

    expect(await listEntranceNames(resident)).toEqual(['gate', 'Lobby', 'Office']);
  });

  it('continues from nextCursor', async () => {
    const firstPage = await requestAs(resident).get('/entrances?limit=1');

    expect(
      await listEntranceNames(resident, `/entrances?cursor=${firstPage.body.nextCursor}`),
    ).toEqual(['Lobby']);
  });
});

describe('GET /entrances/:entranceId', () => {
  it.each([
    [
      { validTo: '2999-01-01T00:00Z' },
      { canUnlock: true, nextAccessAt: null, accessEndedAt: null },
    ],
    [
      { validFrom: '2999-01-01T00:00Z' },
      { canUnlock: false, nextAccessAt: '2999-01-01T00:00:00.000Z', accessEndedAt: null },
    ],
    [
      { validTo: '2020-01-01T00:00Z' },
      { canUnlock: false, nextAccessAt: null, accessEndedAt: '2020-01-01T00:00:00.000Z' },
    ],
  ])('describes the window %j', async (window, expectedFields) => {
    await AccessGrant.update(window, { where: { entranceId: gate.id } });

    const response = await requestAs(resident).get(`/entrances/${gate.id}`);

    expect(response.body).toMatchObject(expectedFields);
  });

  it('returns 404 to a resident without a grant', async () => {
    expect((await requestAs(resident).get(`/entrances/${barrier.id}`)).status).toBe(404);
  });
});

describe('favourites', () => {
  beforeEach(() => requestAs(resident).put(`/favourites/${lobby.id}`).expect(204));

  it('come first in the entrance list', async () => {
    expect(await listEntranceNames(resident)).toEqual(['Lobby', 'gate']);
  });

  it('keep the order in which they were first added', async () => {
    await requestAs(resident).put(`/favourites/${gate.id}`);
    await requestAs(resident).put(`/favourites/${lobby.id}`);

    expect(await listEntranceNames(resident, '/favourites')).toEqual(['Lobby', 'gate']);
  });

  it('can be removed', async () => {
    await requestAs(resident).delete(`/favourites/${lobby.id}`);

    expect(await listEntranceNames(resident, '/favourites')).toEqual([]);
  });

  it('omit an entrance whose grant was removed', async () => {
    await AccessGrant.destroy({ where: { entranceId: lobby.id } });

    expect(await listEntranceNames(resident, '/favourites')).toEqual([]);
  });
});
