import type { ReactNode } from 'react';
import { resolveConfirmation, useFeedbackStore } from '../../store/feedbackStore';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

export function ConfirmationHost(): ReactNode {
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <BottomSheet
      title={title}
      onClose={() => resolveConfirmation(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'error' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            label={cancelLabel}
            variant="tonal"
            tone="neutral"
            onPress={() => resolveConfirmation(false)}
          />
        </>
      }
    >
      <AppText color="neutral">{message}</AppText>
    </BottomSheet>
  );
}
