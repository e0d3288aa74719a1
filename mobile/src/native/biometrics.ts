import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { Biometrics } from '../services/security';
import { logError } from '../utils/errors';
import { getErrorCode } from './errorCode';

type VerificationResult = Awaited<ReturnType<Biometrics['verifyUser']>>;

const LOCK_ITEM_OPTIONS = {
  service: 'foyer.biometric-lock',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  authenticationPrompt: { title: 'Unlock Foyer' },
};

const SENSOR_NAMES: Record<Keychain.BIOMETRY_TYPE, string> = {
  FaceID: 'Face ID',
  TouchID: 'Touch ID',
  OpticID: 'Optic ID',
  Fingerprint: 'fingerprint',
  Face: 'face recognition',
  Iris: 'iris recognition',
};

function classifyError(error: unknown): VerificationResult {
  switch (getErrorCode(error)) {
    case Keychain.ERROR_CODE.AUTH_INVALIDATED:
    case Keychain.ERROR_CODE.BIOMETRIC_NOT_ENROLLED:
    case Keychain.ERROR_CODE.PASSCODE_NOT_SET:
      return 'unavailable';
    case Keychain.ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    default:
      // After a lockout or a sensor failure the item still exists, so the user can try again.
      logError(error);
      return 'cancelled';
  }
}

async function getSensorName(): Promise<string | null> {
  const biometryType = await Keychain.getSupportedBiometryType();
  return biometryType ? SENSOR_NAMES[biometryType] : null;
}

async function verifyUser(): Promise<VerificationResult> {
  try {
    return (await Keychain.getGenericPassword(LOCK_ITEM_OPTIONS)) ? 'verified' : 'unavailable';
  } catch (error) {
    return classifyError(error);
  }
}

async function disableLock(): Promise<void> {
  await Keychain.resetGenericPassword({ service: LOCK_ITEM_OPTIONS.service });
}

async function enableLock(): Promise<boolean> {
  // Android cannot write with a key that a change of enrolled biometrics has invalidated.
  await disableLock();
  try {
    await Keychain.setGenericPassword('lock', 'enabled', {
      ...LOCK_ITEM_OPTIONS,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM,
    });
  } catch (error) {
    if (getErrorCode(error) === Keychain.ERROR_CODE.AUTH_CANCELED) return false;
    throw error;
  }
  // Android prompts when the item is written. iOS prompts only when it is read.
  if (Platform.OS === 'android' || (await verifyUser()) === 'verified') return true;
  await disableLock();
  return false;
}

export const biometrics: Biometrics = { getSensorName, enableLock, disableLock, verifyUser };
