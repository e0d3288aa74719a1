import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModalsHiddenContext } from '../components/ui/BottomSheet';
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

/** While the app is locked, its screens stay mounted but hidden, so that forms keep their input. */
export function SignedInApp(): ReactNode {
  const status = useQuickUnlockStore((state) => state.status);
  const isCoveredByCall = useContext(ModalsHiddenContext);
  const isLocked = status !== 'disabled' && status !== 'unlocked';
  useEffect(() => observeQuickUnlock(), []);
  useEffect(() => observeRingRequirements(), []);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} style={styles.fill}>
        <ModalsHiddenContext value={isLocked || isCoveredByCall}>
          <AccountScreens />
        </ModalsHiddenContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'restoring' ? <Screen>{null}</Screen> : <AppLockScreen />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
