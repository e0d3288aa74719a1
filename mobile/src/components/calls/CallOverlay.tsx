import { useEffect, type ReactNode } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { IncomingCallScreen } from '../../screens/IncomingCallScreen';
import { registerCallOverlay } from '../../store/calls/callScreenVisibility';
import {
  hasCallScreenContent,
  setCallScreenMinimized,
  useCallStore,
} from '../../store/calls/callStore';
import { HideableView } from '../ui/HideableView';

function minimizeActiveCall(): void {
  if (useCallStore.getState().calls[0]?.phase === 'active') setCallScreenMinimized(true);
}

/** Shows the call screen above `children`. */
export function CallOverlay({ children }: { children: ReactNode }): ReactNode {
  const isVisible = useCallStore((state) => hasCallScreenContent(state) && !state.isMinimized);
  useEffect(registerCallOverlay, []);
  useBackButton(isVisible ? minimizeActiveCall : null);

  return (
    <>
      <HideableView isHidden={isVisible}>{children}</HideableView>
      {isVisible && <IncomingCallScreen canMinimize />}
    </>
  );
}
