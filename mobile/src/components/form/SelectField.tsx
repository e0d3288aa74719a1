import { useState, type ReactNode } from 'react';
import type { Option } from '../ui/options';
import { Field, type FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

interface SelectProps<Value> extends FieldProps {
  options: Option<Value>[];
  placeholder?: string;
  emptyMessage?: string;
}

interface SelectionProps<Value> extends SelectProps<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: Value[];
  onSelect(value: Value): void;
}

function SelectionField<Value>({
  label,
  hint,
  errorMessage,
  placeholder = 'Choose',
  onSelect,
  ...sheetProps
}: SelectionProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = sheetProps.options.filter((option) =>
    sheetProps.selectedValues.includes(option.value),
  );
  const valueText = selectedOptions.map((option) => option.label).join(', ') || undefined;

  function selectValue(value: Value): void {
    if (sheetProps.role === 'radio') setIsOpen(false);
    onSelect(value);
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        valueText={valueText}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...sheetProps}
          title={label}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function SelectField<Value>({
  value,
  onChange,
  ...props
}: SelectProps<Value> & { value: Value; onChange(value: Value): void }): ReactNode {
  return <SelectionField {...props} role="radio" selectedValues={[value]} onSelect={onChange} />;
}

export function MultiSelectField<Value>({
  value: values,
  onChange,
  ...props
}: SelectProps<Value> & { value: Value[]; onChange(values: Value[]): void }): ReactNode {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }
  return (
    <SelectionField {...props} role="checkbox" selectedValues={values} onSelect={toggleValue} />
  );
}
