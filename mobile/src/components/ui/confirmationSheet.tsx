import type { Confirmation } from '../../store/feedbackStore';
import { AppText } from './AppText';
import { Button } from './Button';
import type { SheetProps } from './SheetLayer';

export interface DestructiveAction {
  /** Such as "Delete site". */
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>;
  sendRequest(): Promise<unknown>;
  successMessage: string;
}

export function createConfirmationSheetProps(
  { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }: Confirmation,
  onResolve: (isConfirmed: boolean) => void,
): SheetProps {
  return {
    title,
    onClose: () => onResolve(false),
    children: <AppText color="neutral">{message}</AppText>,
    footer: (
      <>
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'error' : 'primary'}
          onPress={() => onResolve(true)}
        />
        <Button
          label={cancelLabel}
          variant="tonal"
          tone="neutral"
          onPress={() => onResolve(false)}
        />
      </>
    ),
  };
}
