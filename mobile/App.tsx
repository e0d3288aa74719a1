import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CallOverlay } from './src/components/calls/CallOverlay';
import { ConfirmationHost } from './src/components/ui/ConfirmationHost';
import { ToastHost } from './src/components/ui/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { IncomingCallScreen } from './src/screens/IncomingCallScreen';
import { registerCallOverlay } from './src/store/calls/callScreenVisibility';
import { loadLockScreenCalls } from './src/store/calls/observeCalls';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <CallOverlay>
          <RootNavigator />
          <ConfirmationHost />
          <ToastHost />
        </CallOverlay>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** The root of Android's lock-screen Activity. No other screen is reachable from it. */
export function CallApp(): ReactNode {
  useEffect(() => {
    void loadLockScreenCalls();
    return registerCallOverlay();
  }, []);
  return (
    <SafeAreaProvider>
      <IncomingCallScreen canMinimize={false} />
    </SafeAreaProvider>
  );
}
