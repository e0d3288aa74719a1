import type {
  Permissions,
  RingRequirement,
  RingRequirementStatus,
} from '../../mobile/src/services/permissions';
import type { Biometrics, PasskeyResult, Passkeys } from '../../mobile/src/services/security';

export class FakePasskeys implements Passkeys {
  result: PasskeyResult = {
    status: 'success',
    credential: { id: 'AAAA', response: { clientDataJSON: 'e30' } },
  };

  async createPasskey(): Promise<PasskeyResult> {
    return this.result;
  }

  async getAssertion(): Promise<PasskeyResult> {
    return this.result;
  }
}

export class FakeBiometrics implements Biometrics {
  sensorName: string | null = 'Face ID';
  verificationResult: Awaited<ReturnType<Biometrics['verifyUser']>> = 'verified';
  isLockEnabled = false;

  async getSensorName(): Promise<string | null> {
    return this.sensorName;
  }

  async enableLock(): Promise<boolean> {
    this.isLockEnabled = this.verificationResult === 'verified';
    return this.isLockEnabled;
  }

  async disableLock(): Promise<void> {
    this.isLockEnabled = false;
  }

  async verifyUser(): ReturnType<Biometrics['verifyUser']> {
    return this.verificationResult;
  }
}

export class FakePermissions implements Permissions {
  readonly requirements = new Map<RingRequirement, boolean>([
    ['notifications', true],
    ['microphone', true],
  ]);
  readonly openedSettings: string[] = [];

  async requestNotifications(): Promise<boolean> {
    return this.requirements.get('notifications') === true;
  }

  async requestMicrophone(): Promise<boolean> {
    return this.requirements.get('microphone') === true;
  }

  async listRingRequirements(): Promise<RingRequirementStatus[]> {
    return [...this.requirements].map(([requirement, isMet]) => ({ requirement, isMet }));
  }

  async openRequirementSettings(requirement: RingRequirement): Promise<void> {
    this.openedSettings.push(requirement);
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }
}
