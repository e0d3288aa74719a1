import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { EntranceDetailScreen } from '../screens/EntranceDetailScreen';
import { accountRoutes } from './routes/accountRoutes';
import { callRoutes } from './routes/callRoutes';
import { deviceRoutes } from './routes/deviceRoutes';
import { logRoutes } from './routes/logRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { siteRoutes } from './routes/siteRoutes';
import { navigationRef, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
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
