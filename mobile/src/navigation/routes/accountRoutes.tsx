import { NotificationCheckScreen } from '../../screens/NotificationCheckScreen';
import { PhonesAndPasskeysScreen } from '../../screens/PhonesAndPasskeysScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { Stack } from '../stack';

export type AccountParamList = {
  Settings: undefined;
  NotificationCheck: undefined;
  PhonesAndPasskeys: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="NotificationCheck" component={NotificationCheckScreen} />
    <Stack.Screen name="PhonesAndPasskeys" component={PhonesAndPasskeysScreen} />
  </>
);
