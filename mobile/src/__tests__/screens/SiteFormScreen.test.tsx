import { randomUUID } from 'node:crypto';
import { siteEndpoints } from '@foyer/contract/sites';
import { buildPage, ORG_ID, SITE_ID } from '../support/fixtures';
import { buildSite } from '../support/siteFixtures';
import { deleteFormRecord, openSitesTab, saveForm } from '../support/sitesTab';
import { fillField, pressButton, pressControl } from '../support/testApp';
import { api } from '../support/testServers';

const group = { id: randomUUID(), orgId: ORG_ID, name: 'North' };
const timezones = [
  ...Intl.supportedValuesOf('timeZone')
    .slice(0, 50)
    .map((name) => ({ name, description: 'Africa Time' })),
  { name: 'Asia/Kolkata', description: 'India Standard Time' },
];

beforeEach(async () => {
  api.setResponse(siteEndpoints.listTimezones, buildPage(timezones));
  await openSitesTab({ buildingGroups: [group] });
});

it('creates a site with a timezone found by its description', async () => {
  await pressButton('Add site');
  await fillField('Name', 'Lotus Towers');

  await pressButton('Timezone');
  await fillField('Search', 'india');
  await pressControl('radio', /Asia\/Kolkata/);

  expect(await saveForm(siteEndpoints.createSite, buildSite())).toEqual([
    { body: { orgId: ORG_ID, name: 'Lotus Towers', timezone: 'Asia/Kolkata', groupId: null } },
  ]);
});

it('moves a site into a building group', async () => {
  await pressButton('Edit Riverside');

  await pressButton('Building group');
  await pressControl('radio', /North/);

  expect(await saveForm(siteEndpoints.updateSite, buildSite())).toEqual([
    {
      params: { siteId: SITE_ID },
      body: { name: 'Riverside', timezone: 'Europe/London', groupId: group.id },
    },
  ]);
});

it('deletes the site', async () => {
  await pressButton('Edit Riverside');

  expect(await deleteFormRecord(siteEndpoints.deleteSite)).toEqual([
    { params: { siteId: SITE_ID } },
  ]);
});
