import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/tokens';
import { Field, useFieldStyles, type FieldProps } from './Field';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@example.com',
} as const satisfies TextInputProps;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'style'> {
  onChange(value: string): void;
}

export function TextField({
  label,
  hint,
  errorMessage,
  onChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={useTheme().colors.neutral}
        {...inputProps}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          styles.inputText,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      />
    </Field>
  );
}
