import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { AppContext } from '../context';
import {
  RECOVERY_ATTEMPT_COUNT,
  unlockStalledJobs,
  type PeriodicTask,
  type WorkerDefinitions,
} from '../core/jobs';
import { createPgPool } from '../core/pgPool';
import { accountWorkers } from './accountWorkers';
import { callWorkers } from './callWorkers';
import { deviceWorkers } from './deviceWorkers';
import { logWorkers } from './logWorkers';
import { peopleWorkers } from './peopleWorkers';

const JOB_CONCURRENCY = 4;
const STALLED_JOB_POLL_INTERVAL_MS = 10_000;

const definitions: WorkerDefinitions[] = [
  { periodicTasks: [{ intervalMs: STALLED_JOB_POLL_INTERVAL_MS, run: unlockStalledJobs }] },
  accountWorkers,
  callWorkers,
  deviceWorkers,
  logWorkers,
  peopleWorkers,
];

function startJobRunner(context: AppContext, pgPool: Pool): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of definitions.flatMap(({ jobs = [] }) => jobs)) {
    taskList[job.name] = (payload, helpers) =>
      job.run(context, payload, {
        isLast: helpers.job.attempts >= helpers.job.max_attempts - RECOVERY_ATTEMPT_COUNT,
      });
  }
  const logger = new WorkerLogger(
    () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
  );
  return run({
    pgPool,
    taskList,
    logger,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
  });
}

/** Skips an interval while the previous run is still in progress. */
function schedulePeriodicTask(context: AppContext, task: PeriodicTask): NodeJS.Timeout {
  let isRunning = false;
  return setInterval(() => {
    if (isRunning) return;
    isRunning = true;
    context.backgroundTasks.trackTask(
      task.run.name,
      task.run(context).finally(() => (isRunning = false)),
    );
  }, task.intervalMs);
}

export async function startWorkers(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPgPool(context.config.DATABASE_URL, JOB_CONCURRENCY + 1, context.logger);
  const runner = await startJobRunner(context, pgPool);
  const timers = definitions
    .flatMap(({ periodicTasks = [] }) => periodicTasks)
    .map((task) => schedulePeriodicTask(context, task));
  return {
    async stop() {
      timers.forEach(clearInterval);
      await runner.stop();
      await pgPool.end();
    },
  };
}
