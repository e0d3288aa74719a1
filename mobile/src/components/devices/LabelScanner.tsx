import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { getServices } from '../../services';
import type { QrScannerProps } from '../../services/views';
import { darkTheme } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { logError } from '../../utils/errors';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';

type ScannerError = Parameters<QrScannerProps['onError']>[0];

export function LabelScanner({ onScan }: Pick<QrScannerProps, 'onScan'>): ReactNode {
  const {
    views: { QrScanner },
    permissions,
  } = getServices();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [error, setError] = useState<ScannerError | null>(null);

  // Remounts the scanner on return from the system settings, where the permission may have changed.
  // It ignores other returns, because on Android the permission prompt itself causes one.
  const [isInSettings, setIsInSettings] = useState(false);
  useEffect(() => {
    if (!isInSettings) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setIsInSettings(false);
      setError(null);
    });
    return () => subscription.remove();
  }, [isInSettings]);

  function openSettings(): void {
    setIsInSettings(true);
    permissions.openAppSettings().catch(logError);
  }

  if (error === 'permissionDenied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Allow Foyer to use the camera, or type the details from the label."
        action={{ label: 'Open settings', onPress: openSettings }}
      />
    );
  }
  if (error === 'unavailable') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="The camera is unavailable"
        message="Try again, or type the details from the label."
        action={{ label: 'Try again', onPress: () => setError(null) }}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      <QrScanner
        isActive={isFocused}
        isTorchOn={isTorchOn && isFocused}
        onScan={onScan}
        onError={setError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.target} />
      <View style={styles.torchButton}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          variant={isTorchOn ? 'filled' : 'raised'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: darkTheme.colors.surface,
  },
  target: {
    width: 210,
    height: 210,
    borderWidth: 3,
    borderColor: darkTheme.colors.primary,
    borderRadius: radii.xl,
    pointerEvents: 'none',
  },
  torchButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
