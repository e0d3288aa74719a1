import { onServerEvent, onSocketConnect } from '../../api/socket';
import { getServices } from '../../services';
import type { Unsubscribe } from '../../services/device';
import { logError } from '../../utils/errors';
import { combineSubscriptions } from '../../utils/subscriptions';
import { onSessionStatus } from '../sessionStore';
import { observeCallEvents } from './callEvents';
import { clearCalls } from './callLifecycle';
import { hasCallScreenContent, useCallStore } from './callStore';
import { syncLiveCalls } from './callSync';
import { observeCallMedia } from './observeCallMedia';
import { handleNotificationTap, handlePushMessage } from './pushMessages';
import { observePushRegistration } from './pushRegistration';
import { handleSystemAction } from './systemActions';
import { stopTestRing } from './testRing';

function dismissEmptyCallScreen(): void {
  if (!hasCallScreenContent(useCallStore.getState())) {
    getServices().systemCallUi.dismissCallScreen();
  }
}

/** Android can start the lock-screen Activity in a new process, or after its call has ended. */
export async function loadLockScreenCalls(): Promise<void> {
  await syncLiveCalls();
  dismissEmptyCallScreen();
}

function handleSignOut(): void {
  Promise.all([stopTestRing(), clearCalls()]).catch(logError);
}

/** Connects the socket, the push gateway and the system call UI to the call store. */
export function observeCalls(): Unsubscribe {
  const { pushGateway, systemCallUi } = getServices();
  return combineSubscriptions([
    observeCallEvents(),
    observeCallMedia(),
    observePushRegistration(),
    onSocketConnect(syncLiveCalls),
    onServerEvent('access:changed', syncLiveCalls),
    onSessionStatus('signedOut', handleSignOut),
    useCallStore.subscribe((_state, previousState) => {
      if (hasCallScreenContent(previousState)) dismissEmptyCallScreen();
    }),
    pushGateway.onMessage(handlePushMessage),
    pushGateway.onTap(handleNotificationTap),
    systemCallUi.onAction(handleSystemAction),
  ]);
}
