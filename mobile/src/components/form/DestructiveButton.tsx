import type { ReactNode } from 'react';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import { useStackNavigation } from '../../navigation/stack';
import { requestConfirmation } from '../../store/feedbackStore';
import { completeMutation, showErrorToast } from '../../store/mutations';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import type { DestructiveAction } from '../ui/confirmationSheet';

interface Props {
  action: DestructiveAction;
  isDisabled: boolean;
  onSuccess(): void;
}

/** Asks for confirmation first. An error stays above the button, because it can list child records. */
export function DestructiveButton({ action, isDisabled, onSuccess }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'send'>();

  async function sendRequest(): Promise<void> {
    try {
      await action.sendRequest();
    } catch (error) {
      // The banner is not visible once the user has left the screen.
      if (!navigation.isFocused()) showErrorToast(error);
      throw error;
    }
    completeMutation(action.successMessage);
    onSuccess();
  }

  async function confirmAndSendRequest(): Promise<void> {
    if (!(await requestConfirmation({ ...action.confirmation, isDestructive: true }))) return;
    await runAction('send', sendRequest);
  }

  return (
    <>
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      <Button
        label={action.label}
        variant="tonal"
        tone="error"
        isLoading={pendingAction === 'send'}
        isDisabled={isDisabled}
        onPress={confirmAndSendRequest}
      />
    </>
  );
}
