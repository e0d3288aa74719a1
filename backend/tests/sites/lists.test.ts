import { describe, expect, it } from 'vitest';
import {
  createEntrance,
  createMember,
  createProperty,
  createUnit,
} from '../../../test/support/factories';
import { Building, BuildingGroup } from '../../src/models/properties';
import { createAdministeredProperty, createEntranceGroup, listNames } from '../support/sites';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

describe('GET /site-tree', () => {
  it('shows an engineer the entrances that they cannot unlock', async () => {
    const property = await createProperty();
    await createEntrance(property);
    const engineer = await createMember(property, 'engineer');

    const { body } = await requestAs(engineer).get(`/site-tree?orgId=${property.orgId}`);

    expect(listNames(body.entrances)).toEqual(['Front door']);
  });

  it('omits every record outside the scope', async () => {
    const property = await createProperty();
    const { orgId } = property;
    const group = await BuildingGroup.create({ orgId, name: 'North' });
    const otherProperty = await createProperty({ orgId, name: 'Old Mill', groupId: group.id });
    await createEntranceGroup(otherProperty, [(await createEntrance(otherProperty)).id]);
    const operator = await createMember(property, 'operator');

    const { body } = await requestAs(operator).get(`/site-tree?orgId=${orgId}`);

    expect(body).toMatchObject({
      buildingGroups: [],
      sites: [{ name: 'Riverside' }],
      buildings: [{ id: property.buildingId }],
      entrances: [],
      entranceGroups: [],
    });
  });

  it("counts a building's units", async () => {
    const { property, agent } = await createAdministeredProperty();
    await createUnit(property, '1');
    await createUnit(property, '2');

    const { body } = await agent.get(`/site-tree?orgId=${property.orgId}`);

    expect(body.buildings).toMatchObject([{ name: 'Block A', unitCount: 2 }]);
  });
});

describe('paged lists', () => {
  it.each([
    ['/building-groups', ['North']],
    ['/sites', ['Riverside']],
    ['/buildings', ['Block A']],
    ['/entrance-groups', ['Residents']],
    ['/units', ['Flat 1']],
  ])("%s lists the organisation's records", async (path, expectedNames) => {
    const { property, agent } = await createAdministeredProperty();
    await BuildingGroup.create({ orgId: property.orgId, name: 'North' });
    await createEntranceGroup(property);
    await createUnit(property, '1');

    const { body } = await agent.get(path).query({ orgId: property.orgId });

    expect(listNames(body.items)).toEqual(expectedNames);
  });

  it('orders numbers in names by value, across pages', async () => {
    const { property, agent } = await createAdministeredProperty();
    await Promise.all(['10', '100', '2', '9'].map((dialCode) => createUnit(property, dialCode)));

    const firstPage = await agent.get('/units').query({ ...property, limit: 2 });
    const secondPage = await agent
      .get('/units')
      .query({ ...property, cursor: firstPage.body.nextCursor });

    expect(listNames([...firstPage.body.items, ...secondPage.body.items])).toEqual([
      'Flat 2',
      'Flat 9',
      'Flat 10',
      'Flat 100',
    ]);
  });

  it('returns each of two records with the same name once', async () => {
    const { property, agent } = await createAdministeredProperty();
    const lastId = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
    await Building.create({ id: lastId, siteId: property.siteId, name: 'Block A' });
    const firstPage = await agent.get('/buildings').query({ ...property, limit: 1 });

    const { body } = await agent
      .get('/buildings')
      .query({ ...property, cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ id: lastId }], nextCursor: null });
  });

  it('filters units by buildingId', async () => {
    const { property, agent } = await createAdministeredProperty();
    const building = await Building.create({ siteId: property.siteId, name: 'Block B' });
    await createUnit(property, '1');
    await createUnit({ ...property, buildingId: building.id }, '2');

    const { body } = await agent.get('/units').query({ ...property, buildingId: building.id });

    expect(listNames(body.items)).toEqual(['Flat 2']);
  });

  it.each(['siteId', 'buildingId'])("returns 404 for another organisation's %s", async (field) => {
    const { property, agent } = await createAdministeredProperty();
    const otherProperty = await createProperty();

    const response = await agent
      .get('/units')
      .query({ orgId: property.orgId, [field]: otherProperty[field] });

    expect(response.status).toBe(404);
  });
});
