import { randomUUID } from 'node:crypto';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { screen } from '@testing-library/react-native';
import { buildEntrance, ORG_ID, SITE_ID } from '../support/fixtures';
import { buildSite } from '../support/siteFixtures';
import { openSitesTab } from '../support/sitesTab';
import { fillField, pressButton } from '../support/testApp';
import { api } from '../support/testServers';

const frontDoor = buildEntrance();
const oldMill = buildSite({ id: randomUUID(), name: 'Old Mill' });
const twoSiteTree = {
  sites: [oldMill, buildSite()],
  entrances: [frontDoor, buildEntrance({ name: 'Café gate' })],
};

it.each([
  ['admin', 'Start with a site, then add its buildings and entrances.'],
  ['engineer', 'Ask your administrator to give you a site.'],
])('tells an %s with no sites what to do', async (role, expectedMessage) => {
  await openSitesTab({ sites: [], buildings: [] }, role);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('lists each site below its building group', async () => {
  const group = { id: randomUUID(), orgId: ORG_ID, name: 'North' };
  await openSitesTab({
    buildingGroups: [group],
    sites: [oldMill, buildSite({ groupId: group.id })],
  });

  const labels = await screen.findAllByText(/^(North|Other sites|Riverside|Old Mill)$/);

  expect(labels.map((label) => label.props.children)).toEqual([
    'North',
    'Riverside',
    'Other sites',
    'Old Mill',
  ]);
});

it('collapses the sites if there are several', async () => {
  await openSitesTab(twoSiteTree);

  await screen.findByText('1 building, 2 entrances');
  expect(screen.queryByText('Block A')).toBeNull();
});

it('expands a site on a press', async () => {
  await openSitesTab(twoSiteTree);

  await pressButton(/^Riverside/);

  expect(await screen.findByText('Front door')).toBeOnTheScreen();
});

it('shows only the path to an entrance that matches the search', async () => {
  await openSitesTab(twoSiteTree);

  await fillField('Search sites', 'river cafe');

  expect(await screen.findByText('Café gate')).toBeOnTheScreen();
  expect(screen.queryByText(/Front door|Old Mill/)).toBeNull();
});

it('mounts only the first of 500 sites until a search finds a later one', async () => {
  const sites = Array.from({ length: 500 }, (_, index) =>
    buildSite({ id: randomUUID(), name: `Site ${index}` }),
  );
  await openSitesTab({ sites });
  await screen.findByText('Site 0');
  expect(screen.queryByText('Site 499')).toBeNull();

  await fillField('Search sites', '499');

  expect(await screen.findByText('Site 499')).toBeOnTheScreen();
});

it("names an entrance group's entrances", async () => {
  const entranceIds = twoSiteTree.entrances.map(({ id }) => id);
  await openSitesTab({
    entrances: twoSiteTree.entrances,
    entranceGroups: [{ id: randomUUID(), siteId: SITE_ID, name: 'Residents', entranceIds }],
  });

  expect(await screen.findByText('Front door, Café gate')).toBeOnTheScreen();
});

it.each(['operator', 'engineer'])('shows an %s no Add or Edit buttons', async (role) => {
  await openSitesTab({}, role);

  await screen.findByText('Block A');
  expect(screen.queryByRole('button', { name: /^(Add|Edit) / })).toBeNull();
});

it('opens the detail of an entrance', async () => {
  api.setResponse(entranceEndpoints.getEntrance, frontDoor);
  await openSitesTab({ entrances: [frontDoor] }, 'engineer');

  await pressButton(/Front door/);

  expect(await screen.findByText('Location check')).toBeOnTheScreen();
});
