import { randomUUID } from 'node:crypto';
import { deviceEndpoints } from '@foyer/contract/devices';
import { siteEndpoints } from '@foyer/contract/sites';
import { screen } from '@testing-library/react-native';
import { buildController } from '../support/deviceFixtures';
import { SITE_ID } from '../support/fixtures';
import { buildSite, buildSiteTree } from '../support/siteFixtures';
import {
  fillField,
  launchSignedIn,
  navigateTo,
  pressButton,
  pressControl,
} from '../support/testApp';
import { api } from '../support/testServers';

const LABEL = { serial: 'FC-1001', claimCode: 'K7M2P9XW' };
const oldMill = buildSite({ id: randomUUID(), name: 'Old Mill' });

async function openClaimForm(params, sites = [buildSite()]) {
  api.setResponse(siteEndpoints.getSiteTree, buildSiteTree({ sites }));
  api.setResponse(deviceEndpoints.claimController, buildController());
  await launchSignedIn('engineer');
  navigateTo('ClaimDevice', params);
}

async function submitClaim() {
  await pressButton('Add to site');
  await screen.findByText(/^FC-1001 added to/);
  return api.listRequests(deviceEndpoints.claimController).map(({ body }) => body);
}

it('claims a scanned label for the chosen site', async () => {
  await openClaimForm({ label: LABEL }, [oldMill, buildSite()]);

  await pressButton('Site');
  await pressControl('radio', /Old Mill/);

  expect(await submitClaim()).toEqual([{ ...LABEL, siteId: oldMill.id }]);
});

it('claims a typed label for the only site', async () => {
  await openClaimForm({});

  await fillField('Serial', 'fc-1001 ');
  await fillField('Claim code', 'k7m2-p9xw');

  expect(await submitClaim()).toEqual([{ ...LABEL, siteId: SITE_ID }]);
});

it('requires a choice among several sites', async () => {
  await openClaimForm({ label: LABEL }, [oldMill, buildSite()]);

  await pressButton('Add to site');

  expect(await screen.findByText('Choose an item from the list')).toBeOnTheScreen();
});

it("shows the backend's error message", async () => {
  const message = 'This controller belongs to another organisation.';
  await openClaimForm({ label: LABEL });
  api.setError(deviceEndpoints.claimController, 409, 'already_claimed', message);

  await pressButton('Add to site');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
