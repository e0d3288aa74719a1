import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallControls } from '../components/calls/CallControls';
import { CallErrorBanner } from '../components/calls/CallErrorBanner';
import { CallHeader } from '../components/calls/CallHeader';
import { CallPicture } from '../components/calls/CallPicture';
import { WaitingCallCard } from '../components/calls/WaitingCallCard';
import { AuthorizedImage } from '../components/ui/AuthorizedImage';
import { Banner } from '../components/ui/Banner';
import { EmptyState } from '../components/ui/EmptyState';
import { useCallMediaStore } from '../store/calls/CallMedia';
import { useCallStore } from '../store/calls/callStore';
import { stopTestRing } from '../store/calls/testRing';
import { ThemeProvider } from '../theme/ThemeProvider';
import { darkTheme } from '../theme/themes';
import { spacing } from '../theme/tokens';

const BACKDROP_BLUR_RADIUS = 40;

function Backdrop({ url }: { url: string }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <AuthorizedImage
        url={url}
        label=""
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function MicrophoneBanner(): ReactNode {
  if (!useCallMediaStore((state) => state.isMicrophoneUnavailable)) return null;
  return (
    <Banner
      tone="warning"
      icon="microphone-off"
      message="The visitor cannot hear you. Allow the microphone in Settings."
    />
  );
}

function ContentWithoutCall(): ReactNode {
  const isTestRing = useCallStore((state) => state.testRingId !== null);
  if (!isTestRing) return <ActivityIndicator size="large" color={darkTheme.colors.primary} />;
  return (
    <EmptyState
      icon="bell-ring"
      tone="success"
      title="Test ring"
      message="Calls can reach this phone."
      action={{ label: 'Stop ringing', onPress: stopTestRing }}
    />
  );
}

export function IncomingCallScreen({ canMinimize }: { canMinimize: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const [trackedCall, ...waitingCalls] = useCallStore((state) => state.calls);
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <ThemeProvider mode="dark">
      <StatusBar barStyle="light-content" />
      <View aria-modal style={[StyleSheet.absoluteFill, styles.screen, safeAreaPadding]}>
        {trackedCall?.call.thumbnailUrl && <Backdrop url={trackedCall.call.thumbnailUrl} />}
        {trackedCall ? (
          <>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {waitingCalls.map((waitingCall) => (
                <WaitingCallCard key={waitingCall.call.id} trackedCall={waitingCall} />
              ))}
              <CallHeader trackedCall={trackedCall} canMinimize={canMinimize} />
              <CallPicture key={trackedCall.call.id} trackedCall={trackedCall} />
            </ScrollView>
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.noticeArea}
              contentContainerStyle={styles.notices}
            >
              <CallErrorBanner error={trackedCall.error} />
              <MicrophoneBanner />
            </ScrollView>
            <CallControls trackedCall={trackedCall} />
          </>
        ) : (
          <ContentWithoutCall />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: darkTheme.colors.background,
  },
  // At this opacity, text retains a contrast of 4.5:1 even over a white snapshot.
  backdrop: { opacity: 0.14 },
  content: { flexGrow: 1, gap: spacing.sm },
  // On a small screen, a refusal takes precedence over the picture but not over the controls.
  noticeArea: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
