import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { lightTheme } from '../../theme/themes';
import type { IconName } from './Icon';
import { ListItem } from './ListItem';

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, caption, icon, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const trackColor = { false: colors.inputBorder, true: colors.primary };
  return (
    <ListItem
      title={title}
      caption={caption}
      icon={icon}
      action={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={lightTheme.colors.surface}
        />
      }
    />
  );
}
