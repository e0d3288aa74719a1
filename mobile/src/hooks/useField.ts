import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface FieldBinding<Value> {
  value: Value;
  /** Accepts any value, because the form's schema validates it. */
  onChange(value: unknown): void;
  errorMessage: string | undefined;
}

/** Returns the props that bind any field component to `name`: `<TextField {...binding} />`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  form: { control: Control<Values, unknown, Output> },
  name: Name,
): FieldBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, errorMessage: fieldState.error?.message };
}
