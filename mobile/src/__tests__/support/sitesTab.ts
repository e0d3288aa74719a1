import type { Role } from '@foyer/contract/roles';
import { siteEndpoints, type SiteTree } from '@foyer/contract/sites';
import { screen } from '@testing-library/react-native';
import { buildSiteTree } from './siteFixtures';
import { launchSignedIn, pressButton, pressControl } from './testApp';
import { api } from './testServers';

export async function openSitesTab(treeFields: Partial<SiteTree> = {}, role: Role = 'admin') {
  api.setResponse(siteEndpoints.getSiteTree, buildSiteTree(treeFields));
  await launchSignedIn(role);
  await pressControl('tab', 'Sites');
}

/** Saves the open form, and returns the requests that `endpoint` received. */
export async function saveForm(endpoint, savedRecord) {
  api.setResponse(endpoint, savedRecord);
  await pressButton('Save');
  await screen.findByText(`${savedRecord.name} saved`);
  return api.listRequests(endpoint);
}

/** Deletes the open form's record, and returns the requests that `endpoint` received. */
export async function deleteFormRecord(endpoint) {
  api.setResponse(endpoint);
  await pressButton(/^Delete /);
  await pressButton('Delete');
  await screen.findByText(/ deleted$/);
  return api.listRequests(endpoint);
}
