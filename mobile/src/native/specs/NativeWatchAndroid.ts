import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces the data item that the Data Layer synchronises. It resolves without Wear OS, too. */
  putState(stateJson: string): Promise<void>;
  /** Completes the request for which WatchRequestService.kt started a task. */
  sendResponse(requestId: string, responseJson: string): void;
}

export const NativeWatch = TurboModuleRegistry.getEnforcing<Spec>('WatchAndroid');
