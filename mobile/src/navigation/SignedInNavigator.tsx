import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { EntranceDetailScreen } from '../screens/EntranceDetailScreen';
import { useCallStore } from '../store/calls/callStore';
import { useTheme } from '../theme/ThemeProvider';
import { accountRoutes } from './routes/accountRoutes';
import { callRoutes } from './routes/callRoutes';
import { deviceRoutes } from './routes/deviceRoutes';
import { logRoutes } from './routes/logRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { siteRoutes } from './routes/siteRoutes';
import { navigationRef, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** A tap on a missed-call notification can launch the app, and so precede the navigator. */
function openPendingCallDetail(): void {
  const callId = useCallStore.getState().pendingDetailCallId;
  if (callId === null || !navigationRef.isReady()) return;
  useCallStore.setState({ pendingDetailCallId: null });
  navigationRef.navigate('CallDetail', { callId });
}

export function SignedInNavigator(): ReactNode {
  useEffect(() => useCallStore.subscribe(openPendingCallDetail), []);
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={openPendingCallDetail}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EntranceDetail" component={EntranceDetailScreen} />
        {accountRoutes}
        {callRoutes}
        {deviceRoutes}
        {logRoutes}
        {peopleRoutes}
        {siteRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
