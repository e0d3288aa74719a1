import { organisationEndpoints } from '@foyer/contract/organisations';
import { fireEvent, screen } from '@testing-library/react-native';
import { ORG_ID } from '../support/fixtures';
import { selectOption, waitForRequest } from '../support/peopleFixtures';
import { fillField, launchSignedIn, navigateTo, pressButton } from '../support/testApp';
import { api } from '../support/testServers';

const { getOrganisation, updateOrganisation } = organisationEndpoints;

async function openForm(imageRetentionDays = null) {
  const organisation = {
    id: ORG_ID,
    name: 'Test Estates',
    reportEmail: 'reports@example.com',
    visitorPinsEnabled: true,
    imageRetentionDays,
  };
  api.setResponse(getOrganisation, organisation);
  api.setResponse(updateOrganisation, organisation);
  await launchSignedIn('admin');
  navigateTo('OrganisationForm');
}

it('sends only the changed field', async () => {
  await openForm();
  await fillField('Report email', 'Office@Example.com');

  await pressButton('Save');

  expect((await waitForRequest(updateOrganisation)).body).toEqual({
    reportEmail: 'office@example.com',
  });
});

it('lengthens the image retention without a confirmation', async () => {
  await openForm(30);
  await selectOption('Keep images for', 'No limit');

  await pressButton('Save');

  expect((await waitForRequest(updateOrganisation)).body).toEqual({ imageRetentionDays: null });
});

it.each([null, 90])('shortens the image retention from %s after a confirmation', async (days) => {
  await openForm(days);
  await selectOption('Keep images for', '30 days');
  await pressButton('Save');
  await screen.findByText(/older than 30 days will be deleted/);

  await pressButton('Save changes');

  expect((await waitForRequest(updateOrganisation)).body).toEqual({ imageRetentionDays: 30 });
});

it('does not send a change whose confirmation is cancelled', async () => {
  await openForm(30);
  await selectOption('Keep images for', '7 days');
  await pressButton('Save');

  await pressButton('Cancel');
  await selectOption('Keep images for', '90 days');
  await pressButton('Save');

  expect((await waitForRequest(updateOrganisation)).body).toEqual({ imageRetentionDays: 90 });
});

it('warns that disabling visitor PINs revokes them', async () => {
  await openForm();
  fireEvent(await screen.findByLabelText('Visitor PINs'), 'valueChange', false);

  await pressButton('Save');

  expect(await screen.findByText(/Every visitor PIN will be revoked/)).toBeOnTheScreen();
});
