import { randomUUID } from 'node:crypto';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { DAY_MS, getRelativeTime, HOUR_MS } from '../../../test/support/time';
import { requestAs } from './testBackend';
import { createOnlineEntrance } from './unlock';

export function createUniqueEmail() {
  return `person-${randomUUID()}@example.com`;
}

/** `createOnlineEntrance`, with an admin and an operator of its site. */
export async function createManagedSite() {
  const site = await createOnlineEntrance();
  const admin = await createMember(site.property, 'admin', { name: 'Alex Admin' });
  const operator = await createMember(site.property, 'operator', { name: 'Olu Operator' });
  return { ...site, orgId: site.property.orgId, admin, operator };
}

/** A second site of the organisation, outside its operator's scope. */
export async function createSecondSite({ orgId }, timezone = 'Europe/London') {
  const property = await createProperty({ orgId, name: 'Old Mill', timezone });
  return { property, entrance: await createEntrance(property, { name: 'Mill gate' }) };
}

export function postPerson(manager, { orgId }, fields = {}) {
  return requestAs(manager)
    .post('/people')
    .send({ orgId, name: 'Nina Novak', email: createUniqueEmail(), role: 'resident', ...fields });
}

export function patchPerson(manager, { membershipId }, changes) {
  return requestAs(manager).patch(`/people/${membershipId}`).send(changes);
}

export function deletePerson(manager, { membershipId }) {
  return requestAs(manager).delete(`/people/${membershipId}`);
}

export async function getPerson(manager, { membershipId }) {
  return (await requestAs(manager).get(`/people/${membershipId}`)).body;
}

export async function listPersonNames(manager, { orgId }, search = '') {
  const response = await requestAs(manager).get('/people').query({ orgId, search });
  return response.body.items.map((person) => person.name);
}

export function postInvite(site, fields = {}) {
  return requestAs(site.admin)
    .post('/guest-invites')
    .send({
      email: createUniqueEmail(),
      entranceIds: [site.entrance.id],
      validFrom: getRelativeTime(-HOUR_MS),
      validTo: getRelativeTime(DAY_MS),
      ...fields,
    });
}

export function patchOrganisation({ admin, orgId }, changes) {
  return requestAs(admin).patch(`/organisations/${orgId}`).send(changes);
}
