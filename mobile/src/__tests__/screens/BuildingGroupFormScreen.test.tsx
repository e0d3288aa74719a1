import { randomUUID } from 'node:crypto';
import { siteEndpoints } from '@foyer/contract/sites';
import { ORG_ID } from '../support/fixtures';
import { deleteFormRecord, openSitesTab, saveForm } from '../support/sitesTab';
import { fillField, pressButton } from '../support/testApp';

const group = { id: randomUUID(), orgId: ORG_ID, name: 'North' };

beforeEach(() => openSitesTab({ buildingGroups: [group] }));

it.each([
  [
    'Add building group',
    siteEndpoints.createBuildingGroup,
    { body: { orgId: ORG_ID, name: 'South' } },
  ],
  [
    'Edit North',
    siteEndpoints.updateBuildingGroup,
    { params: { buildingGroupId: group.id }, body: { name: 'South' } },
  ],
])('saves the name after %s', async (buttonName, endpoint, expectedRequest) => {
  await pressButton(buttonName);

  await fillField('Name', 'South');

  expect(await saveForm(endpoint, group)).toEqual([expectedRequest]);
});

it('deletes the group', async () => {
  await pressButton('Edit North');

  expect(await deleteFormRecord(siteEndpoints.deleteBuildingGroup)).toEqual([
    { params: { buildingGroupId: group.id } },
  ]);
});
