import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SignInScreen } from '../screens/SignInScreen';
import { AccountContext, accountStore } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { restoreSession, useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme/ThemeProvider';
import { SignedInNavigator } from './SignedInNavigator';

function AccountLoader(): ReactNode {
  const account = useQuery(accountStore, null);
  if (!account.data)
    return (
      <Screen>
        <QueryStatus query={account} />
      </Screen>
    );
  return (
    <AccountContext value={account.data}>
      <SignedInNavigator />
    </AccountContext>
  );
}

export function RootNavigator(): ReactNode {
  const status = useSessionStore((state) => state.status);
  return (
    <>
      <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />
      {status === 'restoring' && <Screen>{null}</Screen>}
      {status === 'signedOut' && <SignInScreen />}
      {status === 'signedIn' && <AccountLoader />}
      {status === 'keychainError' && (
        <Screen>
          <EmptyState
            icon="lock-alert-outline"
            title="Your sign-in could not be read"
            message="Unlock your phone, then try again."
            action={{ label: 'Try again', onPress: restoreSession }}
          />
        </Screen>
      )}
    </>
  );
}
