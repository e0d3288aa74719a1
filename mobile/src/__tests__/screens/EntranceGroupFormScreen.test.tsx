import { randomUUID } from 'node:crypto';
import { siteEndpoints } from '@foyer/contract/sites';
import { screen } from '@testing-library/react-native';
import { buildEntrance, SITE_ID } from '../support/fixtures';
import { deleteFormRecord, openSitesTab, saveForm } from '../support/sitesTab';
import { fillField, pressButton, pressControl } from '../support/testApp';

const frontDoor = buildEntrance();
const otherSiteGate = buildEntrance({ name: 'Mill gate', siteId: randomUUID() });
const group = { id: randomUUID(), siteId: SITE_ID, name: 'Residents', entranceIds: [frontDoor.id] };

beforeEach(() => openSitesTab({ entrances: [frontDoor, otherSiteGate], entranceGroups: [group] }));

async function toggleFrontDoor() {
  await pressButton('Entrances');
  await pressControl('checkbox', /Front door/);
  await pressButton('Done');
}

it("offers only the site's entrances", async () => {
  await pressButton(/Add entrance group/);

  await pressButton('Entrances');

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Front door/);
});

it('creates a group with the chosen entrances', async () => {
  await pressButton(/Add entrance group/);

  await fillField('Name', 'Cleaners');
  await toggleFrontDoor();

  expect(await saveForm(siteEndpoints.createEntranceGroup, group)).toEqual([
    { body: { siteId: SITE_ID, name: 'Cleaners', entranceIds: [frontDoor.id] } },
  ]);
});

it('removes an entrance from a group', async () => {
  await pressButton(/Residents/);

  await toggleFrontDoor();

  expect(await saveForm(siteEndpoints.updateEntranceGroup, group)).toEqual([
    { params: { entranceGroupId: group.id }, body: { name: 'Residents', entranceIds: [] } },
  ]);
});

it('deletes the group', async () => {
  await pressButton(/Residents/);

  expect(await deleteFormRecord(siteEndpoints.deleteEntranceGroup)).toEqual([
    { params: { entranceGroupId: group.id } },
  ]);
});
