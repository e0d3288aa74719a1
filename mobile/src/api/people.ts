import type { Page } from '@foyer/contract/common';
import {
  peopleEndpoints,
  type NewPerson,
  type Person,
  type PersonChanges,
  type PersonSummary,
} from '@foyer/contract/people';
import { callApi } from './client';

export interface PeopleFilter {
  orgId: string;
  search: string;
}

export function listPeople(filter: PeopleFilter, cursor?: string): Promise<Page<PersonSummary>> {
  return callApi(peopleEndpoints.listPeople, { query: { ...filter, cursor } });
}

export function getPerson(personId: string): Promise<Person> {
  return callApi(peopleEndpoints.getPerson, { params: { personId } });
}

export function createPerson(body: NewPerson): Promise<Person> {
  return callApi(peopleEndpoints.createPerson, { body });
}

export function updatePerson(personId: string, body: PersonChanges): Promise<Person> {
  return callApi(peopleEndpoints.updatePerson, { params: { personId }, body });
}

export function removePerson(personId: string): Promise<void> {
  return callApi(peopleEndpoints.removePerson, { params: { personId } });
}
