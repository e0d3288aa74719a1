import { SettingsScreen } from '../../screens/SettingsScreen';
import { Stack } from '../stack';

export type AccountParamList = { Settings: undefined };

export const accountRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);
