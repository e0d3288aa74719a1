import type { ReactNode } from 'react';
import { deleteAccount } from '../../api/account';
import { requestConfirmation } from '../../store/feedbackStore';
import { runMutation } from '../../store/mutations';
import { clearSession, signOut } from '../../store/sessionStore';
import { Button } from '../ui/Button';

async function confirmSignOut(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: 'This phone will stop ringing until you sign in again.',
    confirmLabel: 'Sign out of this phone',
  });
  if (isConfirmed) await runMutation(signOut, 'Signed out');
}

async function confirmAccountDeletion(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete your account?',
    message:
      'Your access, PINs and passkeys will end in every organisation. Your name stays in past logs. This cannot be undone.',
    confirmLabel: 'Delete my account',
    isDestructive: true,
  });
  if (isConfirmed) {
    await runMutation(() => deleteAccount().then(() => clearSession()), 'Account deleted');
  }
}

export function AccountActions(): ReactNode {
  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="tonal"
        tone="neutral"
        onPress={confirmSignOut}
      />
      <Button label="Delete account" variant="text" tone="error" onPress={confirmAccountDeletion} />
    </>
  );
}
