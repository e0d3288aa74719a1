import { afterAll, beforeAll } from 'vitest';
import { selectRows } from '../../../src/core/database';
import { backend } from '../../support/testBackend';
import { Fixtures } from './fixtures';
import { sendRequest } from './requests';

// A heartbeat updates last_seen, and any request can update last_used_at and a rate limit.
const CHECKSUMS_SQL = `
  SELECT tablename AS name, query_to_xml(format(
    'SELECT sum(hashtext((to_jsonb(t) - ''{last_seen,last_used_at}''::text[])::text)) FROM %I t', tablename
  ), false, true, '')::text AS checksum
  FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'
  UNION ALL
  SELECT sequencename, last_value::text FROM pg_sequences
  WHERE schemaname = 'graphile_worker' AND sequencename LIKE 'jobs%'`;

/** Returns a checksum of each table, the id of the last enqueued job, and the relay pulse counts. */
async function readStoredState({ controllers }: Fixtures) {
  const rows = await selectRows<{ name: string; checksum: string }>(
    backend.context,
    CHECKSUMS_SQL,
    {},
  );
  return {
    ...Object.fromEntries(rows.map(({ name, checksum }) => [name, checksum])),
    relayPulses: controllers.map((controller) => controller.pulsedCommandIds.size).join(),
  };
}

/** Gives the tests of a file one set of fixtures, which their requests should leave unchanged. */
export function setUpSharedFixtures() {
  const fixtures = new Fixtures();
  let state;
  beforeAll(async () => {
    await fixtures.createAllSites();
    state = await readStoredState(fixtures);
  });
  afterAll(() => fixtures.closeControllers());

  /** Like `sendRequest`. `changes` names the parts of the stored state that the request changed. */
  async function sendObservedRequest(route, requester, overrides = {}) {
    const { status, body } = await sendRequest(fixtures, route, requester, overrides);
    const previousState = state;
    state = await readStoredState(fixtures);
    const changes = Object.keys(state).filter((name) => state[name] !== previousState[name]);
    return { status, changes, fields: body.error?.details.map((detail) => detail.field) };
  }

  return { fixtures, sendObservedRequest };
}
