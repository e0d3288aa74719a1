import type { Membership } from '@foyer/contract/account';
import type { Camera } from '@foyer/contract/cameras';
import type { CameraCapture } from '@foyer/contract/logs';
import { hasPermission } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { CameraFormScreen } from '../../screens/CameraFormScreen';
import { CameraScreen } from '../../screens/CameraScreen';
import { CaptureScreen } from '../../screens/CaptureScreen';
import { CctvScreen } from '../../screens/CctvScreen';
import { LogsScreen } from '../../screens/LogsScreen';
import { Stack } from '../stack';

export type LogParamList = {
  Logs: undefined;
  Capture: { capture: CameraCapture };
  Cctv: undefined;
  Camera: { cameraId: string };
  CameraForm: { camera: Camera };
};

export function renderLogRoutes({ role }: Membership): ReactNode {
  return (
    <>
      {hasPermission(role, 'logs:read') && (
        <>
          <Stack.Screen name="Logs" component={LogsScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
        </>
      )}
      {hasPermission(role, 'cctv:read') && (
        <>
          <Stack.Screen name="Cctv" component={CctvScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
        </>
      )}
      {hasPermission(role, 'sites:manage') && (
        <Stack.Screen name="CameraForm" component={CameraFormScreen} />
      )}
    </>
  );
}
