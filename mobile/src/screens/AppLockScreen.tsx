import { useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState, BackHandler } from 'react-native';
import { ModalsHiddenContext } from '../components/ui/BottomSheet';
import { PromptScreen } from '../components/ui/PromptScreen';
import { useBackButton } from '../hooks/useBackButton';
import { unlockApp, useQuickUnlockStore } from '../store/quickUnlockStore';
import { signOut } from '../store/sessionStore';
import { logError } from '../utils/errors';

export function AppLockScreen(): ReactNode {
  const { status, sensorName } = useQuickUnlockStore();
  const isCoveredByCall = useContext(ModalsHiddenContext);
  // The OS's prompt would cover a call, and cannot be shown after a launch in the background.
  const [shouldPromptOnMount] = useState(
    !isCoveredByCall && AppState.currentState !== 'background',
  );

  useEffect(() => {
    if (shouldPromptOnMount) unlockApp().catch(logError);
  }, [shouldPromptOnMount]);

  useBackButton(isCoveredByCall ? null : BackHandler.exitApp);

  const passkeyAction = { label: 'Sign in with passkey', run: signOut };
  if (status === 'invalidated') {
    return (
      <PromptScreen
        icon="lock-alert-outline"
        title="Sign in again"
        message="The face or fingerprint settings on this phone have changed."
        primaryAction={passkeyAction}
      />
    );
  }
  return (
    <PromptScreen
      icon="lock-outline"
      title="Foyer is locked"
      message="Calls still ring, and you can answer them."
      primaryAction={{ label: `Open with ${sensorName ?? 'biometrics'}`, run: unlockApp }}
      secondaryAction={passkeyAction}
    />
  );
}
