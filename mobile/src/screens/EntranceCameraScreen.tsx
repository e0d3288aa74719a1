import type { ReactNode } from 'react';
import { LiveVideo } from '../components/cameras/LiveVideo';
import { PictureScreen } from '../components/cameras/PictureScreen';
import type { ScreenProps } from '../navigation/types';

export function EntranceCameraScreen({ route }: ScreenProps<'EntranceCamera'>): ReactNode {
  return (
    <PictureScreen title={route.params.entranceName}>
      <LiveVideo cameraId={route.params.cameraId} objectFit="contain" />
    </PictureScreen>
  );
}
