import dayjs from 'dayjs';
import { useContext, useState, type ReactNode } from 'react';
import { getServices } from '../../services';
import { ModalsHiddenContext } from '../ui/BottomSheet';
import { PickerButton } from './PickerButton';

interface Props {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no timezone. */
  value: string | null;
  /** Where the picker starts while `value` is null. */
  initialValue: string;
  placeholder?: string;
  isInvalid?: boolean;
  onChange(value: string): void;
}

/** Opens the platform's date or time picker. */
export function WallClockInput({
  label,
  mode,
  value,
  initialValue,
  placeholder = 'Choose',
  isInvalid,
  onChange,
}: Props): ReactNode {
  const { DateTimePicker } = getServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const isHidden = useContext(ModalsHiddenContext);
  const valueText = value && mode === 'date' ? dayjs(value).format('D MMM YYYY') : value;

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={valueText ?? undefined}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-blank-outline' : undefined}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isHidden && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? initialValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
