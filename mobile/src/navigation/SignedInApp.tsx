import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HideableView } from '../components/ui/HideableView';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { AppLockScreen } from '../screens/AppLockScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { AccountContext, accountStore } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { observeQuickUnlock, useQuickUnlockStore } from '../store/quickUnlockStore';
import { observeRingRequirements } from '../store/ringRequirementStore';
import { useSetupStore } from '../store/setupStore';
import { SignedInNavigator } from './SignedInNavigator';

function AccountScreens(): ReactNode {
  const account = useQuery(accountStore, null);
  const setupStep = useSetupStore((state) => state.steps[0]);
  if (setupStep) return <SetupScreen key={setupStep} step={setupStep} />;
  if (!account.data) {
    return (
      <Screen>
        <QueryStatus query={account} />
      </Screen>
    );
  }
  return (
    <AccountContext value={account.data}>
      <SignedInNavigator />
    </AccountContext>
  );
}

export function SignedInApp(): ReactNode {
  const status = useQuickUnlockStore((state) => state.status);
  const isLocked = status !== 'disabled' && status !== 'unlocked';
  useEffect(() => observeQuickUnlock(), []);
  useEffect(() => observeRingRequirements(), []);

  return (
    <View style={styles.fill}>
      <HideableView isHidden={isLocked}>
        <AccountScreens />
      </HideableView>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'restoring' ? <Screen>{null}</Screen> : <AppLockScreen />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
