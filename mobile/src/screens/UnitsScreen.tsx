import { useState, type ReactNode } from 'react';
import { Card } from '../components/ui/Card';
import type { EmptyStateProps } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { ListItem } from '../components/ui/ListItem';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import type { ScreenProps } from '../navigation/types';
import { useMembership, usePermission } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { unitListStore } from '../store/siteStore';
import { matchesSearch } from '../utils/text';

const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No matching units',
  message: 'Try another name or dial code.',
};

export function UnitsScreen({ route, navigation }: ScreenProps<'Units'>): ReactNode {
  const { id: buildingId, name: buildingName } = route.params.building;
  const canEdit = usePermission('sites:manage');
  const query = useQuery(unitListStore, { orgId: useMembership().orgId, buildingId });
  const [search, setSearch] = useState('');
  const hasUnits = Boolean(query.data?.length);
  const matches = query.data?.filter(({ name, dialCode }) =>
    matchesSearch(`${name} ${dialCode}`, search),
  );

  function openNewUnitForm(): void {
    navigation.navigate('UnitForm', { buildingId });
  }

  const noUnits: EmptyStateProps = {
    icon: 'home-outline',
    title: 'No units in this building',
    message: 'A unit is a flat or an office that visitors can dial from the panel.',
    action: canEdit ? { label: 'Add the first unit', onPress: openNewUnitForm } : undefined,
  };

  return (
    <Screen
      title="Units"
      subtitle={buildingName}
      isScrollable={false}
      actions={
        canEdit && (
          <IconButton icon="plus" label="Add unit" variant="filled" onPress={openNewUnitForm} />
        )
      }
    >
      <QueryList
        query={{ ...query, data: matches }}
        renderItem={(unit) => (
          <Card>
            <ListItem
              icon="home-outline"
              title={unit.name}
              caption={`Dial ${unit.dialCode}`}
              onPress={
                canEdit ? () => navigation.navigate('UnitForm', { buildingId, unit }) : undefined
              }
            />
          </Card>
        )}
        emptyState={hasUnits ? NO_MATCHES : noUnits}
        header={
          hasUnits && <SearchField label="Search units" value={search} onChange={setSearch} />
        }
      />
    </Screen>
  );
}
