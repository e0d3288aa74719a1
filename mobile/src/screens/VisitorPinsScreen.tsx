import type { ReactNode } from 'react';
import { revokeVisitorPin } from '../api/pins';
import { PinRow } from '../components/pins/PinRow';
import { Button } from '../components/ui/Button';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { useStackNavigation } from '../navigation/stack';
import { useMembership } from '../store/accountStore';
import { visitorPinListStore } from '../store/pinStore';
import { usePagedQuery } from '../store/query/pagedStore';

export function VisitorPinsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = usePagedQuery(visitorPinListStore, useMembership().orgId);
  return (
    <Screen
      title="Visitor PINs"
      isScrollable={false}
      footer={
        <Button
          label="New visitor PIN"
          icon="plus"
          onPress={() => navigation.navigate('VisitorPinForm')}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={(pin) => <PinRow key={pin.id} pin={pin} onRevoke={revokeVisitorPin} />}
        emptyState={{
          icon: 'dialpad',
          title: 'No visitor PINs yet',
          message: 'Give a courier or a friend a code to type at the door.',
        }}
      />
    </Screen>
  );
}
