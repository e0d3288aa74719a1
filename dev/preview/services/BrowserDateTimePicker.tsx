import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../mobile/src/components/ui/BottomSheet';
import { Button } from '../../../mobile/src/components/ui/Button';
import type { DateTimePickerProps } from '../../../mobile/src/services/views';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label="OK" isDisabled={draftValue === ''} onPress={() => onConfirm(draftValue)} />
      }
    >
      <input
        data-testid="date-time-picker"
        aria-label={mode}
        type={mode}
        value={draftValue}
        onChange={(event) => setDraftValue(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
    </BottomSheet>
  );
}
