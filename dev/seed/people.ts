import type { Role } from '@foyer/contract/roles';

export interface SamplePerson {
  name: string;
  email: string;
  role: Role;
  unitName?: string;
}

export const TEST_LOGINS = {
  resident: {
    name: 'Maya Okafor',
    email: 'maya@example.com',
    role: 'resident',
    unitName: 'Flat 12',
  },
  flatmate: { name: 'Tom Okafor', email: 'tom@example.com', role: 'resident', unitName: 'Flat 12' },
  admin: { name: 'Priya Nair', email: 'priya@example.com', role: 'admin' },
  operator: { name: 'Owen Hughes', email: 'owen@example.com', role: 'operator' },
  engineer: { name: 'Elena Rossi', email: 'elena@example.com', role: 'engineer' },
  guest: { name: 'Gabriel Silva', email: 'gabriel@example.com', role: 'guest' },
} satisfies Record<string, SamplePerson>;

/** The resident's PIN for the main lobby. */
export const SAMPLE_PIN_CODE = '24681357';

const RESIDENT_NAMES_BY_UNIT = {
  'Flat 1': 'Hannah Whitfield',
  'Flat 2': 'Jakub Nowak',
  'Flat 3': 'Aisha Rahman',
  'Flat 11': 'Connor O’Neill',
  'Flat 14': 'Maria de los Ángeles Fernández-Villaverde',
  'Flat 21': 'Wei Zhang',
  'Flat 22': 'Freya Lindqvist',
  'House 1': 'Daniel Abara',
  'House 2': 'Ruth Ellison',
  'Studio 1': 'Sanne de Vries',
  'Studio 2': 'Lucas Müller',
};

/** They have no passkey, so they sign in for the first time with an emailed code. */
export const OTHER_RESIDENTS: SamplePerson[] = Object.entries(RESIDENT_NAMES_BY_UNIT).map(
  ([unitName, name]) => ({
    name,
    email: `${name.split(' ')[0]?.toLowerCase()}@example.com`,
    role: 'resident',
    unitName,
  }),
);
