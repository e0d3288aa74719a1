import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { getServerTime } from '../../utils/serverClock';
import { convertToInstant, convertToWallClock, formatTimezoneSuffix } from '../../utils/time';
import { ClearButton } from './ClearButton';
import { Field, type FieldProps } from './Field';
import { WallClockInput } from './WallClockInput';

interface Props extends FieldProps {
  /** The site's timezone, in which the instant is entered and shown. */
  timezone: string;
  value: string | null | undefined;
  /** What an empty value means, such as "No end". It makes the field clearable. */
  emptyLabel?: string;
  onChange(instant: string | null): void;
}

export function DateTimeField({
  label,
  hint,
  errorMessage,
  timezone,
  value = null,
  emptyLabel,
  onChange,
}: Props): ReactNode {
  const instant = value ?? getServerTime();
  const wallClock = convertToWallClock(instant, timezone);
  const date = wallClock.format('YYYY-MM-DD');
  const time = wallClock.format('HH:mm');
  const isInvalid = errorMessage !== undefined;

  return (
    <Field
      label={label + formatTimezoneSuffix(instant, timezone)}
      hint={hint}
      errorMessage={errorMessage}
    >
      <View style={styles.row}>
        <WallClockInput
          label={`${label} date`}
          mode="date"
          value={value && date}
          initialValue={date}
          placeholder={emptyLabel}
          isInvalid={isInvalid}
          onChange={(newDate) => onChange(convertToInstant(`${newDate} ${time}`, timezone))}
        />
        {value !== null && (
          <View style={styles.time}>
            <WallClockInput
              label={`${label} time`}
              mode="time"
              value={time}
              initialValue={time}
              isInvalid={isInvalid}
              onChange={(newTime) => onChange(convertToInstant(`${date} ${newTime}`, timezone))}
            />
            {emptyLabel !== undefined && (
              <ClearButton fieldLabel={label} onPress={() => onChange(null)} />
            )}
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
