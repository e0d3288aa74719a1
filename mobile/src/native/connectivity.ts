import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/device';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability probe requests a Google URL, and Foyer does not use its result.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener((state) => {
        // isConnected is null while the state is unknown.
        listener({ isConnected: state.isConnected !== false, networkType: state.type });
      }),
  };
}
