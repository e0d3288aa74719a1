import type { Camera } from '@foyer/contract/cameras';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useCameraStills } from '../../hooks/useCameraStills';
import { useStackNavigation } from '../../navigation/stack';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { PicturePlaceholder } from './PicturePlaceholder';

interface Props {
  camera: Camera;
  isRefreshing: boolean;
}

function CameraStill({ camera, isRefreshing }: Props): ReactNode {
  const stills = useCameraStills(camera.id, isRefreshing);
  if (!stills) return <PicturePlaceholder message="Connecting…" />;
  if (stills.length === 0) {
    return <PicturePlaceholder icon="image-off-outline" message="No picture" />;
  }
  return stills.map(({ uri }) => (
    <Image
      key={uri}
      testID="camera-still"
      source={{ uri }}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  ));
}

export function CameraTile({
  camera,
  isRefreshing,
  column,
}: Props & { column: 'left' | 'right' }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label={`${camera.name}, ${camera.siteName}${camera.isOnline ? '' : ', offline'}`}
      onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      style={styles[column]}
    >
      <Card style={styles.card}>
        <View style={styles.picture}>
          {camera.isOnline ? (
            <CameraStill camera={camera} isRefreshing={isRefreshing} />
          ) : (
            <PicturePlaceholder icon="cctv-off" message="Camera offline" />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {camera.name}
          </AppText>
          <AppText variant="small" color="neutral" numberOfLines={1}>
            {camera.siteName}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  left: { flexGrow: 1, marginRight: spacing.xs },
  right: { flexGrow: 1, marginLeft: spacing.xs },
  card: { flexGrow: 1, overflow: 'hidden' },
  picture: { aspectRatio: 4 / 3, backgroundColor: colors.neutralContainer },
  text: { padding: spacing.md },
}));
