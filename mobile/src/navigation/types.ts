import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './routes/accountRoutes';
import type { CallParamList } from './routes/callRoutes';
import type { DeviceParamList } from './routes/deviceRoutes';
import type { EntranceParamList } from './routes/entranceRoutes';
import type { LogParamList } from './routes/logRoutes';
import type { PeopleParamList } from './routes/peopleRoutes';
import type { SiteParamList } from './routes/siteRoutes';

export type TabParamList = Record<'Home' | 'Calls' | 'Sites' | 'People' | 'Devices', undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CallParamList &
  DeviceParamList &
  EntranceParamList &
  LogParamList &
  PeopleParamList &
  SiteParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
