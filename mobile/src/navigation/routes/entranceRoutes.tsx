import { EntranceCameraScreen } from '../../screens/EntranceCameraScreen';
import { EntranceDetailScreen } from '../../screens/EntranceDetailScreen';
import { EntranceFormScreen } from '../../screens/EntranceFormScreen';
import { Stack } from '../stack';

export type EntranceParamList = {
  EntranceDetail: { entranceId: string };
  EntranceCamera: { cameraId: string; entranceName: string };
  EntranceForm: { entranceId: string } | { siteId: string; buildingId: string };
};

export const entranceRoutes = (
  <>
    <Stack.Screen name="EntranceDetail" component={EntranceDetailScreen} />
    <Stack.Screen name="EntranceCamera" component={EntranceCameraScreen} />
  </>
);

export const entranceFormRoute = (
  <Stack.Screen name="EntranceForm" component={EntranceFormScreen} />
);
