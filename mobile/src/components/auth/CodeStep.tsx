import { enrolmentCodeSchema } from '@foyer/contract/auth';
import { useState, type ReactNode } from 'react';
import { sendEnrolmentCode } from '../../api/auth';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import { useBackButton } from '../../hooks/useBackButton';
import { showToast } from '../../store/feedbackStore';
import { offerToRevokeOtherPhones, prepareSetup } from '../../store/setupStore';
import { enrolPasskey } from '../../store/signInActions';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { parseFieldValue } from './parseFieldValue';

interface Props {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: Props): ReactNode {
  const [code, setCode] = useState('');
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'enrol' | 'resend'>();
  useBackButton(onBack);

  async function createPasskey(): Promise<void> {
    await prepareSetup();
    await enrolPasskey(email, parseFieldValue(enrolmentCodeSchema, code));
    await offerToRevokeOtherPhones();
  }

  async function resendCode(): Promise<void> {
    await sendEnrolmentCode(email);
    showToast({ tone: 'success', message: 'A new code is on its way' });
  }

  return (
    <>
      <Banner
        tone="primary"
        icon="email-outline"
        message={`We sent an 8-digit code to ${email}.`}
      />
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        errorMessage={errorMessage}
        onChange={setCode}
        onSubmitEditing={() => runAction('enrol', createPasskey)}
      />
      <Button
        label="Create passkey"
        icon="key-plus"
        isLoading={pendingAction === 'enrol'}
        onPress={() => runAction('enrol', createPasskey)}
      />
      <Button
        label="Send a new code"
        variant="tonal"
        isLoading={pendingAction === 'resend'}
        onPress={() => runAction('resend', resendCode)}
      />
      <Button label="Use another email" variant="text" onPress={onBack} />
    </>
  );
}
