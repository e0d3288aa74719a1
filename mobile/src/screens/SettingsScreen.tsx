import type { ReactNode } from 'react';
import { AccountActions } from '../components/settings/AccountActions';
import { OrganisationSection } from '../components/settings/OrganisationSection';
import { ListItem } from '../components/ui/ListItem';
import type { Option } from '../components/ui/options';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SwitchRow } from '../components/ui/SwitchRow';
import type { ScreenProps } from '../navigation/types';
import { useAccount, useCanReceiveCalls } from '../store/accountStore';
import { showErrorToast } from '../store/mutations';
import {
  disableQuickUnlock,
  enableQuickUnlock,
  useQuickUnlockStore,
} from '../store/quickUnlockStore';
import { setThemeMode, useThemeStore, type ThemeMode } from '../store/themeStore';

const THEME_OPTIONS: Option<ThemeMode>[] = [
  { value: 'auto', label: 'Auto', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

function setQuickUnlockEnabled(isEnabled: boolean): void {
  (isEnabled ? enableQuickUnlock() : disableQuickUnlock()).catch(showErrorToast);
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { user } = useAccount();
  const canReceiveCalls = useCanReceiveCalls();
  const themeMode = useThemeStore((state) => state.mode);
  const { status: quickUnlockStatus, sensorName } = useQuickUnlockStore();
  return (
    <Screen title="Settings">
      <SegmentedControl
        label="Appearance"
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={setThemeMode}
      />
      <Section title="Account">
        <ListItem icon="account-outline" title={user.name} caption={user.email} />
        <ListItem
          icon="cellphone-key"
          title="Phones and passkeys"
          onPress={() => navigation.navigate('PhonesAndPasskeys')}
        />
      </Section>
      <OrganisationSection />
      <Section title="This phone">
        {canReceiveCalls && (
          <ListItem
            icon="bell-check-outline"
            title="Notification check"
            caption="Make sure calls will ring"
            onPress={() => navigation.navigate('NotificationCheck')}
          />
        )}
        {sensorName === null ? (
          <ListItem
            icon="shield-lock-outline"
            tone="neutral"
            title="Quick unlock"
            caption="Set up face or fingerprint unlock on this phone first"
          />
        ) : (
          <SwitchRow
            icon="shield-lock-outline"
            title="Quick unlock"
            caption={`Open Foyer with ${sensorName}`}
            value={quickUnlockStatus !== 'disabled'}
            onChange={setQuickUnlockEnabled}
          />
        )}
      </Section>
      <AccountActions />
    </Screen>
  );
}
