import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getServices } from '../services';

export interface Toast {
  /** A `neutral` toast shows a spinner, and remains until another replaces it. */
  tone: 'success' | 'error' | 'neutral';
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, confirmation: null }));

export function showToast(toast: Toast): void {
  if (toast.tone !== 'neutral') getServices().haptics.playFeedback(toast.tone);
  AccessibilityInfo.announceForAccessibility(toast.message);
  useFeedbackStore.setState({ toast });
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: null });
}

/** Shows a bottom sheet, and resolves with whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) =>
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

/** An error or a confirmation concerns one screen, and so ends when another becomes current. */
export function dismissScreenFeedback(): void {
  resolveConfirmation(false);
  if (useFeedbackStore.getState().toast?.tone === 'error') dismissToast();
}
