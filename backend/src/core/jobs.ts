import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';

/** Durable work, retried with backoff. The payload is stored as JSON, so it holds no secret. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  run(context: AppContext, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

/** Runs on every node, so it must tolerate concurrent runs. */
export interface PeriodicTask {
  intervalMs: number;
  run(context: AppContext): Promise<void>;
}

export interface WorkerDefinitions {
  jobs?: Job<unknown>[];
  periodicTasks?: PeriodicTask[];
}

/** Further attempts after `maxAttempts`, in case a crash interrupts the one that stores the result. */
export const RECOVERY_ATTEMPT_COUNT = 2;

/** With `transaction`, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  context: AppContext,
  job: Job<Payload>,
  payload: Payload,
  transaction?: Transaction,
): Promise<void> {
  await context.sequelize.query(
    'SELECT graphile_worker.add_job($name, $payload::json, max_attempts := $maxAttempts)',
    {
      bind: {
        name: job.name,
        payload: JSON.stringify(payload),
        maxAttempts: job.maxAttempts + RECOVERY_ATTEMPT_COUNT,
      },
      transaction,
    },
  );
}

/** graphile-worker itself leaves the jobs of a killed process locked for four hours. */
export async function unlockStalledJobs(context: AppContext): Promise<void> {
  await context.sequelize.query(`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '2 minutes'
    ))`);
}
