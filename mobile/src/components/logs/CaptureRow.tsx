import {
  CAPTURE_TRIGGER_LABELS,
  type CameraCapture,
  type CaptureTrigger,
} from '@foyer/contract/logs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { radii, type Tone } from '../../theme/tokens';
import { AuthorizedImage } from '../ui/AuthorizedImage';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { LogRowSummary } from './LogRowSummary';

const THUMBNAIL_SIZE = 68;

const TRIGGER_TONES: Record<CaptureTrigger, Tone> = {
  call: 'primary',
  unlock: 'success',
  denial: 'error',
  alarm: 'warning',
};

export function CaptureSummary({
  capture,
  leading,
}: {
  capture: CameraCapture;
  leading: ReactNode;
}): ReactNode {
  return (
    <LogRowSummary
      row={capture}
      leading={leading}
      title={capture.entranceName}
      caption={`${capture.siteName} · ${capture.cameraName}`}
      badge={{
        label: CAPTURE_TRIGGER_LABELS[capture.trigger],
        tone: TRIGGER_TONES[capture.trigger],
      }}
    />
  );
}

export function CaptureRow({ row }: { row: CameraCapture }): ReactNode {
  const navigation = useStackNavigation();
  const thumbnail = (
    <AuthorizedImage
      url={row.thumbnailUrl}
      label="Capture"
      placeholderIcon={row.thumbnailUrl ? 'image-outline' : 'image-off-outline'}
      style={styles.thumbnail}
    />
  );
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Capture', { capture: row })}>
        <CaptureSummary capture={row} leading={thumbnail} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
});
