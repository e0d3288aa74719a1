import type { ReactNode } from 'react';
import { resolveConfirmation, useFeedbackStore } from '../../store/feedbackStore';
import { BottomSheet } from './BottomSheet';
import { createConfirmationSheetProps } from './confirmationSheet';

export function ConfirmationHost(): ReactNode {
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (!confirmation) return null;
  return <BottomSheet {...createConfirmationSheetProps(confirmation, resolveConfirmation)} />;
}
