import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, sizes, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  variant?: 'row' | 'hero';
}

export function IconTile({ icon, tone = 'primary', variant = 'row' }: Props): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  return (
    <View style={[styles.tile, styles[variant], { backgroundColor }]}>
      <Icon name={icon} color={tone} size={variant === 'hero' ? 40 : 24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.md },
  hero: { width: 84, height: 84, borderRadius: radii.full },
});
