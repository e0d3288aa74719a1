import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { useCanReceiveCalls } from '../../store/accountStore';
import { useConnectivityStore } from '../../store/connectivityStore';
import { useRingRequirementStore } from '../../store/ringRequirementStore';
import { ActiveCallBanner } from '../calls/ActiveCallBanner';
import { Banner } from '../ui/Banner';

function NotificationBanner(): ReactNode {
  const navigation = useStackNavigation();
  const canReceiveCalls = useCanReceiveCalls();
  const isRefused = useRingRequirementStore(({ statuses }) =>
    statuses.some(({ requirement, isMet }) => requirement === 'notifications' && !isMet),
  );
  if (!canReceiveCalls || !isRefused) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message="Notifications are off, so calls will not ring."
      action={{ label: 'Fix', onPress: () => navigation.navigate('NotificationCheck') }}
    />
  );
}

export function StatusBanners({ isRootScreen }: { isRootScreen: boolean }): ReactNode {
  const isConnected = useConnectivityStore((state) => state.isConnected);
  return (
    <>
      <ActiveCallBanner />
      {!isConnected && <Banner tone="warning" icon="cloud-off-outline" message="Offline" />}
      {isRootScreen && <NotificationBanner />}
    </>
  );
}
