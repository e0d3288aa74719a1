import { beforeAll, expect, it } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { listPersonNames, postPerson } from '../support/people';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

const EMAILS_BY_NAME = {
  'Émile Zola': 'writer@example.com',
  'Łukasz O’Neil': 'lukasz_o@example.com',
  'Anne-Li Strauß': 'strauss@mail.example',
  '100% Cleaning': 'office@example.com',
  李明: 'ming@example.com',
};

let property;
let admin;

beforeAll(async () => {
  property = await createProperty();
  admin = await createMember(property, 'admin');
  for (const [name, email] of Object.entries(EMAILS_BY_NAME)) {
    await postPerson(admin, property, { name, email, sendWelcomeEmail: false });
  }
  await createMember(await createProperty(), 'resident', { name: 'Émile Elsewhere' });
});

it.each([
  ['EMILE', ['Émile Zola']],
  ['e\u0301mile', ['Émile Zola']],
  ['  zola   émi ', ['Émile Zola']],
  ['ola', ['Émile Zola']],
  ['zo', ['Émile Zola']],
  ['Writer@Example.com', ['Émile Zola']],
  ["lukasz o'neil", ['Łukasz O’Neil']],
  ['oneil', ['Łukasz O’Neil']],
  ['anne li strauss', ['Anne-Li Strauß']],
  ['Anne-Li', ['Anne-Li Strauß']],
  ['明', ['李明']],
  ['%', ['100% Cleaning']],
  ['％', ['100% Cleaning']],
  ['_', ['Łukasz O’Neil']],
  ['\\', []],
  ['$orgId', []],
  ['nobody', []],
])('finds %j in names and emails', async (search, expectedNames) => {
  expect(await listPersonNames(admin, property, search)).toEqual(expectedNames);
});

it('sorts accented names with their base letter', async () => {
  expect(await listPersonNames(admin, property)).toEqual([
    '100% Cleaning',
    'Anne-Li Strauß',
    'Émile Zola',
    'Łukasz O’Neil',
    'Sam Taylor',
    '李明',
  ]);
});

it('continues from the cursor', async () => {
  const query = { orgId: property.orgId, limit: 2 };
  const firstPage = await requestAs(admin).get('/people').query(query);

  const secondPage = await requestAs(admin)
    .get('/people')
    .query({ ...query, cursor: firstPage.body.nextCursor });

  expect(secondPage.body.items).toMatchObject([{ name: 'Émile Zola' }, { name: 'Łukasz O’Neil' }]);
});
