import { convertToApiError } from '../api/ApiError';
import { showToast } from './feedbackStore';
import { refreshQueries } from './query/queryStore';

/** Sends a change outside a form, shows its result as a toast, and resolves with whether it succeeded. */
export async function runMutation(
  sendRequest: () => Promise<unknown>,
  successMessage: string,
): Promise<boolean> {
  try {
    await sendRequest();
  } catch (error) {
    showToast({ tone: 'error', message: convertToApiError(error).message });
    return false;
  }
  showToast({ tone: 'success', message: successMessage });
  void refreshQueries();
  return true;
}
