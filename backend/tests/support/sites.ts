import { createMember, createProperty } from '../../../test/support/factories';
import { EntranceGroup, EntranceGroupMember } from '../../src/models/properties';
import { requestAs } from './testBackend';

/** A property, its admin, and a supertest agent that is signed in as that admin. */
export async function createAdministeredProperty() {
  const property = await createProperty();
  const admin = await createMember(property, 'admin');
  return { property, admin, agent: requestAs(admin) };
}

export async function createEntranceGroup({ siteId }, entranceIds: string[] = []) {
  const group = await EntranceGroup.create({ siteId, name: 'Residents' });
  await EntranceGroupMember.bulkCreate(
    entranceIds.map((entranceId) => ({ entranceGroupId: group.id, entranceId })),
  );
  return group;
}

export function listNames(records: { name: string }[]) {
  return records.map((record) => record.name);
}
