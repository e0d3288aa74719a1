import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PromptScreen } from '../components/ui/PromptScreen';
import { Screen } from '../components/ui/Screen';
import { SignInScreen } from '../screens/SignInScreen';
import { restoreSession, useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme/ThemeProvider';
import { SignedInApp } from './SignedInApp';

export function RootNavigator(): ReactNode {
  const status = useSessionStore((state) => state.status);
  return (
    <>
      <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />
      {status === 'restoring' && <Screen>{null}</Screen>}
      {status === 'signedOut' && <SignInScreen />}
      {status === 'signedIn' && <SignedInApp />}
      {status === 'keychainError' && (
        <PromptScreen
          icon="lock-alert-outline"
          title="Your sign-in could not be read"
          message="Unlock your phone, then try again."
          primaryAction={{ label: 'Try again', run: restoreSession }}
        />
      )}
    </>
  );
}
