import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PicturePlaceholder } from '../components/cameras/PicturePlaceholder';
import { PictureScreen } from '../components/cameras/PictureScreen';
import { CaptureSummary } from '../components/logs/CaptureRow';
import { AuthorizedImage } from '../components/ui/AuthorizedImage';
import { Card } from '../components/ui/Card';
import { IconTile } from '../components/ui/IconTile';
import type { ScreenProps } from '../navigation/types';

export function CaptureScreen({ route }: ScreenProps<'Capture'>): ReactNode {
  const { capture } = route.params;
  return (
    <PictureScreen
      title="Camera capture"
      footer={
        <Card>
          <CaptureSummary capture={capture} leading={<IconTile icon="cctv" />} />
        </Card>
      }
    >
      {capture.imageUrl === null ? (
        <PicturePlaceholder icon="image-off-outline" message="This picture is no longer kept." />
      ) : (
        <AuthorizedImage
          url={capture.imageUrl}
          label={`Capture at ${capture.entranceName}`}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </PictureScreen>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, backgroundColor: 'transparent' } });
