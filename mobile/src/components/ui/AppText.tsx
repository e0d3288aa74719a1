import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales, typography, type Colors } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.content}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
