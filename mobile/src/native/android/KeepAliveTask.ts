import { logError } from '../../utils/errors';
import { NativeCallSupport } from '../specs/NativeCallSupportAndroid';
import { registerJsTask } from './jsTasks';

/** Leaves time for the notification and the requests that follow the end of a call. */
const STOP_DELAY_MS = 2_000;

/** Without a resumed Activity, React Native fires JavaScript timers only while a task runs. */
export class KeepAliveTask {
  private isStarted = false;
  private readonly finishCallbacks: (() => void)[] = [];

  constructor() {
    registerJsTask('KeepAlive', () => this.waitUntilStopped());
  }

  /** Each call starts another native task, so that its timeout counts from the latest call. */
  start(): void {
    this.isStarted = true;
    NativeCallSupport.startKeepAliveTask().catch(logError);
  }

  stop(): void {
    this.isStarted = false;
    for (const finishTask of this.finishCallbacks.splice(0)) finishTask();
  }

  private async waitUntilStopped(): Promise<void> {
    if (this.isStarted) await new Promise<void>((resolve) => this.finishCallbacks.push(resolve));
    await new Promise<void>((resolve) => setTimeout(resolve, STOP_DELAY_MS));
  }
}
