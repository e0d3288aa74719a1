import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { getServices } from '../../services';
import { INITIAL_STREAM_STATE, openCameraStream } from '../../store/cameraStream';
import { useConnectivityStore } from '../../store/connectivityStore';
import { spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { PicturePlaceholder } from './PicturePlaceholder';

interface Props {
  cameraId: string;
  objectFit: 'contain' | 'cover';
}

function StreamPlayer({ cameraId, objectFit, onRetry }: Props & { onRetry(): void }): ReactNode {
  const [{ streamUrl, hasVideo, errorMessage }, setStreamState] = useState(INITIAL_STREAM_STATE);
  useEffect(() => openCameraStream(cameraId, setStreamState), [cameraId]);
  const { VideoView } = getServices().views;

  if (errorMessage !== null) {
    return <PicturePlaceholder icon="video-off-outline" message={errorMessage} onRetry={onRetry} />;
  }
  if (streamUrl === null || !hasVideo) return <PicturePlaceholder message="Connecting…" />;
  return (
    <>
      <VideoView streamUrl={streamUrl} objectFit={objectFit} style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <Badge label="Live" tone="success" />
      </View>
    </>
  );
}

/** Fills its parent. The stream is open only while the screen is visible and the phone is online. */
export function LiveVideo(props: Props): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  const isScreenVisible = useIsScreenVisible();
  const { isConnected, networkType } = useConnectivityStore();

  if (!isConnected) {
    return <PicturePlaceholder icon="wifi-off" message="Live video needs a connection." />;
  }
  if (!isScreenVisible) return null;
  // A new key closes the stream and opens another.
  return (
    <StreamPlayer
      key={`${props.cameraId}:${networkType}:${retryCount}`}
      {...props}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.lg },
});
