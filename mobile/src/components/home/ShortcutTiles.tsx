import { hasPermission } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { useMembership } from '../../store/accountStore';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { TileGrid } from './TileGrid';

export function ShortcutTiles(): ReactNode {
  const navigation = useStackNavigation();
  const { role, visitorPinsEnabled } = useMembership();
  const allShortcuts = [
    {
      routeName: 'Logs',
      title: 'Logs',
      icon: 'text-box-search-outline',
      isVisible: hasPermission(role, 'logs:read'),
    },
    { routeName: 'Cctv', title: 'CCTV', icon: 'cctv', isVisible: hasPermission(role, 'cctv:read') },
    {
      routeName: 'VisitorPins',
      title: 'Visitor PINs',
      icon: 'dialpad',
      isVisible: visitorPinsEnabled && hasPermission(role, 'visitorPins:issue'),
    },
  ] as const;
  const shortcuts = allShortcuts.filter((shortcut) => shortcut.isVisible);
  if (shortcuts.length === 0) return null;
  return (
    <TileGrid>
      {shortcuts.map(({ routeName, title, icon }) => (
        <Card key={routeName}>
          <ListItem
            title={title}
            icon={icon}
            trailing={null}
            onPress={() => navigation.navigate(routeName)}
          />
        </Card>
      ))}
    </TileGrid>
  );
}
