import { siteEndpoints } from '@foyer/contract/sites';
import { screen } from '@testing-library/react-native';
import { BUILDING_ID, SITE_ID } from '../support/fixtures';
import { openSitesTab, saveForm } from '../support/sitesTab';
import { fillField, pressButton } from '../support/testApp';
import { api } from '../support/testServers';

const building = { id: BUILDING_ID, siteId: SITE_ID, name: 'Block B' };

beforeEach(() => openSitesTab());

it.each([
  [/Add building$/, siteEndpoints.createBuilding, { body: { siteId: SITE_ID, name: 'Block B' } }],
  [
    'Edit Block A',
    siteEndpoints.updateBuilding,
    { params: { buildingId: BUILDING_ID }, body: { name: 'Block B' } },
  ],
])('saves the name after %s', async (buttonName, endpoint, expectedRequest) => {
  await pressButton(buttonName);

  await fillField('Name', 'Block B');

  expect(await saveForm(endpoint, building)).toEqual([expectedRequest]);
});

it('requires a name', async () => {
  await pressButton('Edit Block A');
  await fillField('Name', '  ');

  await pressButton('Save');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

it('shows the child records that block a deletion', async () => {
  const message = 'Block A cannot be deleted while it has 1 entrance (Front door).';
  api.setError(siteEndpoints.deleteBuilding, 409, 'has_child_records', message);
  await pressButton('Edit Block A');

  await pressButton('Delete building');
  await pressButton('Delete');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
