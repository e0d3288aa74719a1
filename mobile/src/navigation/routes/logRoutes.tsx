import type { Camera } from '@foyer/contract/cameras';
import { CameraFormScreen } from '../../screens/CameraFormScreen';
import { CameraScreen } from '../../screens/CameraScreen';
import { CctvScreen } from '../../screens/CctvScreen';
import { EntranceCameraScreen } from '../../screens/EntranceCameraScreen';
import { Stack } from '../stack';

export type LogParamList = {
  Logs: undefined;
  Cctv: undefined;
  Camera: { cameraId: string };
  CameraForm: { camera: Camera };
  EntranceCamera: { cameraId: string; entranceName: string };
};

export const logRoutes = (
  <>
    <Stack.Screen name="Cctv" component={CctvScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="CameraForm" component={CameraFormScreen} />
    <Stack.Screen name="EntranceCamera" component={EntranceCameraScreen} />
  </>
);
