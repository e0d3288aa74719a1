import { setBackend } from '../../backend/tests/support/testBackend';
import { serveParent } from '../../bench/support/childProcess';
import { startLocalBackend } from '../../dev/server/localBackend';
import { createFixtureSite } from './fixtureSite';
import { listHttpCases } from './httpCases';
import { CONTROLLER_CASES, PHONE_CASES } from './socketCases';

// A child process of the api-sweep benchmark. It runs a backend, and times the case that its parent names.

const [databaseUrl, orgId] = process.argv.slice(2);

const REQUESTERS = [
  { name: 'admin', cases: listHttpCases('admin') },
  { name: 'operator of 1 site', cases: listHttpCases('operator') },
  { name: 'operator of 20 sites', cases: listHttpCases('operator'), scopeSiteCount: 20 },
  { name: 'operator of 500 sites', cases: listHttpCases('operator'), scopeSiteCount: 500 },
  { name: 'engineer of 500 sites', cases: listHttpCases('engineer'), scopeSiteCount: 500 },
  { name: 'resident', cases: listHttpCases('resident') },
  { name: 'phone', cases: PHONE_CASES },
  { name: 'controller', cases: CONTROLLER_CASES },
];

const CASES_BY_LABEL = new Map(
  REQUESTERS.flatMap((requester) =>
    requester.cases.map((sweepCase) => [
      `${sweepCase.name} (${requester.name})`,
      { ...sweepCase, requester },
    ]),
  ),
);

const backend = await startLocalBackend({ DATABASE_URL: databaseUrl });
setBackend(backend);

let site;

async function replaceSite(requester) {
  await site?.dispose();
  await backend.context.sequelize.query('DELETE FROM rate_limits');
  site = { ...(await createFixtureSite(orgId, requester.scopeSiteCount ?? 1)), requester };
}

/** `sendRequest` resolves to null on success, and otherwise to an error message. */
async function runCase({ createPayload, sendRequest }) {
  const payload = await createPayload?.(site);
  await backend.context.backgroundTasks.waitUntilIdle();
  const startTime = performance.now();
  const errorMessage = await sendRequest(site, payload);
  return { durationMs: performance.now() - startTime, errorMessage };
}

async function measureCaseMs(label: string) {
  const sweepCase = CASES_BY_LABEL.get(label);
  if (site?.requester === sweepCase.requester) {
    const { durationMs, errorMessage } = await runCase(sweepCase);
    if (!errorMessage) return durationMs;
  }
  // An earlier case may have deleted a record that this one needs.
  await replaceSite(sweepCase.requester);
  const { durationMs, errorMessage } = await runCase(sweepCase);
  if (errorMessage) throw new Error(`${label} failed: ${errorMessage}`);
  return durationMs;
}

serveParent([...CASES_BY_LABEL.keys()], measureCaseMs);
