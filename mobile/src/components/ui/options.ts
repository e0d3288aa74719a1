import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}
