import type { ReactNode } from 'react';
import { revokeOtherPhones } from '../api/account';
import { RingRequirementList } from '../components/settings/RingRequirementList';
import { PromptScreen } from '../components/ui/PromptScreen';
import { enableQuickUnlock, useQuickUnlockStore } from '../store/quickUnlockStore';
import { requestCallPermissions } from '../store/ringRequirementStore';
import { completeSetupStep, type SetupStep } from '../store/setupStore';

export function SetupScreen({ step }: { step: SetupStep }): ReactNode {
  const sensorName = useQuickUnlockStore((state) => state.sensorName ?? 'biometrics');

  function completeStep(): void {
    completeSetupStep(step);
  }

  async function turnOnQuickUnlock(): Promise<void> {
    if (await enableQuickUnlock()) completeStep();
  }

  switch (step) {
    case 'permissions':
      return (
        <PromptScreen
          icon="bell-ring-outline"
          title="Never miss a visitor"
          message="Foyer needs notifications to ring when someone is at the door, and the microphone so they can hear you."
          primaryAction={{
            label: 'Continue',
            run: () => requestCallPermissions().finally(completeStep),
          }}
        />
      );
    case 'ringSettings':
      return (
        <PromptScreen
          icon="cellphone-cog"
          title="Let Foyer ring when it’s closed"
          message="Your phone may silence calls unless these are on."
          primaryAction={{ label: 'Done', run: completeStep }}
        >
          <RingRequirementList />
        </PromptScreen>
      );
    case 'quickUnlock':
      return (
        <PromptScreen
          icon="shield-lock-outline"
          title={`Open Foyer with ${sensorName}?`}
          message="Only you will be able to open the app. You can always answer a call without it."
          primaryAction={{ label: 'Turn on quick unlock', run: turnOnQuickUnlock }}
          secondaryAction={{ label: 'Not now', run: completeStep }}
        />
      );
    case 'otherPhones':
      return (
        <PromptScreen
          icon="cellphone-remove"
          title="Replacing a phone?"
          message="If your old phone was lost or passed on, sign it out and remove its passkey so that it can no longer open your doors."
          primaryAction={{
            label: 'Sign out other phones',
            run: () => revokeOtherPhones().then(completeStep),
          }}
          secondaryAction={{ label: 'Keep them', run: completeStep }}
        />
      );
  }
}
