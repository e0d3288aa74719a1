import { AppState } from 'react-native';
import { onServerEvent, onSocketConnect } from './api/socket';
import { setServices, type Services } from './services';
import type { Unsubscribe } from './services/device';
import { restoreSelectedOrganisation } from './store/accountStore';
import { observeCalls } from './store/calls/observeCalls';
import { observeConnectivity } from './store/connectivityStore';
import { refreshQueries } from './store/query/queryStore';
import { onSessionStatus, restoreSession } from './store/sessionStore';
import { restoreThemeMode } from './store/themeStore';
import { clearUnlockRequests } from './store/unlockRequests';
import { observeWatch } from './store/watch/observeWatch';
import { logError } from './utils/errors';
import { combineSubscriptions } from './utils/subscriptions';

function observeAppState(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void restoreSession();
    void refreshQueries();
  });
  return () => subscription.remove();
}

/** Runs outside React, so that push, call and watch handlers work with no screen mounted. */
export function initializeApp(services: Services): Unsubscribe {
  setServices(services);
  const subscriptions = [
    observeConnectivity(),
    observeAppState(),
    observeCalls(),
    observeWatch(),
    onSocketConnect(() => refreshQueries()),
    onServerEvent('access:changed', () => refreshQueries()),
    onSessionStatus('signedOut', clearUnlockRequests),
  ];
  Promise.all([restoreThemeMode(), restoreSelectedOrganisation(), restoreSession()]).catch(
    logError,
  );
  return combineSubscriptions(subscriptions);
}
