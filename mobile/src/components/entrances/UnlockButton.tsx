import type { Entrance } from '@foyer/contract/entrances';
import type { ReactNode } from 'react';
import { postUnlock } from '../../api/entrances';
import { useUnlock } from '../../hooks/useUnlock';
import { Button } from '../ui/Button';

interface Props {
  entrance: Entrance;
  variant?: 'filled' | 'tonal';
  isCompact?: boolean;
}

/** Stays enabled whatever the cached `canUnlock` says, because the backend decides. */
export function UnlockButton({ entrance, variant, isCompact }: Props): ReactNode {
  const { status, unlockEntrance } = useUnlock(entrance, (attempt) =>
    postUnlock(entrance.id, attempt, 'app'),
  );
  const isOpen = status === 'open';
  return (
    <Button
      label={isOpen ? 'Open' : 'Unlock'}
      accessibilityLabel={`Unlock ${entrance.name}`}
      icon={isOpen ? 'check' : undefined}
      tone={isOpen ? 'success' : 'primary'}
      variant={variant}
      isCompact={isCompact}
      isLoading={status === 'pending'}
      onPress={unlockEntrance}
    />
  );
}
