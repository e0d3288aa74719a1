import type { ReactNode } from 'react';
import { Screen } from '../components/ui/Screen';

export function CallHistoryScreen(): ReactNode {
  return (
    <Screen title="Calls" variant="root">
      {null}
    </Screen>
  );
}
