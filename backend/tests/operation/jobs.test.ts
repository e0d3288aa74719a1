import { describe, expect, it } from 'vitest';
import { selectRows } from '../../src/core/database';
import { enqueueJob, unlockStalledJobs } from '../../src/core/jobs';
import { backend, setUpBackend } from '../support/testBackend';

setUpBackend();

const LOCK_JOB_SQL = `
  UPDATE graphile_worker._private_jobs SET attempts = 1, locked_by = $name, locked_at = now() - $age::interval
  WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = $name)`;

const JOB_STATE_SQL = `
  SELECT locked_at IS NULL AND attempts < max_attempts AS "isRunnable"
  FROM graphile_worker.jobs WHERE task_identifier = $name`;

describe('a job that a worker locked for its last attempt', () => {
  it.each([
    ['1 minute', false],
    ['3 minutes', true],
  ])('is runnable after %s: %s', async (age, isRunnable) => {
    const name = `job-${parseInt(age)}`;
    await enqueueJob(backend.context, { name, maxAttempts: 1 }, {});
    await backend.context.sequelize.query(LOCK_JOB_SQL, { bind: { name, age } });

    await unlockStalledJobs(backend.context);

    expect(await selectRows(backend.context, JOB_STATE_SQL, { name })).toEqual([{ isRunnable }]);
  });
});
