import type { ReactNode } from 'react';
import { EmailStep } from '../components/auth/EmailStep';
import { Screen } from '../components/ui/Screen';

export function SignInScreen(): ReactNode {
  return (
    <Screen>
      <EmailStep />
    </Screen>
  );
}
