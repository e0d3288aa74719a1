/** An OS setting that can stop a ring or a conversation. */
export type RingRequirement =
  'notifications' | 'callChannel' | 'fullScreenIntent' | 'batteryExemption' | 'microphone';

export interface RingRequirementStatus {
  requirement: RingRequirement;
  isMet: boolean;
}

export interface Permissions {
  /** Both request methods resolve with whether the permission is granted. */
  requestNotifications(): Promise<boolean>;
  requestMicrophone(): Promise<boolean>;
  /** Lists only the requirements that apply to this platform. It shows no prompt. */
  listRingRequirements(): Promise<RingRequirementStatus[]>;
  openRequirementSettings(requirement: RingRequirement): Promise<void>;
  openAppSettings(): Promise<void>;
}
