import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFieldRef } from '../../hooks/useInvalidFieldScroll';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, sizes, spacing, typography } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts the label above an input, and the error or hint below it. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const fieldRef = useFieldRef(errorMessage !== undefined);
  return (
    <View ref={fieldRef} style={useFieldStyles().field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="small" color="error">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="small" color="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  inputText: { color: colors.text, fontSize: typography.body.fontSize },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error },
  readOnly: {
    borderColor: colors.border,
    backgroundColor: colors.neutralContainer,
    color: colors.neutral,
  },
}));
