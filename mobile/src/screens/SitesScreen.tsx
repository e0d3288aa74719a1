import type { ReactNode } from 'react';
import { Screen } from '../components/ui/Screen';

export function SitesScreen(): ReactNode {
  return (
    <Screen title="Sites" variant="root">
      {null}
    </Screen>
  );
}
