import { issuePushToken, savePushToken } from '../../api/push';
import { onSocketConnect } from '../../api/socket';
import { getServices } from '../../services';
import type { Unsubscribe } from '../../services/device';
import { logError } from '../../utils/errors';
import { combineSubscriptions } from '../../utils/subscriptions';
import { isSignedIn, onSessionStatus } from '../sessionStore';

const RETRY_DELAY_MS = 15_000;

/** Registers at each sign-in and signed-in launch. A failure is retried until it succeeds. */
export function observePushRegistration(): Unsubscribe {
  const { pushGateway } = getServices();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function unregisterPush(): void {
    cancelRetry();
    pushGateway.unregister().catch(logError);
  }

  async function registerPush(): Promise<void> {
    cancelRetry();
    try {
      await pushGateway.register({ issuePushToken, savePushToken });
    } catch (error) {
      // The user can sign out while the request is in progress.
      if (!isSignedIn()) return;
      logError(error);
      retryTimer ??= setTimeout(registerPush, RETRY_DELAY_MS);
    }
  }

  return combineSubscriptions([
    onSessionStatus('signedIn', registerPush),
    onSessionStatus('signedOut', unregisterPush),
    onSocketConnect(() => {
      if (retryTimer !== undefined) void registerPush();
    }),
    cancelRetry,
  ]);
}
