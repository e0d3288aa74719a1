import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import type { Colors } from '../../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

export function Icon({ name, color = 'text', size = 22 }: Props): ReactNode {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />
  );
}
