import { convertToApiError } from '../api/ApiError';
import { showToast } from './feedbackStore';
import { refreshQueries } from './query/queryStore';

const SPINNER_DELAY_MS = 600;

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: convertToApiError(error).message });
}

export function completeMutation(successMessage: string): void {
  showToast({ tone: 'success', message: successMessage });
  void refreshQueries();
}

/** Sends a change outside a form, shows its result as a toast, and resolves with whether it succeeded. */
export async function runMutation(
  sendRequest: () => Promise<unknown>,
  successMessage: string,
): Promise<boolean> {
  const spinnerTimer = setTimeout(
    () => showToast({ tone: 'neutral', message: 'One moment…' }),
    SPINNER_DELAY_MS,
  );
  try {
    await sendRequest();
  } catch (error) {
    showErrorToast(error);
    return false;
  } finally {
    clearTimeout(spinnerTimer);
  }
  completeMutation(successMessage);
  return true;
}
