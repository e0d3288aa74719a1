import { randomUUID } from 'node:crypto';
import { parseControllerLabel } from '@foyer/contract/controllerLabel';
import { createMember } from '../../../test/support/factories';
import { Camera, Controller } from '../../src/models/devices';
import { requestAs } from './testBackend';
import { createOnlineEntrance } from './unlock';

export const LOBBY_CAMERA = { key: 'lobby', name: 'Lobby', isOnline: true };

/** A connected controller with one entrance, and its site's admin and engineer. */
export async function createInstallation(entranceFields = {}) {
  const installation = await createOnlineEntrance(entranceFields);
  return {
    ...installation,
    path: `/devices/${installation.credentials.id}`,
    admin: await createMember(installation.property, 'admin'),
    engineer: await createMember(installation.property, 'engineer', { name: 'Elena Rossi' }),
  };
}

export function postClaim(member, { label }, { siteId }, fields = {}) {
  return requestAs(member)
    .post('/devices/claim')
    .send({ ...parseControllerLabel(label), siteId, ...fields });
}

export function buildDeviceEvent(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'alarm' as const,
    code: 'door_forced',
    detail: 'Door contact',
    relay: 1,
    at: new Date().toISOString(),
    ...fields,
  };
}

export async function getControllerStatus({ id }) {
  return (await Controller.findByPk(id, { rejectOnEmpty: true })).status;
}

export function listControllerCameras({ id }) {
  return Camera.findAll({ where: { controllerId: id }, raw: true });
}
