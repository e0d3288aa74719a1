import { create } from 'zustand';
import { listPasskeys } from '../api/account';
import { getServices } from '../services';

export type SetupStep = 'permissions' | 'ringSettings' | 'quickUnlock' | 'otherPhones';

/** The steps that remain of the one-time set-up that follows a sign-in. */
export const useSetupStore = create<{ steps: SetupStep[] }>(() => ({ steps: [] }));

/** Runs before the sign-in completes, so that Home does not appear first. */
export async function prepareSetup(): Promise<void> {
  const { permissions, biometrics } = getServices();
  const steps = new Set<SetupStep>();
  for (const { requirement, isMet } of await permissions.listRingRequirements()) {
    if (!isMet) {
      steps.add(
        requirement === 'notifications' || requirement === 'microphone'
          ? 'permissions'
          : 'ringSettings',
      );
    }
  }
  if (await biometrics.getSensorName()) steps.add('quickUnlock');
  useSetupStore.setState({ steps: [...steps] });
}

/** A new passkey beside older ones may mean that this phone replaces a lost one. */
export async function offerToRevokeOtherPhones(): Promise<void> {
  const passkeys = await listPasskeys();
  if (passkeys.length > 1) {
    useSetupStore.setState(({ steps }) => ({ steps: [...steps, 'otherPhones'] }));
  }
}

export function completeSetupStep(completedStep: SetupStep): void {
  useSetupStore.setState(({ steps }) => ({
    steps: steps.filter((step) => step !== completedStep),
  }));
}
