import type { Entrance } from '@foyer/contract/entrances';
import { useState, type ReactNode } from 'react';
import { LiveCallBanner } from '../components/calls/LiveCallBanner';
import { EntranceRow, FavouriteTile } from '../components/home/EntranceCards';
import { ShortcutTiles } from '../components/home/ShortcutTiles';
import { TileGrid } from '../components/home/TileGrid';
import { ChipGroup } from '../components/ui/ChipGroup';
import type { EmptyStateProps } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import type { Option } from '../components/ui/options';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { SectionTitle } from '../components/ui/Section';
import { useAccessStartRefresh } from '../hooks/useAccessStartRefresh';
import { useStackNavigation } from '../navigation/stack';
import { useAccount, useMembership, usePermission } from '../store/accountStore';
import { entranceListStore } from '../store/entranceStore';
import { useQuery } from '../store/query/queryStore';
import { matchesSearch } from '../utils/text';

const NO_ENTRANCES: EmptyStateProps = {
  icon: 'door',
  title: 'No entrances yet — ask your administrator.',
  message: 'The doors and gates you can open will appear here.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No matching entrances',
  message: 'Try another name or site.',
};

function listSiteOptions(entrances: Entrance[]): Option<string>[] {
  const siteNames = new Map(entrances.map((entrance) => [entrance.siteId, entrance.siteName]));
  return [...siteNames]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function HomeScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [firstName] = useAccount().user.name.split(' ');
  const { orgName } = useMembership();
  const canManageSites = usePermission('sites:manage');
  const query = useQuery(entranceListStore, null);
  useAccessStartRefresh(query.data);
  const [search, setSearch] = useState('');
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);

  const entrances = query.data ?? [];
  const siteOptions = listSiteOptions(entrances);
  const siteId = siteOptions.some((option) => option.value === selectedSiteId)
    ? selectedSiteId
    : null;
  const isSiteShown = siteOptions.length > 1 && siteId === null;
  const matches = entrances
    .filter((entrance) => siteId === null || entrance.siteId === siteId)
    .filter(({ name, buildingName, siteName }) =>
      matchesSearch(`${name} ${buildingName} ${siteName}`, search),
    );
  const favourites = matches.filter((entrance) => entrance.favouritePosition !== null);
  const otherEntrances = matches.filter((entrance) => entrance.favouritePosition === null);
  const noEntrances: EmptyStateProps = canManageSites
    ? {
        ...NO_ENTRANCES,
        message: 'As an administrator, you can add a site, a building and its entrances yourself.',
        action: {
          label: 'Set up your property',
          onPress: () => navigation.navigate('Tabs', { screen: 'Sites' }),
        },
      }
    : NO_ENTRANCES;
  const emptyState = entrances.length === 0 ? noEntrances : NO_MATCHES;

  return (
    <Screen
      title={`Hello, ${firstName}`}
      subtitle={orgName}
      variant="root"
      isScrollable={false}
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <QueryList
        query={{ ...query, data: query.data && otherEntrances }}
        renderItem={(entrance) => (
          <EntranceRow key={entrance.id} entrance={entrance} isSiteShown={isSiteShown} />
        )}
        emptyState={matches.length === 0 ? emptyState : null}
        header={
          <>
            <LiveCallBanner />
            <ShortcutTiles />
            {entrances.length > 0 && (
              <SearchField label="Search entrances" value={search} onChange={setSearch} />
            )}
            {siteOptions.length > 1 && (
              <ChipGroup
                label="Site"
                options={[{ value: null, label: 'All sites' }, ...siteOptions]}
                value={siteId}
                onChange={setSelectedSiteId}
              />
            )}
            {favourites.length > 0 && (
              <>
                <SectionTitle title="Favourites" />
                <TileGrid>
                  {favourites.map((entrance) => (
                    <FavouriteTile
                      key={entrance.id}
                      entrance={entrance}
                      isSiteShown={isSiteShown}
                    />
                  ))}
                </TileGrid>
              </>
            )}
            {otherEntrances.length > 0 && <SectionTitle title="Entrances" />}
          </>
        }
      />
    </Screen>
  );
}
