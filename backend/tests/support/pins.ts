import { randomUUID } from 'node:crypto';
import { createEntrance } from '../../../test/support/factories';
import { getRelativeTime } from '../../../test/support/time';
import { requestAs } from './testBackend';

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

export async function listPins({ admin, orgId }, manager = admin) {
  return (await requestAs(manager).get('/pins').query({ orgId })).body.items;
}

/** Returns the keypad's result, or the error code of a refused report. */
export async function enterCode({ controller }, code: string, fields = {}) {
  const payload = { id: randomUUID(), relay: 1, code, sentAt: getRelativeTime(0), ...fields };
  const response = await controller.sendReport('keypad:code', payload);
  return response.ok ? response.data.result : response.error.code;
}

/** Adds an entrance on relay 2 of the site's controller. */
export function createSecondDoor({ property, credentials }) {
  return createEntrance(property, { name: 'Side door', controllerId: credentials.id, relay: 2 });
}
