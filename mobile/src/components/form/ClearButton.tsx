import type { ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';

interface Props {
  fieldLabel: string;
  onPress(): void;
}

export function ClearButton({ fieldLabel, onPress }: Props): ReactNode {
  return (
    <IconButton
      icon="close"
      label={`Clear ${fieldLabel}`}
      variant="plain"
      color="neutral"
      onPress={onPress}
    />
  );
}
