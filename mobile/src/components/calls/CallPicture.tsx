import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getServices } from '../../services';
import { useCallMediaStore, type CallMediaState } from '../../store/calls/CallMedia';
import type { TrackedCall } from '../../store/calls/callStore';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AuthorizedImage } from '../ui/AuthorizedImage';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { DOOR_OPEN } from './callLabels';

const FRAME_ASPECT_RATIO = 4 / 3;

function getMediaBadge({ connectionState, hasVideo, isVideoDue }: CallMediaState): BadgeProps {
  if (connectionState === 'reconnecting') return { label: 'Reconnecting…', tone: 'warning' };
  if (hasVideo) return { label: 'Live', tone: 'success' };
  if (isVideoDue && connectionState === 'connected') {
    return { label: 'Audio only', tone: 'warning' };
  }
  return { label: 'Waiting for video…', tone: 'neutral' };
}

function DoorOpenNotice(): ReactNode {
  useAnnouncement(DOOR_OPEN.label);
  return (
    <View style={useStyles().doorOpenNotice}>
      <Icon name={DOOR_OPEN.icon} color="onTone" size={26} />
      <AppText variant="subheading" color="onTone">
        {DOOR_OPEN.label}
      </AppText>
    </View>
  );
}

/** Live video, or the snapshot while there is none. It is uncropped until the user zooms in. */
export function CallPicture({ trackedCall }: { trackedCall: TrackedCall }): ReactNode {
  const { call, phase, unlockStatus } = trackedCall;
  const styles = useStyles();
  const media = useCallMediaStore();
  const [isZoomed, setIsZoomed] = useState(false);
  const { VideoView } = getServices().views;
  const objectFit = isZoomed ? 'cover' : 'contain';
  const unzoomedHeight = useWindowDimensions().width / FRAME_ASPECT_RATIO;

  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <View style={[styles.frame, { height: isZoomed ? '100%' : unzoomedHeight }]}>
          {media.streamUrl !== null && (
            <VideoView
              streamUrl={media.streamUrl}
              objectFit={objectFit}
              style={StyleSheet.absoluteFill}
            />
          )}
          {!media.hasVideo && (
            <AuthorizedImage
              url={call.snapshotUrl}
              label="Snapshot of the visitor"
              placeholderIcon="video-off-outline"
              resizeMode={objectFit}
              style={StyleSheet.absoluteFill}
            />
          )}
          {phase !== 'ended' && (
            <View style={styles.toolbar}>
              <Badge {...getMediaBadge(media)} />
              <IconButton
                icon={isZoomed ? 'arrow-collapse' : 'arrow-expand'}
                label={isZoomed ? 'Show whole picture' : 'Zoom in'}
                onPress={() => setIsZoomed(!isZoomed)}
              />
            </View>
          )}
        </View>
      </View>
      {phase !== 'ended' && unlockStatus === 'open' && <DoorOpenNotice />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { flexGrow: 1, minHeight: 88, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  frame: { maxHeight: '100%' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  doorOpenNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    margin: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.success,
    boxShadow: shadows.floating,
  },
}));
