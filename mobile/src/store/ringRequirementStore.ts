import { AppState } from 'react-native';
import { create } from 'zustand';
import { getServices } from '../services';
import type { Unsubscribe } from '../services/device';
import type { RingRequirement, RingRequirementStatus } from '../services/permissions';
import { logError } from '../utils/errors';

export const useRingRequirementStore = create<{ statuses: RingRequirementStatus[] }>(() => ({
  statuses: [],
}));

async function refreshRingRequirements(): Promise<void> {
  useRingRequirementStore.setState({
    statuses: await getServices().permissions.listRingRequirements(),
  });
}

/** Checks now, and whenever the user may have returned from the OS's settings. */
export function observeRingRequirements(): Unsubscribe {
  refreshRingRequirements().catch(logError);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshRingRequirements().catch(logError);
  });
  return () => subscription.remove();
}

export async function requestCallPermissions(): Promise<void> {
  const { permissions } = getServices();
  await permissions.requestNotifications();
  await permissions.requestMicrophone();
  await refreshRingRequirements();
}

/** Shows the OS's prompt where there is one, and opens its settings if that does not grant it. */
export async function fixRingRequirement(requirement: RingRequirement): Promise<void> {
  const { permissions } = getServices();
  let isGranted = false;
  if (requirement === 'notifications') isGranted = await permissions.requestNotifications();
  if (requirement === 'microphone') isGranted = await permissions.requestMicrophone();
  if (!isGranted) await permissions.openRequirementSettings(requirement);
  await refreshRingRequirements();
}
