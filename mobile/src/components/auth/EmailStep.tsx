import { authEndpoints } from '@foyer/contract/auth';
import type { ReactNode } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useField } from '../../hooks/useField';
import { signInWithPasskey } from '../../store/signInActions';
import { EMAIL_INPUT_PROPS, TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function EmailStep(): ReactNode {
  const form = useApiForm({
    schema: authEndpoints.getPasskeyOptions.body,
    defaultValues: { email: '' },
    sendRequest: ({ email }) => signInWithPasskey(email),
  });
  return (
    <>
      <TextField
        {...useField(form, 'email')}
        {...EMAIL_INPUT_PROPS}
        label="Email"
        autoComplete="email"
        onSubmitEditing={form.submitForm}
      />
      {form.errorMessage !== null && <Banner tone="error" message={form.errorMessage} />}
      <Button
        label="Sign in with passkey"
        icon="key-variant"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
