import { AppRegistry } from 'react-native';
import { logError } from '../../utils/errors';

/** Registers a headless task that JsTaskService.kt starts. */
export function registerJsTask(
  taskName: string,
  runTask: (payload: string) => Promise<void>,
): void {
  AppRegistry.registerHeadlessTask(taskName, () => async (taskData: { payload: string }) => {
    try {
      await runTask(taskData.payload);
    } catch (error) {
      // React Native does not finish a task that rejects, so its wake lock would remain held.
      logError(error);
    }
  });
}
