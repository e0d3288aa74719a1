import type { Membership } from '@foyer/contract/account';
import type { ControllerLabel } from '@foyer/contract/controllerLabel';
import type { TestReportParams } from '@foyer/contract/deviceHistory';
import { hasPermission } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { AddDeviceScreen } from '../../screens/AddDeviceScreen';
import { ClaimDeviceScreen } from '../../screens/ClaimDeviceScreen';
import { DeviceDetailScreen } from '../../screens/DeviceDetailScreen';
import { TestReportScreen } from '../../screens/TestReportScreen';
import { Stack } from '../stack';

export type DeviceParamList = {
  DeviceDetail: { controllerId: string };
  AddDevice: undefined;
  ClaimDevice: { label?: ControllerLabel };
  TestReport: TestReportParams;
};

export function renderDeviceRoutes({ role }: Membership): ReactNode {
  if (!hasPermission(role, 'devices:manage')) return null;
  return (
    <>
      <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
      <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
      <Stack.Screen name="ClaimDevice" component={ClaimDeviceScreen} />
      <Stack.Screen name="TestReport" component={TestReportScreen} />
    </>
  );
}
