import type { PasskeyCredential, PasskeyOptions } from '@foyer/contract/auth';

export interface TokenStorage {
  /** Resolves null if no token is stored, and rejects if the keychain is unreadable. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type PasskeyResult =
  | { status: 'success'; credential: PasskeyCredential }
  | { status: 'cancelled' | 'noCredential' | 'unsupported' | 'failed' };

export interface Passkeys {
  createPasskey(options: PasskeyOptions): Promise<PasskeyResult>;
  getAssertion(options: PasskeyOptions): Promise<PasskeyResult>;
}

export interface Biometrics {
  /** The name that users know the sensor by, such as "Face ID"; null if none is enrolled. */
  getSensorName(): Promise<string | null>;
  /** Stores the biometric keychain item. Resolves false if the user cancels. */
  enableLock(): Promise<boolean>;
  disableLock(): Promise<void>;
  /** `unavailable` means that the item no longer exists, as after a change of enrolled biometrics. */
  verifyUser(): Promise<'verified' | 'cancelled' | 'unavailable'>;
}
