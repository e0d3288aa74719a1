import type { Camera } from '@foyer/contract/cameras';
import type { CameraCapture } from '@foyer/contract/logs';
import { CameraFormScreen } from '../../screens/CameraFormScreen';
import { CameraScreen } from '../../screens/CameraScreen';
import { CaptureScreen } from '../../screens/CaptureScreen';
import { CctvScreen } from '../../screens/CctvScreen';
import { EntranceCameraScreen } from '../../screens/EntranceCameraScreen';
import { LogsScreen } from '../../screens/LogsScreen';
import { Stack } from '../stack';

export type LogParamList = {
  Logs: undefined;
  Capture: { capture: CameraCapture };
  Cctv: undefined;
  Camera: { cameraId: string };
  CameraForm: { camera: Camera };
  EntranceCamera: { cameraId: string; entranceName: string };
};

export const logRoutes = (
  <>
    <Stack.Screen name="Logs" component={LogsScreen} />
    <Stack.Screen name="Capture" component={CaptureScreen} />
    <Stack.Screen name="Cctv" component={CctvScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="CameraForm" component={CameraFormScreen} />
    <Stack.Screen name="EntranceCamera" component={EntranceCameraScreen} />
  </>
);
