import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  Camera,
  useCameraPermission,
  VisionCamera,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../services/views';
import { logError } from '../../utils/errors';

interface Props extends Omit<QrScannerProps, 'onScan'> {
  /** The platform's QR decoder. */
  output: CameraOutput;
}

/** Unlike `useCameraDevice`, this distinguishes a missing camera from one that is still loading. */
async function findBackCamera(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) throw new Error('No camera has position "back"');
  return device;
}

export function ScannerCamera({ output, isActive, isTorchOn, onError, style }: Props): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  function reportFailure(error: unknown): void {
    logError(error);
    onError('unavailable');
  }

  const prepareCamera = useEffectEvent(async () => {
    try {
      if (hasPermission) setDevice(await findBackCamera());
      else if (!(await requestPermission())) onError('permissionDenied');
    } catch (error) {
      reportFailure(error);
    }
  });
  useEffect(() => void prepareCamera(), [hasPermission]);

  if (!device) return null;
  // Setting any torch mode fails if the camera has no torch or is not running.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={reportFailure}
      style={style}
    />
  );
}
