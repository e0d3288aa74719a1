import type { UnlockAttempt } from '@foyer/contract/unlock';
import { useEffect, useState } from 'react';
import { convertToApiError, type ApiError } from '../api/ApiError';
import { getServices } from '../services';
import { requestConfirmation, showToast } from '../store/feedbackStore';
import {
  LOCATION_PERMISSION_ERROR,
  requestUnlock,
  type UnlockableEntrance,
} from '../store/unlockRequests';
import { logError } from '../utils/errors';

const OPEN_STATUS_DURATION_MS = 3_000;

export type UnlockStatus = 'idle' | 'pending' | 'open';

async function promptForLocationSettings({ message }: ApiError): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Location needed',
    message,
    confirmLabel: 'Open settings',
  });
  if (isConfirmed) await getServices().permissions.openAppSettings();
}

/** The state and the feedback of an Unlock button. */
export function useUnlock(
  entrance: UnlockableEntrance,
  sendAttempt: (attempt: UnlockAttempt) => Promise<unknown>,
): { status: UnlockStatus; unlockEntrance(): Promise<void> } {
  const [status, setStatus] = useState<UnlockStatus>('idle');

  useEffect(() => {
    if (status !== 'open') return;
    const timer = setTimeout(() => setStatus('idle'), OPEN_STATUS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function unlockEntrance(): Promise<void> {
    setStatus('pending');
    try {
      await requestUnlock(entrance, sendAttempt);
      setStatus('open');
      showToast({ tone: 'success', message: 'Door open' });
    } catch (cause) {
      const error = convertToApiError(cause);
      setStatus('idle');
      if (error.code === LOCATION_PERMISSION_ERROR) {
        promptForLocationSettings(error).catch(logError);
      } else {
        showToast({
          tone: 'error',
          message: error.message,
          action: { label: 'Retry', onPress: unlockEntrance },
        });
      }
    }
  }

  return { status, unlockEntrance };
}
