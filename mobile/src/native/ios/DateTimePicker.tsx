import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import type { DateTimePickerProps } from '../../services/views';
import { useTheme } from '../../theme/ThemeProvider';
import { formatPickerValue, parsePickerValue, PICKER_TIMEZONE } from '../views/pickerValue';

export function DateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));
  const doneButton = (
    <Button label="Done" onPress={() => onConfirm(formatPickerValue(mode, selectedDate))} />
  );
  return (
    <BottomSheet title={title} onClose={onCancel} footer={doneButton}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        timeZoneName={PICKER_TIMEZONE}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
