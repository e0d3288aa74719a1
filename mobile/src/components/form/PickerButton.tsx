import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useFieldStyles } from './Field';

interface Props {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: Props): ReactNode {
  const fieldStyles = useFieldStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText ?? placeholder}
      onPress={openPicker}
      style={[fieldStyles.input, styles.button, isInvalid && fieldStyles.invalid]}
    >
      <AppText
        color={valueText === undefined ? 'neutral' : 'text'}
        numberOfLines={2}
        style={styles.text}
      >
        {valueText ?? placeholder}
      </AppText>
      {icon && <Icon name={icon} color="neutral" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
