import { hasPermission } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { useMembership } from '../../store/accountStore';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';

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
    <View style={styles.row}>
      {shortcuts.map(({ routeName, title, icon }) => (
        <Card key={routeName} style={styles.tile}>
          <ListItem
            title={title}
            icon={icon}
            trailing={null}
            onPress={() => navigation.navigate(routeName)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
