import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './options';
import { Touchable } from './Touchable';

/** A single-choice filter that scrolls horizontally to the screen's edges. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="label" color={isSelected ? 'onTone' : 'text'} numberOfLines={1}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    justifyContent: 'center',
    maxWidth: 240,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
