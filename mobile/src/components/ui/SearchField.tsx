import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '@foyer/contract/common';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { maxFontScales, radii, sizes, spacing, typography } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="neutral" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useTheme().colors.neutral}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScales.content}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="neutral"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
