import { siteEndpoints } from '@foyer/contract/sites';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { openSitesTab } from '../support/sitesTab';
import { fillField, pressButton } from '../support/testApp';
import { api } from '../support/testServers';

const VALIDATION_MESSAGE = 'Check the highlighted fields.';

async function submitEmptyName() {
  await fillField('Name', '');
  await pressButton('Save');
  await screen.findByText(VALIDATION_MESSAGE);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await openSitesTab();
  await pressButton('Edit Block A');
});

it('announces a validation failure to a screen reader', async () => {
  await submitEmptyName();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(VALIDATION_MESSAGE);
});

it('scrolls to the invalid field', async () => {
  View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 240));

  await submitEmptyName();

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240 }));
});

it('removes the validation message once every field is valid', async () => {
  await submitEmptyName();

  await fillField('Name', 'Block B');

  await waitFor(() => expect(screen.queryByText(VALIDATION_MESSAGE)).not.toBeOnTheScreen());
});

it('does not offer to discard changes that it has already sent', async () => {
  api.setResponse(siteEndpoints.updateBuilding, () => new Promise(() => {}));
  await fillField('Name', 'Block B');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });

  await pressButton('Back');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Edit building',
  ]);
});

it('shows progress during a slow deletion', async () => {
  api.setResponse(siteEndpoints.deleteBuilding, () => new Promise(() => {}));

  await pressButton('Delete building');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Delete building', busy: true }),
  ).toBeOnTheScreen();
});

it('dismisses the error of a deletion when the form closes', async () => {
  api.setError(siteEndpoints.deleteBuilding, 409, 'has_child_records', 'It has entrances.');
  await pressButton('Delete building');
  await pressButton('Delete');
  await screen.findByText('It has entrances.');

  await pressButton('Back');

  expect(screen.queryByText('It has entrances.')).not.toBeOnTheScreen();
});

it('shows the error of a deletion that fails after the form has closed', async () => {
  const pendingResponse = new Promise((resolve) =>
    api.setResponder(siteEndpoints.deleteBuilding, (_request, response) => resolve(response)),
  );
  await pressButton('Delete building');
  await pressButton('Delete');
  await pressButton('Back');

  (await pendingResponse).sendStatus(502);

  expect(
    await screen.findByText('Foyer is unavailable right now. Try again shortly.'),
  ).toBeOnTheScreen();
});
