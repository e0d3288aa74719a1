import { randomUUID } from 'node:crypto';
import type { Account, Membership } from '@foyer/contract/account';
import type { Entrance } from '@foyer/contract/entrances';

export const USER_ID = randomUUID();
export const ORG_ID = randomUUID();
export const SITE_ID = randomUUID();
export const BUILDING_ID = randomUUID();

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildMembership(fields: Partial<Membership> = {}): Membership {
  return {
    id: randomUUID(),
    userId: USER_ID,
    orgId: ORG_ID,
    orgName: 'Test Estates',
    role: 'resident',
    scopeSiteIds: [],
    visitorPinsEnabled: false,
    ...fields,
  };
}

export function buildAccount(...memberships: Membership[]): Account {
  return {
    user: {
      id: USER_ID,
      name: 'Sam Taylor',
      email: 'sam@example.com',
      createdAt: '2026-01-01T00:00:00Z',
    },
    memberships,
  };
}

export function buildEntrance(fields: Partial<Entrance> = {}): Entrance {
  return {
    id: randomUUID(),
    name: 'Front door',
    type: 'door',
    orgId: ORG_ID,
    siteId: SITE_ID,
    siteName: 'Riverside',
    timezone: 'Europe/London',
    buildingId: BUILDING_ID,
    buildingName: 'Block A',
    controllerId: null,
    controllerSerial: null,
    relay: null,
    pulseSeconds: 5,
    cameraId: null,
    lat: null,
    lng: null,
    requireNearby: false,
    radiusM: 100,
    isOnline: true,
    favouritePosition: null,
    canUnlock: true,
    nextAccessAt: null,
    accessEndedAt: null,
    ...fields,
  };
}
