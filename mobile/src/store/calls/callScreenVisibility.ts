import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { Unsubscribe } from '../../services/device';
import { useCallStore } from './callStore';

/** On Android, the main Activity and the lock-screen Activity each mount an overlay. */
const overlayCountStore = createStore(() => 0);

export function registerCallOverlay(): Unsubscribe {
  overlayCountStore.setState((count) => count + 1);
  return () => overlayCountStore.setState((count) => count - 1);
}

/** A mounted overlay is not sufficient: an app in the background stays mounted. */
export function isCallScreenVisible(): boolean {
  return (
    overlayCountStore.getState() > 0 &&
    AppState.currentState !== 'background' &&
    !useCallStore.getState().isMinimized
  );
}

/** Calls `listener` when the call screen's content or visibility may have changed. */
export function onCallScreenChange(listener: () => void): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', listener);
  const unsubscribeFromOverlays = overlayCountStore.subscribe(listener);
  const unsubscribeFromCalls = useCallStore.subscribe(listener);
  return () => {
    appStateSubscription.remove();
    unsubscribeFromOverlays();
    unsubscribeFromCalls();
  };
}
