import { useEffect, type ReactNode } from 'react';
import { CameraTile } from '../components/cameras/CameraTile';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useMembership } from '../store/accountStore';
import { cameraListStore } from '../store/cameraStore';
import { refreshQueries, useQuery } from '../store/query/queryStore';

const STATUS_REFRESH_INTERVAL_MS = 10_000;

export function CctvScreen(): ReactNode {
  const query = useQuery(cameraListStore, useMembership().orgId);
  const isScreenVisible = useIsScreenVisible();
  const cameras = query.data ?? [];
  const onlineCount = cameras.filter((camera) => camera.isOnline).length;

  useEffect(() => {
    if (!isScreenVisible) return;
    const timer = setInterval(() => refreshQueries(cameraListStore), STATUS_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenVisible]);

  return (
    <Screen
      title="CCTV"
      subtitle={cameras.length > 0 ? `${onlineCount} of ${cameras.length} online` : undefined}
      isScrollable={false}
    >
      <QueryList
        query={query}
        columnCount={2}
        renderItem={(camera, index) => (
          <CameraTile
            key={camera.id}
            camera={camera}
            column={index % 2 === 0 ? 'left' : 'right'}
            isRefreshing={isScreenVisible}
          />
        )}
        emptyState={{
          icon: 'cctv',
          title: 'No cameras yet',
          message: 'Cameras appear here once your installer connects them to a controller.',
        }}
      />
    </Screen>
  );
}
