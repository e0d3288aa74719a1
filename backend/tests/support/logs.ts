import { parse } from 'csv-parse/sync';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { requestAs } from './testBackend';

/** An entrance and an admin. `getLog` requests a path below `/logs`, by default as that admin. */
export async function createLogFixtures(siteFields = {}) {
  const property = await createProperty(siteFields);
  const entrance = await createEntrance(property);
  const admin = await createMember(property, 'admin');

  function getLog(path: string, query = {}, member = admin) {
    return requestAs(member)
      .get(`/logs/${path}`)
      .query({ orgId: property.orgId, ...query });
  }

  async function createSecondSiteEntrance(fields = {}) {
    return createEntrance(
      await createProperty({ orgId: property.orgId, name: 'Old Mill', ...fields }),
    );
  }

  return { property, entrance, admin, getLog, createSecondSiteEntrance };
}

export function listFieldValues(response, field: string) {
  return response.body.items.map((item) => item[field]);
}

export function parseCsv(response): Record<string, string>[] {
  return parse(response.text, { bom: true, columns: true });
}
