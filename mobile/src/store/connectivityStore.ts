import { create } from 'zustand';
import { reconnectSocket } from '../api/socket';
import { getServices } from '../services';
import type { Unsubscribe } from '../services/device';

interface ConnectivityState {
  isConnected: boolean;
  /** Null until the OS has reported it. */
  networkType: string | null;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  networkType: null,
}));

export function observeConnectivity(): Unsubscribe {
  return getServices().connectivity.onChange((state) => {
    const previousState = useConnectivityStore.getState();
    useConnectivityStore.setState(state);
    if (!state.isConnected || previousState.networkType === null) return;
    if (!previousState.isConnected || previousState.networkType !== state.networkType) {
      reconnectSocket();
    }
  });
}
