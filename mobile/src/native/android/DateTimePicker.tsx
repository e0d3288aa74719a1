import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../services/views';
import { formatPickerValue, parsePickerValue, PICKER_TIMEZONE } from '../views/pickerValue';

/** Uses the imperative API: the library's component resets its dialog when a callback changes. */
export function DateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}
