import { randomUUID } from 'node:crypto';
import { guestInviteEndpoints, type GuestInvite } from '@foyer/contract/guestInvites';
import { peopleEndpoints, type Person } from '@foyer/contract/people';
import { pinEndpoints, type Pin } from '@foyer/contract/pins';
import { siteEndpoints } from '@foyer/contract/sites';
import { unitEndpoints } from '@foyer/contract/units';
import { waitFor } from '@testing-library/react-native';
import { buildEntrance, buildPage, ORG_ID, SITE_ID } from './fixtures';
import { buildSiteTree, buildUnit } from './siteFixtures';
import { pressButton, pressControl } from './testApp';
import { api } from './testServers';

export const frontDoor = buildEntrance({ name: 'Front door' });
export const gateGroup = { id: randomUUID(), siteId: SITE_ID, name: 'Gates', entranceIds: [] };
export const flat = buildUnit({ name: 'Flat 12' });

export function buildPerson(fields: Partial<Person> = {}): Person {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    orgId: ORG_ID,
    name: 'Nina Novak',
    email: 'nina@example.com',
    role: 'resident',
    scopeSiteIds: [],
    unitIds: [],
    unitNames: [],
    grants: [],
    moveInDate: null,
    moveOutDate: null,
    isFullyInScope: true,
    ...fields,
  };
}

const FRONT_DOOR_ACCESS = {
  entranceIds: [frontDoor.id],
  entranceNames: ['Front door'],
  timezone: 'Europe/London',
  validFrom: '2025-01-01T09:00:00.000Z',
};

export function buildPin(fields: Partial<Pin> = {}): Pin {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    userName: 'Nina Novak',
    label: null,
    siteId: SITE_ID,
    siteName: 'Riverside',
    ...FRONT_DOOR_ACCESS,
    validTo: null,
    usesLeft: null,
    schedule: null,
    revoked: false,
    status: 'active',
    lastUsedAt: null,
    ...fields,
  };
}

export function buildInvite(fields: Partial<GuestInvite> = {}): GuestInvite {
  return {
    id: randomUUID(),
    name: 'Gus Guest',
    email: 'gus@example.com',
    ...FRONT_DOOR_ACCESS,
    validTo: '2090-01-01T17:00:00.000Z',
    state: 'pending',
    deliveryStatus: 'sent',
    ...fields,
  };
}

/** One site with `frontDoor`, `gateGroup` and `flat`, and no people, PINs or invites. */
export function setPeopleResponses() {
  api.setResponse(
    siteEndpoints.getSiteTree,
    buildSiteTree({ entrances: [frontDoor], entranceGroups: [gateGroup] }),
  );
  api.setResponse(unitEndpoints.listUnits, buildPage([flat]));
  api.setResponse(peopleEndpoints.listPeople, buildPage([]));
  api.setResponse(pinEndpoints.listPins, buildPage([]));
  api.setResponse(guestInviteEndpoints.listGuestInvites, buildPage([]));
}

/** Waits for the first request to `endpoint`. */
export async function waitForRequest(endpoint) {
  await waitFor(() => expect(api.listRequests(endpoint)).not.toEqual([]));
  return api.listRequests(endpoint)[0];
}

export async function selectOption(fieldLabel: string, name: string | RegExp) {
  await pressButton(fieldLabel);
  await pressControl('radio', name);
}

export async function toggleOption(fieldLabel: string, name: string | RegExp) {
  await pressButton(fieldLabel);
  await pressControl('checkbox', name);
  await pressButton('Done');
}
