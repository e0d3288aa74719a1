import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LiveVideo } from './LiveVideo';

interface Props {
  cameraId: string;
  entranceName: string;
}

export function EntranceCameraCard({ cameraId, entranceName }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ThemeProvider mode="dark">
      <Card style={styles.card}>
        <LiveVideo cameraId={cameraId} objectFit="cover" />
        <IconButton
          icon="arrow-expand"
          label="Full screen"
          onPress={() => navigation.navigate('EntranceCamera', { cameraId, entranceName })}
        />
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 16 / 9,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
  },
});
