import type { Logger } from 'pino';

/** Tracks promises that no request awaits, so that failures are logged and shutdown can wait. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  trackTask(taskName: string, task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) =>
        this.logger.error({ err: error, taskName }, 'Background task failed'),
      )
      .finally(() => this.pendingTasks.delete(trackedTask));
    this.pendingTasks.add(trackedTask);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks);
  }
}
