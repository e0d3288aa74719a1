import { EventEmitter, once } from 'node:events';

// react-native is required on each use, because launchProductionApp resets the module registry.

const finishedTasks = new EventEmitter();
let lastTaskId = 0;

export function emitNativeEvent(name: string, body?: unknown) {
  require('react-native').DeviceEventEmitter.emit(name, body);
}

export function createEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

/** Resolves when JavaScript reports to Android that the task has finished. */
export async function runHeadlessTask(taskName: string, data: object) {
  lastTaskId += 1;
  const completion = once(finishedTasks, String(lastTaskId));
  require('react-native').AppRegistry.startHeadlessTask(lastTaskId, taskName, data);
  await completion;
}

export function createHeadlessTaskModule() {
  return { notifyTaskFinished: jest.fn((taskId) => finishedTasks.emit(String(taskId))) };
}

/** The form in which JavaScript receives a native `promise.reject(code, message)`. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
