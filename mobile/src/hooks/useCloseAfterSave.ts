import { closeScreen, useStackNavigation } from '../navigation/stack';
import { showToast } from '../store/feedbackStore';

/** Returns a form's `onSuccess` handler, which confirms the save and closes the screen. */
export function useCloseAfterSave(message?: string): (record: { name: string }) => void {
  const navigation = useStackNavigation();
  return ({ name }) => {
    showToast({ tone: 'success', message: message ?? `${name} saved` });
    closeScreen(navigation);
  };
}
