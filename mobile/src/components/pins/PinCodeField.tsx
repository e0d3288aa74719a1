import type { ReactNode } from 'react';
import { suggestPinCode } from '../../api/pins';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import type { FieldBinding } from '../../hooks/useField';
import { useMembership } from '../../store/accountStore';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The backend generates suggestions, because Hermes has no secure random number generator. */
export function PinCodeField(binding: FieldBinding<string>): ReactNode {
  const { orgId } = useMembership();
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'suggest'>();

  async function loadSuggestion(): Promise<void> {
    binding.onChange((await suggestPinCode(orgId)).code);
  }

  return (
    <>
      <TextField
        label="Code"
        placeholder="4 to 8 digits"
        inputMode="numeric"
        autoComplete="off"
        {...binding}
      />
      <Button
        label="Suggest a code"
        icon="shuffle-variant"
        variant="tonal"
        isCompact
        isLoading={pendingAction === 'suggest'}
        onPress={() => runAction('suggest', loadSuggestion)}
      />
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
    </>
  );
}
