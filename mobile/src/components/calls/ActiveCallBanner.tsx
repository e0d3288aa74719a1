import type { ReactNode } from 'react';
import { setCallScreenMinimized, useCallStore } from '../../store/calls/callStore';
import { Banner } from '../ui/Banner';

/** Leads back to a call whose screen the user has minimized. */
export function ActiveCallBanner(): ReactNode {
  const entranceName = useCallStore(({ calls, isMinimized }) =>
    isMinimized ? calls[0]?.call.entranceName : undefined,
  );
  if (entranceName === undefined) return null;
  return (
    <Banner
      tone="success"
      icon="phone-in-talk"
      numberOfLines={2}
      message={`Call from ${entranceName}`}
      action={{ label: 'Return to call', onPress: () => setCallScreenMinimized(false) }}
    />
  );
}
