import { hasPermission } from '@foyer/contract/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CallHistoryScreen } from '../screens/CallHistoryScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { SitesScreen } from '../screens/SitesScreen';
import { useCanReceiveCalls, useMembership } from '../store/accountStore';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { role } = useMembership();
  const canReceiveCalls = useCanReceiveCalls();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {canReceiveCalls && <Tab.Screen name="Calls" component={CallHistoryScreen} />}
      {hasPermission(role, 'sites:read') && <Tab.Screen name="Sites" component={SitesScreen} />}
      {hasPermission(role, 'people:manage') && (
        <Tab.Screen name="People" component={PeopleScreen} />
      )}
      {hasPermission(role, 'devices:manage') && (
        <Tab.Screen name="Devices" component={DevicesScreen} />
      )}
    </Tab.Navigator>
  );
}
