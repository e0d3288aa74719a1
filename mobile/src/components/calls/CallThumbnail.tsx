import type { Call } from '@foyer/contract/calls';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/tokens';
import { ENTRANCE_TYPES } from '../entrances/entranceLabels';
import { AuthorizedImage } from '../ui/AuthorizedImage';

export function CallThumbnail({ call }: { call: Call }): ReactNode {
  return (
    <AuthorizedImage
      url={call.thumbnailUrl}
      label={`Visitor at ${call.entranceName}`}
      placeholderIcon={ENTRANCE_TYPES[call.entranceType].icon}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radii.md } });
