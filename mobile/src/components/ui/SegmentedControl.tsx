import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={18} />}
            <AppText
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={maxFontScales.fixed}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.md + 2,
    backgroundColor: colors.neutralContainer,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
