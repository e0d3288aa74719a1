import { Writable } from 'node:stream';
import { ACCESS_CSV_COLUMNS } from '@foyer/contract/logCsv';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { insertAccessEvents } from '../../../bench/support/accessEvents';
import { createAccessEvents } from '../../../test/support/logFactories';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectRows } from '../../src/core/database';
import { findAuthByToken } from '../../src/services/auth/sessions';
import { exportLog } from '../../src/services/logs/logExport';
import { selectAccessEvents } from '../../src/services/logs/logRanges';
import { createLogFixtures, parseCsv } from '../support/logs';
import { backend, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance, postUnlock } from '../support/unlock';

setUpBackend();

const RUNNING_COPIES_SQL = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'COPY%'`;

let fixtures: Awaited<ReturnType<typeof createLogFixtures>>;

beforeAll(async () => {
  fixtures = await createLogFixtures();
  await insertAccessEvents(backend.context.sequelize, fixtures.property.orgId, 50_003);
});

async function exportTo(output: Writable) {
  const { context } = backend;
  const auth = await findAuthByToken(context, fixtures.admin.token);
  const selection = await selectAccessEvents(context, auth, { orgId: fixtures.property.orgId });
  const request = { selection, columns: ACCESS_CSV_COLUMNS, cursor: undefined };
  return exportLog(context, request, { output, onStart() {} });
}

/** Exports to an output that never finishes its first write. */
async function startStalledExport() {
  const output = new Writable({ write() {} });
  const completion = exportTo(output);

  async function disconnectClient() {
    output.destroy();
    await completion;
  }

  onTestFinished(disconnectClient);
  await waitUntil(() => output.writableNeedDrain);
  return { output, disconnectClient };
}

function terminateCopyConnections() {
  return selectRows(
    backend.context,
    `SELECT pg_terminate_backend(pid) FROM (${RUNNING_COPIES_SQL}) copies`,
    {},
  );
}

function countBusyExportConnections() {
  const { totalCount, idleCount } = backend.context.exportPool;
  return totalCount - idleCount;
}

it('splits 50,003 rows into two files, with none lost or repeated while events arrive', async () => {
  const firstFile = await fixtures.getLog('access/export');
  await createAccessEvents(fixtures.entrance, [{}, {}]);
  const secondFile = await fixtures.getLog('access/export', {
    cursor: firstFile.headers['x-next-cursor'],
  });

  const files = [parseCsv(firstFile), parseCsv(secondFile)];
  expect(files.map((rows) => rows.length)).toEqual([50_000, 3]);
  expect(new Set(files.flat().map((row) => row.ID)).size).toBe(50_003);
  expect(secondFile.headers['x-next-cursor']).toBeUndefined();
});

it('rejects if PostgreSQL closes the connection during the export', async () => {
  let termination;
  const output = new Writable({
    write(_chunk, _encoding, finishWrite) {
      termination ??= terminateCopyConnections();
      termination.then(() => finishWrite());
    },
  });

  await expect(exportTo(output)).rejects.toThrow(/connection|ECONNRESET/i);
});

it('releases the connection of a client that disconnects before the first byte', async () => {
  await exportTo(new Writable().destroy());

  expect(countBusyExportConnections()).toBe(0);
});

describe('with a stalled client', () => {
  it('ends the COPY in PostgreSQL when the client disconnects', async () => {
    const { disconnectClient } = await startStalledExport();

    await disconnectClient();

    await expect.poll(() => selectRows(backend.context, RUNNING_COPIES_SQL, {})).toEqual([]);
  });

  it('buffers a small part of the 5 MB file while a whole other export runs', async () => {
    const { output } = await startStalledExport();

    await fixtures.getLog('access/export').expect('x-row-count', '50000');

    expect(output.writableLength).toBeLessThan(500_000);
  });
});

describe('with four stalled clients', () => {
  function startStalledExports() {
    return Promise.all(Array.from({ length: 4 }, startStalledExport));
  }

  it('still unlocks a door', async () => {
    const { resident, entrance } = await createOnlineEntrance();
    await startStalledExports();

    expect((await postUnlock(resident, entrance)).body.result).toBe('granted');
  });

  it('refuses a fifth export', async () => {
    await startStalledExports();

    expect((await fixtures.getLog('audit/export')).body.error.code).toBe('export_busy');
  });

  it('accepts another export after one client disconnects', async () => {
    const [stalledExport] = await startStalledExports();

    await stalledExport.disconnectClient();

    expect((await fixtures.getLog('audit/export')).status).toBe(200);
  });
});
