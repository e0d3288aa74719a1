import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { getServices } from '../services';
import type { Unsubscribe } from '../services/device';
import { logError } from '../utils/errors';
import { dismissScreenFeedback } from './feedbackStore';
import { readCache, writeCache } from './query/persistentCache';
import { onSessionStatus } from './sessionStore';

const CACHE_KEY = 'isQuickUnlockEnabled';
const BACKGROUND_LOCK_TIMEOUT_MS = 60_000;

/** `invalidated` means that the phone's enrolled biometrics changed, so a passkey is required. */
export type QuickUnlockStatus = 'restoring' | 'disabled' | 'locked' | 'unlocked' | 'invalidated';

export const useQuickUnlockStore = create<{ status: QuickUnlockStatus; sensorName: string | null }>(
  () => ({ status: 'restoring', sensorName: null }),
);

async function restoreQuickUnlock(): Promise<void> {
  const isEnabled = await readCache(CACHE_KEY, z.boolean());
  useQuickUnlockStore.setState({ status: isEnabled ? 'locked' : 'disabled' });
  useQuickUnlockStore.setState({ sensorName: await getServices().biometrics.getSensorName() });
}

/** Locks the app at launch, and again after `BACKGROUND_LOCK_TIMEOUT_MS` in the background. */
export function observeQuickUnlock(): Unsubscribe {
  restoreQuickUnlock().catch(logError);
  let lockTime = Infinity;
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      lockTime = Math.min(lockTime, Date.now() + BACKGROUND_LOCK_TIMEOUT_MS);
    }
    if (state !== 'active') return;
    if (Date.now() >= lockTime && useQuickUnlockStore.getState().status === 'unlocked') {
      dismissScreenFeedback();
      useQuickUnlockStore.setState({ status: 'locked' });
    }
    lockTime = Infinity;
  });
  const removeSignOutListener = onSessionStatus('signedOut', () =>
    getServices().biometrics.disableLock().catch(logError),
  );
  return () => {
    appStateSubscription.remove();
    removeSignOutListener();
    useQuickUnlockStore.setState({ status: 'restoring' });
  };
}

/** Resolves false if the user cancels the OS's prompt. */
export async function enableQuickUnlock(): Promise<boolean> {
  if (!(await getServices().biometrics.enableLock())) return false;
  await writeCache(CACHE_KEY, true);
  useQuickUnlockStore.setState({ status: 'unlocked' });
  return true;
}

export async function disableQuickUnlock(): Promise<void> {
  await writeCache(CACHE_KEY, false);
  useQuickUnlockStore.setState({ status: 'disabled' });
  await getServices().biometrics.disableLock();
}

export async function unlockApp(): Promise<void> {
  const result = await getServices().biometrics.verifyUser();
  if (result === 'verified') useQuickUnlockStore.setState({ status: 'unlocked' });
  if (result === 'unavailable') useQuickUnlockStore.setState({ status: 'invalidated' });
}
