import { useState, type ReactNode } from 'react';
import { runMutation } from '../../store/mutations';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { createConfirmationSheetProps, type DestructiveAction } from './confirmationSheet';
import type { SheetProps } from './SheetLayer';

interface Props extends SheetProps {
  /** Shown below `footer`. */
  destructiveAction?: DestructiveAction;
}

/**
 * Shows one record. The confirmation of `destructiveAction` replaces the content of the same modal,
 * because iOS can fail to present a modal while it dismisses another.
 */
export function DetailSheet({ destructiveAction, ...sheetProps }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!destructiveAction) return <BottomSheet {...sheetProps} />;
  const { label, confirmation, sendRequest, successMessage } = destructiveAction;

  function handleConfirmation(isConfirmed: boolean): void {
    setIsConfirming(false);
    if (!isConfirmed) return;
    sheetProps.onClose();
    void runMutation(sendRequest, successMessage);
  }

  return isConfirming ? (
    <BottomSheet
      {...createConfirmationSheetProps(
        { ...confirmation, isDestructive: true },
        handleConfirmation,
      )}
    />
  ) : (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          {sheetProps.footer}
          <Button
            label={label}
            variant="tonal"
            tone="error"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    />
  );
}
