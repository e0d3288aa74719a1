import type { ReactNode } from 'react';
import { useConnectivityStore } from '../../store/connectivityStore';
import { Banner } from '../ui/Banner';

export function StatusBanners(_props: { isRootScreen: boolean }): ReactNode {
  const isConnected = useConnectivityStore((state) => state.isConnected);
  return !isConnected && <Banner tone="warning" icon="cloud-off-outline" message="Offline" />;
}
