import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Receives null for empty text, and NaN for text that is not a number. */
  onChange(value: number | null): void;
}

export function NumberField({
  value = null,
  onChange,
  keyboardType,
  inputMode = keyboardType ? undefined : 'numeric',
  ...fieldProps
}: Props): ReactNode {
  const [typedText, setTypedText] = useState('');

  function parseNumber(text: string): number | null {
    if (text.trim() === '') return null;
    // In an integer field a comma would be a thousands separator, so it is left to fail validation.
    return Number(inputMode === 'numeric' ? text : text.replace(',', '.'));
  }

  function handleChange(text: string): void {
    setTypedText(text);
    onChange(parseNumber(text));
  }

  // Partial input such as "51." stays as typed while it still represents `value`.
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');
  return (
    <TextField
      {...fieldProps}
      keyboardType={keyboardType}
      inputMode={inputMode}
      value={text}
      onChange={handleChange}
    />
  );
}
