import { useRef, useState } from 'react';
import { convertToApiError } from '../api/ApiError';
import { useAnnouncement } from './useAnnouncement';

interface AsyncActions<Name> {
  pendingAction: Name | undefined;
  errorMessage: string | undefined;
  /** Ignored while another action is pending. */
  runAction(name: Name, action: () => Promise<unknown> | void): Promise<void>;
}

/** The progress and the inline error of a group of buttons. */
export function useAsyncActions<Name extends string>(): AsyncActions<Name> {
  const [pendingAction, setPendingAction] = useState<Name>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isPending = useRef(false);
  useAnnouncement(errorMessage);

  async function runAction(name: Name, action: () => Promise<unknown> | void): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setPendingAction(name);
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(convertToApiError(error).message);
    }
    isPending.current = false;
    setPendingAction(undefined);
  }

  return { pendingAction, errorMessage, runAction };
}
