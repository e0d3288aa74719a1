import { createEntrance } from '../../../test/support/factories';
import { createUniqueEmail, getPerson } from './people';
import { createAdministeredProperty, createEntranceGroup } from './sites';

export const HEADER = 'Name,Email,Building,Unit,Entrance group,Move-in date,Move-out date';

/** The site "Riverside", with the building "Block A" and the entrance group "Residents". */
export async function createImportSite() {
  const { property, admin, agent } = await createAdministeredProperty();
  const entrance = await createEntrance(property);
  const group = await createEntranceGroup(property, [entrance.id]);
  return { ...property, admin, agent, entrance, group, email: createUniqueEmail() };
}

/** `content` is a Buffer, a string or an array of lines. */
function createBody({ orgId }, content, fields) {
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  return { orgId, contentBase64: bytes.toString('base64'), ...fields };
}

export function postPreview(site, content, fields = {}) {
  return site.agent.post('/people/import/preview').send(createBody(site, content, fields));
}

export function postImport(site, content, fields) {
  return site.agent.post('/people/import').send(createBody(site, content, fields));
}

export async function previewFile(site, content, fields = {}) {
  return (await postPreview(site, content, fields).expect(200)).body;
}

export async function importFile(site, content, fields = {}) {
  const { planHash } = await previewFile(site, content, fields);
  return (await postImport(site, content, { planHash, ...fields }).expect(200)).body;
}

export async function findPerson({ admin, agent, orgId }, email) {
  const [summary] = (await agent.get('/people').query({ orgId, search: email })).body.items;
  return summary && getPerson(admin, { membershipId: summary.id });
}
