import {
  organisationSchema,
  type Organisation,
  type OrganisationSettings,
} from '@foyer/contract/organisations';
import {
  personSchema,
  personSummarySchema,
  type NewPerson,
  type Person,
  type PersonChanges,
} from '@foyer/contract/people';
import { isScopedRole } from '@foyer/contract/roles';
import { getOrganisation, updateOrganisation } from '../api/organisations';
import {
  createPerson,
  getPerson,
  listPeople,
  updatePerson,
  type PeopleFilter,
} from '../api/people';
import { pickChangedFields } from '../utils/changedFields';
import { createPagedStore } from './query/pagedStore';
import type { QueryStore } from './query/queryStore';

export function isUnfiltered({ search }: PeopleFilter): boolean {
  return search === '';
}

export const peopleListStore = createPagedStore({
  name: 'people',
  itemSchema: personSummarySchema,
  fetchPage: listPeople,
  shouldPersist: isUnfiltered,
});

/** Not persisted, so that a form never starts from stale values. A null id is a new person. */
export const personStore: QueryStore<string | null, Person | null> = {
  name: 'person',
  schema: personSchema.nullable(),
  fetchData: async (personId) => (personId === null ? null : getPerson(personId)),
  shouldPersist: () => false,
};

export const organisationStore: QueryStore<string, Organisation> = {
  name: 'organisation',
  schema: organisationSchema,
  fetchData: getOrganisation,
  shouldPersist: () => false,
};

/** Clears the values that the form holds but hides for the chosen role. */
export function savePerson(person: Person | null, formValues: NewPerson): Promise<Person> {
  const values = { ...formValues };
  if (!isScopedRole(values.role)) values.scopeSiteIds = [];
  if (values.role !== 'resident') values.moveInDate = values.moveOutDate = null;
  if (!person) return createPerson(values);
  const { sendWelcomeEmail, ...fields } = values;
  return updatePerson(person.id, pickChangedFields<PersonChanges>(person, fields));
}

export function saveOrganisation(
  organisation: Organisation,
  settings: OrganisationSettings,
): Promise<Organisation> {
  return updateOrganisation(
    organisation.id,
    pickChangedFields<OrganisationSettings>(organisation, settings),
  );
}
