import { randomUUID } from 'node:crypto';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { AuditEvent } from '../../src/models/logs';
import { requestAs } from './testBackend';
import { createOnlineEntrance } from './unlock';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function getRelativeTime(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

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

export function listSubjectEvents(subjectId: string) {
  return AuditEvent.findAll({ where: { subjectId }, order: ['at'], raw: true });
}

export function postPin(site, fields = {}, manager = site.admin) {
  return requestAs(manager)
    .post('/pins')
    .send({
      code: '482913',
      userId: site.resident.userId,
      entranceIds: [site.entrance.id],
      ...fields,
    });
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

/** Returns the keypad's result, or the error code of a refused report. */
export async function enterCode({ controller }, code: string, fields = {}) {
  const payload = { id: randomUUID(), relay: 1, code, sentAt: getRelativeTime(0), ...fields };
  const response = await controller.sendReport('keypad:code', payload);
  return response.ok ? response.data.result : response.error.code;
}

/** The calendar date in `timezone`, `dayOffset` days from today. */
export function getSiteDate(dayOffset: number, timeZone = 'Europe/London') {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone });
  return new Date(Date.parse(today) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** A schedule of whole days, each given by its offset from today in London. */
export function createDaySchedule(...dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) => ({
    weekday: new Date(getSiteDate(dayOffset)).getUTCDay() || 7,
    start: '00:00',
    end: '00:00',
  }));
}

export async function listPins({ admin, orgId }, manager = admin) {
  return (await requestAs(manager).get('/pins').query({ orgId })).body.items;
}
