import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@foyer/contract/account';
import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/stack';
import { buildAccount, buildMembership } from '../support/fixtures';
import { openLogs, setLogs } from '../support/logFixtures';
import {
  fillField,
  launchSignedIn,
  navigateTo,
  pressButton,
  pressControl,
} from '../support/testApp';
import { api, socketServer } from '../support/testServers';

/** Resolves once the app has the new membership, which it recognises by `orgName`. */
async function replaceMembership(fields) {
  const membership = buildMembership({ orgName: 'Other Estates', ...fields });
  api.setResponse(accountEndpoints.getAccount, buildAccount(membership));
  await socketServer.emitEvent('access:changed', {});
  await screen.findAllByText('Other Estates', { includeHiddenElements: true });
}

async function startBuildingGroup() {
  await launchSignedIn('admin');
  navigateTo('BuildingGroupForm', {});
  await fillField('Name', 'North');
}

it.each([
  ['BuildingGroupForm', 'operator', {}],
  ['EntranceForm', 'operator', { entranceId: randomUUID() }],
  ['OrganisationForm', 'operator', undefined],
  ['GuestInviteForm', 'operator', undefined],
  ['PeopleImport', 'operator', undefined],
  ['AddDevice', 'operator', undefined],
  ['PersonForm', 'engineer', undefined],
  ['PinForm', 'engineer', undefined],
  ['Cctv', 'engineer', undefined],
  ['Logs', 'resident', undefined],
])('closes %s when the role changes from admin to %s', async (routeName, role, params) => {
  await launchSignedIn('admin');
  navigateTo(routeName, params);
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);

  await replaceMembership({ role });

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});

it('closes a form when the membership of its organisation ends', async () => {
  await startBuildingGroup();

  await replaceMembership({ role: 'admin', orgId: randomUUID() });

  expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
});

it('retains a form that the changed membership still allows', async () => {
  await startBuildingGroup();

  await replaceMembership({ role: 'admin' });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
});

it('closes a confirmation with its screen', async () => {
  await startBuildingGroup();
  await pressButton('Back');
  await screen.findByText('Discard changes?');

  await replaceMembership({ role: 'resident' });

  await waitFor(() => expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen());
});

it('leaves the Audit tab when the role changes to operator', async () => {
  setLogs({});
  await openLogs('admin');
  await pressControl('tab', 'Audit');

  await replaceMembership({ role: 'operator' });

  expect(screen.getByRole('tab', { name: 'Access' })).toBeSelected();
});
