import { ROLE_LABELS } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { Button } from '../components/ui/Button';
import { ListItem } from '../components/ui/ListItem';
import type { Option } from '../components/ui/options';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useAccount, useMembership } from '../store/accountStore';
import { runMutation } from '../store/mutations';
import { signOut } from '../store/sessionStore';
import { setThemeMode, useThemeStore, type ThemeMode } from '../store/themeStore';

const THEME_OPTIONS: Option<ThemeMode>[] = [
  { value: 'auto', label: 'Auto', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function SettingsScreen(): ReactNode {
  const { user } = useAccount();
  const { orgName, role } = useMembership();
  const themeMode = useThemeStore((state) => state.mode);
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
        <ListItem icon="domain" title={orgName} caption={ROLE_LABELS[role]} />
      </Section>
      <Button label="Sign out" variant="tonal" onPress={() => runMutation(signOut, 'Signed out')} />
    </Screen>
  );
}
