import type { ReactNode } from 'react';
import { Screen } from '../components/ui/Screen';

export function PeopleScreen(): ReactNode {
  return (
    <Screen title="People" variant="root">
      {null}
    </Screen>
  );
}
