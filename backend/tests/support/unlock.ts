import { randomUUID } from 'node:crypto';
import { createMember, createWiredEntrance } from '../../../test/support/factories';
import { AccessEvent } from '../../src/models/logs';
import { backend, connectController, requestAs } from './testBackend';

/** An entrance with a connected controller, and a resident who may open it. */
export async function createOnlineEntrance(entranceFields = {}) {
  const { property, controller, entrance } = await createWiredEntrance(entranceFields);
  const resident = await createMember(property, 'resident', { entranceIds: [entrance.id] });
  return {
    property,
    entrance,
    resident,
    credentials: controller,
    controller: await connectController(controller),
  };
}

export function postUnlock(member, entrance, fields = {}, node = backend) {
  return requestAs(member, node)
    .post(`/entrances/${entrance.id}/unlock`)
    .send({ entranceId: entrance.id, requestId: randomUUID(), ...fields });
}

export async function listEventResults(entrance) {
  const events = await AccessEvent.findAll({ where: { entranceId: entrance.id }, order: ['at'] });
  return events.map((event) => event.result);
}
