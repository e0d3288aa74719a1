import type { ReactNode } from 'react';
import { LiveVideo } from '../components/cameras/LiveVideo';
import { PictureScreen } from '../components/cameras/PictureScreen';
import { IconButton } from '../components/ui/IconButton';
import type { ScreenProps } from '../navigation/types';
import { useMembership, usePermission } from '../store/accountStore';
import { cameraListStore } from '../store/cameraStore';
import { useQuery } from '../store/query/queryStore';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactNode {
  const { cameraId } = route.params;
  const cameras = useQuery(cameraListStore, useMembership().orgId).data;
  const camera = cameras?.find(({ id }) => id === cameraId);
  const canEdit = usePermission('sites:manage');
  return (
    <PictureScreen
      title={camera?.name ?? 'Camera'}
      subtitle={camera?.siteName}
      actions={
        canEdit &&
        camera && (
          <IconButton
            icon="pencil-outline"
            label="Edit camera"
            onPress={() => navigation.navigate('CameraForm', { camera })}
          />
        )
      }
    >
      <LiveVideo cameraId={cameraId} objectFit="contain" />
    </PictureScreen>
  );
}
