import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CallOverlay } from './src/components/calls/CallOverlay';
import { ConfirmationHost } from './src/components/ui/ConfirmationHost';
import { ToastHost } from './src/components/ui/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <CallOverlay>
          <RootNavigator />
        </CallOverlay>
        <ConfirmationHost />
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** The root of Android's lock-screen Activity. No other screen is reachable from it. */
export function CallApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <CallOverlay />
    </SafeAreaProvider>
  );
}
