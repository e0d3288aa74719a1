import type { EntranceType } from '@foyer/contract/entrances';

export interface SampleEntrance {
  name: string;
  type: EntranceType;
  buildingName: string;
  camera?: { key: string; name: string };
  requireNearby?: boolean;
}

/** A site has one controller, and an entrance's relay is its index plus one. */
export interface SampleSite {
  name: string;
  groupName: string | null;
  timezone: string;
  serial: string;
  entrances: SampleEntrance[];
  units: { name: string; dialCode: string; buildingName: string }[];
}

export const ORGANISATION_NAME = 'Harbourside Estates';
export const CONTROLLER_SECRET = 'development-only-controller-secret';
export const CLAIM_CODE = 'K7M2P9XW4RTC';
export const UNCLAIMED_SERIAL = 'FC-2044';

/** The position of every sample entrance that has a location check. */
export const ENTRANCE_POSITION = { lat: 51.4489, lng: -2.6012 };

function listUnits(prefix: string, buildingName: string, numbers: number[]): SampleSite['units'] {
  return numbers.map((number) => ({
    name: `${prefix} ${number}`,
    dialCode: String(number),
    buildingName,
  }));
}

export const ALDER_WHARF: SampleSite = {
  name: 'Alder Wharf',
  groupName: 'Bristol homes',
  timezone: 'Europe/London',
  serial: 'FC-1001',
  entrances: [
    {
      name: 'Main lobby',
      type: 'lobby',
      buildingName: 'North Block',
      camera: { key: 'lobby', name: 'Lobby' },
    },
    { name: 'Bin store', type: 'backdoor', buildingName: 'North Block' },
    { name: 'Quayside door', type: 'door', buildingName: 'South Block' },
    {
      name: 'Car park',
      type: 'barrier',
      buildingName: 'South Block',
      camera: { key: 'car-park', name: 'Car park' },
      requireNearby: true,
    },
  ],
  units: [
    ...listUnits('Flat', 'North Block', [1, 2, 3, 11, 12, 14]),
    ...listUnits('Flat', 'South Block', [21, 22, 23]),
  ],
};

export const SAMPLE_SITES: SampleSite[] = [
  ALDER_WHARF,
  {
    name: 'Linden Mews',
    groupName: 'Bristol homes',
    timezone: 'Europe/London',
    serial: 'FC-1002',
    entrances: [
      {
        name: 'Courtyard gate',
        type: 'gate',
        buildingName: 'Courtyard',
        camera: { key: 'gate', name: 'Front gate' },
      },
    ],
    units: listUnits('House', 'Courtyard', [1, 2, 3]),
  },
  {
    name: 'Canal Studios',
    groupName: null,
    timezone: 'Europe/Amsterdam',
    serial: 'FC-1003',
    entrances: [
      { name: 'Reception', type: 'lobby', buildingName: 'Warehouse' },
      { name: 'Loading bay', type: 'backdoor', buildingName: 'Warehouse' },
    ],
    units: listUnits('Studio', 'Warehouse', [1, 2]),
  },
];
