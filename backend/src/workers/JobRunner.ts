import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { AppContext } from '../context';
import { RECOVERY_ATTEMPT_COUNT, type Job } from '../core/jobs';
import { createPgPool } from '../core/pgPool';

const JOB_CONCURRENCY = 4;

function createTaskList(context: AppContext, jobs: Job<unknown>[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) => {
      const isLast = helpers.job.attempts >= helpers.job.max_attempts - RECOVERY_ATTEMPT_COUNT;
      return job.run(context, payload, { isLast });
    };
  }
  return taskList;
}

/** graphile-worker's runner, which stops itself when it cannot store the result of a job. */
export class JobRunner {
  private readonly pgPool: Pool;
  private runner: Runner | null = null;
  private startup = Promise.resolve();

  constructor(
    private readonly context: AppContext,
    private readonly jobs: Job<unknown>[],
  ) {
    this.pgPool = createPgPool(context.config.DATABASE_URL, JOB_CONCURRENCY + 1, context.logger);
  }

  ensureStarted(): Promise<void> {
    if (!this.runner) this.startup = this.startRunner();
    return this.startup;
  }

  /** Waits for the jobs in progress. */
  async stop(): Promise<void> {
    await Promise.allSettled([this.startup]);
    await this.runner?.stop();
    await this.pgPool.end();
  }

  private async startRunner(): Promise<void> {
    const { logger } = this.context;
    this.runner = await run({
      pgPool: this.pgPool,
      taskList: createTaskList(this.context, this.jobs),
      logger: new WorkerLogger(
        () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
      ),
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      parsedCronItems: [],
      // Without batching, a failure to store a result is an unhandled rejection and ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    this.runner.events.once('stop', () => (this.runner = null));
  }
}
