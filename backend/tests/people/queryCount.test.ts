import { AsyncLocalStorage } from 'node:async_hooks';
import { expect, it, vi } from 'vitest';
import { createUnit } from '../../../test/support/factories';
import { findAuthByToken } from '../../src/services/auth/sessions';
import { listGuestInvites } from '../../src/services/guests/queries';
import { listPeople } from '../../src/services/people/queries';
import { listPins } from '../../src/services/pins/queries';
import { createManagedSite, postInvite, postPerson } from '../support/people';
import { postPin } from '../support/pins';
import { backend, setUpBackend } from '../support/testBackend';

setUpBackend();

/** AsyncLocalStorage excludes the queries of background workers. */
async function countQueries(runOperation) {
  const { sequelize } = backend.context;
  const operationScope = new AsyncLocalStorage<unknown[]>();
  const runQuery = sequelize.query.bind(sequelize);
  const spy = vi.spyOn(sequelize, 'query').mockImplementation((sql, options) => {
    operationScope.getStore()?.push(sql);
    return runQuery(sql, options);
  });
  const queries = [];
  await operationScope.run(queries, runOperation);
  spy.mockRestore();
  return queries.length;
}

async function createRows(site, rowCount: number) {
  for (let index = 0; index < rowCount; index++) {
    const unit = await createUnit(site.property, String(index + 1));
    await postPerson(site.admin, site, { unitIds: [unit.id], sendWelcomeEmail: false }).expect(201);
    await postPin(site, { code: String(1000 + index) }).expect(201);
    await postInvite(site).expect(201);
  }
}

it.each([1, 10])('runs a fixed number of queries for lists of %i rows', async (rowCount) => {
  const site = await createManagedSite();
  await createRows(site, rowCount);
  const auth = await findAuthByToken(backend.context, site.admin.token);
  const query = { orgId: site.orgId, search: '', limit: 50 };

  const queryCounts = {
    people: await countQueries(() => listPeople(backend.context, auth, query)),
    pins: await countQueries(() => listPins(backend.context, auth, query)),
    invites: await countQueries(() => listGuestInvites(backend.context, auth, query)),
  };

  expect(queryCounts).toEqual({ people: 1, pins: 2, invites: 1 });
});
