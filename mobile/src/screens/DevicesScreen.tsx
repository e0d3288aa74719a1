import type { ReactNode } from 'react';
import { Screen } from '../components/ui/Screen';

export function DevicesScreen(): ReactNode {
  return (
    <Screen title="Devices" variant="root">
      {null}
    </Screen>
  );
}
