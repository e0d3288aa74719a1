import type { Call } from '@foyer/contract/calls';
import type { ComponentProps, ReactNode } from 'react';
import { answerCall } from '../../store/calls/callActions';
import { Button } from '../ui/Button';

type Props = { call: Call } & Partial<ComponentProps<typeof Button>>;

export function AnswerButton({ call, ...buttonProps }: Props): ReactNode {
  return (
    <Button
      label="Answer"
      accessibilityLabel={`Answer ${call.entranceName}`}
      tone="success"
      onPress={() => answerCall(call)}
      {...buttonProps}
    />
  );
}
