import { hasPermission } from '@foyer/contract/roles';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAccount, useMembership } from '../store/accountStore';
import { useCallStore } from '../store/calls/callStore';
import { dismissScreenFeedback } from '../store/feedbackStore';
import { useTheme } from '../theme/ThemeProvider';
import { accountRoutes } from './routes/accountRoutes';
import { callRoutes } from './routes/callRoutes';
import { renderDeviceRoutes } from './routes/deviceRoutes';
import { entranceFormRoute, entranceRoutes } from './routes/entranceRoutes';
import { renderLogRoutes } from './routes/logRoutes';
import { renderPeopleRoutes } from './routes/peopleRoutes';
import { renderSiteRoutes } from './routes/siteRoutes';
import { navigationRef, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** A tap on a missed-call notification can launch the app, and so precede the navigator. */
function openPendingCallDetail(): void {
  const callId = useCallStore.getState().pendingDetailCallId;
  if (callId === null || !navigationRef.isReady()) return;
  useCallStore.setState({ pendingDetailCallId: null });
  navigationRef.navigate('CallDetail', { callId });
}

/** A route exists only while the user's role allows it, so a change of role closes its screen. */
export function SignedInNavigator(): ReactNode {
  const membership = useMembership();
  // Home lists the entrances of every organisation, not only the selected one.
  const canEditEntrances = useAccount().memberships.some(({ role }) =>
    hasPermission(role, 'sites:manage'),
  );
  useEffect(() => useCallStore.subscribe(openPendingCallDetail), []);
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={openPendingCallDetail}
      onStateChange={dismissScreenFeedback}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountRoutes}
        {callRoutes}
        {entranceRoutes}
        {canEditEntrances && entranceFormRoute}
        {/* The key closes these screens if the organisation changes, or a form would save into another. */}
        <Stack.Group navigationKey={membership.orgId}>
          {renderDeviceRoutes(membership)}
          {renderLogRoutes(membership)}
          {renderPeopleRoutes(membership)}
          {renderSiteRoutes(membership)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
