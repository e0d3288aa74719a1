import { emailSchema } from '@foyer/contract/common';
import type { ReactNode } from 'react';
import { sendEnrolmentCode } from '../../api/auth';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import { prepareSetup } from '../../store/setupStore';
import { signInWithPasskey } from '../../store/signInActions';
import { EMAIL_INPUT_PROPS, TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { parseFieldValue } from './parseFieldValue';

interface Props {
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(email: string): void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: Props): ReactNode {
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'signIn' | 'sendCode'>();

  async function signIn(): Promise<void> {
    await prepareSetup();
    await signInWithPasskey(parseFieldValue(emailSchema, email));
  }

  async function sendCode(): Promise<void> {
    const validEmail = parseFieldValue(emailSchema, email);
    await sendEnrolmentCode(validEmail);
    onCodeSent(validEmail);
  }

  return (
    <>
      <TextField
        {...EMAIL_INPUT_PROPS}
        label="Email"
        autoComplete="email"
        enterKeyHint="go"
        value={email}
        errorMessage={errorMessage}
        onChange={onChangeEmail}
        onSubmitEditing={() => runAction('signIn', signIn)}
      />
      <Button
        label="Sign in with passkey"
        icon="key-variant"
        isLoading={pendingAction === 'signIn'}
        onPress={() => runAction('signIn', signIn)}
      />
      <AppText variant="small" color="neutral" align="center">
        First time, or on a new phone?
      </AppText>
      <Button
        label="Email me a code"
        variant="tonal"
        isLoading={pendingAction === 'sendCode'}
        onPress={() => runAction('sendCode', sendCode)}
      />
    </>
  );
}
