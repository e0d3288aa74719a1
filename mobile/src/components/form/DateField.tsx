import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { getServerTime } from '../../utils/serverClock';
import { ClearButton } from './ClearButton';
import { Field, type FieldProps } from './Field';
import { WallClockInput } from './WallClockInput';

interface Props extends FieldProps {
  /** `YYYY-MM-DD`, with no timezone. */
  value: string | null;
  /** What an empty value means, such as "Not set". */
  emptyLabel: string;
  onChange(date: string | null): void;
}

export function DateField({ value, emptyLabel, onChange, ...fieldProps }: Props): ReactNode {
  const { label, errorMessage } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <WallClockInput
          label={label}
          mode="date"
          value={value}
          initialValue={dayjs(getServerTime()).format('YYYY-MM-DD')}
          placeholder={emptyLabel}
          isInvalid={errorMessage !== undefined}
          onChange={onChange}
        />
        {value !== null && <ClearButton fieldLabel={label} onPress={() => onChange(null)} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
