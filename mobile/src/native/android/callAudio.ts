import { AppState, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallSummary } from '../../services/calling';
import { logError } from '../../utils/errors';
import { isMicrophoneAllowed } from '../microphone';
import { NativeCallSupport } from '../specs/NativeCallSupportAndroid';

const ANDROID_12_API_LEVEL = 31;

// Values of AudioDeviceInfo.TYPE_*.
const WIRED_HEADSET = 3;
const WIRED_HEADPHONES = 4;
const BLUETOOTH_SCO = 7;
const USB_HEADSET = 22;

export interface CallAudio {
  callId: string;
  stop(): void;
}

/** Takes audio focus, and retains the microphone for when the app leaves the foreground. */
export function startCallAudio({ callId, entranceName }: CallSummary): CallAudio {
  let isStopped = false;

  async function startMicrophoneService(): Promise<void> {
    const isAllowed = await isMicrophoneAllowed();
    if (!isAllowed || isStopped || AppState.currentState !== 'active') return;
    await NativeCallSupport.startMicrophoneService(callId, entranceName);
  }

  InCallManager.start({ media: 'audio' });
  // Answer on the notification is delivered before CallActivity has resumed.
  const subscription = AppState.addEventListener('change', () =>
    startMicrophoneService().catch(logError),
  );
  startMicrophoneService().catch(logError);

  return {
    callId,
    stop() {
      isStopped = true;
      subscription.remove();
      NativeCallSupport.stopMicrophoneService();
      InCallManager.stop();
    },
  };
}

export function setSpeakerEnabled(isEnabled: boolean): void {
  // null selects a headset or else the earpiece; false would force the earpiece.
  // @ts-expect-error The library's types omit null, which its README documents.
  InCallManager.setForceSpeakerphoneOn(isEnabled ? true : null);
}

function needsBluetoothPermission(): boolean {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL;
}

/** Without this permission, InCallManager does not route audio to a Bluetooth headset. */
export async function requestBluetooth(): Promise<void> {
  if (needsBluetoothPermission()) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

export async function isHeadsetConnected(): Promise<boolean> {
  const outputTypes = await NativeCallSupport.listAudioOutputTypes();
  if ([WIRED_HEADSET, WIRED_HEADPHONES, USB_HEADSET].some((type) => outputTypes.includes(type))) {
    return true;
  }
  if (!outputTypes.includes(BLUETOOTH_SCO)) return false;
  return (
    !needsBluetoothPermission() ||
    PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT)
  );
}
