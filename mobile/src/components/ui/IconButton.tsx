import type { ReactNode } from 'react';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, sizes, type Colors } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'raised' | 'filled' | 'plain';
  color?: keyof Colors;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'text',
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={variant === 'filled' ? 'onTone' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  filled: { backgroundColor: colors.primary },
  plain: {},
}));
