import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Calls: { active: 'phone', inactive: 'phone-outline' },
  Sites: { active: 'office-building', inactive: 'office-building-outline' },
  People: { active: 'account-multiple', inactive: 'account-multiple-outline' },
  Devices: { active: 'server', inactive: 'server-outline' },
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  if (state.routes.length === 1) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'neutral';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={TAB_ICONS[name as keyof TabParamList][isActive ? 'active' : 'inactive']}
                color={color}
              />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xxl,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: colors.primaryContainer },
}));
