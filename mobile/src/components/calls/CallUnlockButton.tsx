import type { ComponentProps, ReactNode } from 'react';
import type { TrackedCall } from '../../store/calls/callStore';
import { unlockCall } from '../../store/calls/callUnlock';
import { logError } from '../../utils/errors';
import { Button } from '../ui/Button';

type Props = { trackedCall: TrackedCall } & Partial<ComponentProps<typeof Button>>;

export function CallUnlockButton({ trackedCall, ...buttonProps }: Props): ReactNode {
  return (
    <Button
      label="Unlock"
      isLoading={trackedCall.unlockStatus === 'pending'}
      onPress={() => unlockCall(trackedCall.call.id, 'call').catch(logError)}
      {...buttonProps}
    />
  );
}
