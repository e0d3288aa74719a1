import type { ReactNode } from 'react';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import { requestConfirmation } from '../../store/feedbackStore';
import { completeMutation } from '../../store/mutations';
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
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'send'>();

  async function confirmAndSend(): Promise<void> {
    if (!(await requestConfirmation({ ...action.confirmation, isDestructive: true }))) return;
    await runAction('send', async () => {
      await action.sendRequest();
      completeMutation(action.successMessage);
      onSuccess();
    });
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
        onPress={confirmAndSend}
      />
    </>
  );
}
