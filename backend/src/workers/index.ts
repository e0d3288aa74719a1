import type { AppContext } from '../context';
import { unlockStalledJobs, type PeriodicTask } from '../core/jobs';
import { accountWorkers } from './accountWorkers';
import { callWorkers } from './callWorkers';
import { deviceWorkers } from './deviceWorkers';
import { JobRunner } from './JobRunner';
import { logWorkers } from './logWorkers';
import { peopleWorkers } from './peopleWorkers';

const JOB_RECOVERY_INTERVAL_MS = 5_000;

const definitions = [accountWorkers, callWorkers, deviceWorkers, logWorkers, peopleWorkers];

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
  const jobRunner = new JobRunner(
    context,
    definitions.flatMap(({ jobs = [] }) => jobs),
  );
  await jobRunner.ensureStarted();

  async function recoverJobs(): Promise<void> {
    await jobRunner.ensureStarted();
    await unlockStalledJobs(context);
  }
  const timers = definitions
    .flatMap(({ periodicTasks = [] }) => periodicTasks)
    .concat({ intervalMs: JOB_RECOVERY_INTERVAL_MS, run: recoverJobs })
    .map((task) => schedulePeriodicTask(context, task));

  return {
    stop() {
      timers.forEach(clearInterval);
      return jobRunner.stop();
    },
  };
}
