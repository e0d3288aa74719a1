import { useMemo, useState, type ReactNode } from 'react';
import { GroupHeading } from '../components/sites/GroupHeading';
import { SiteCard } from '../components/sites/SiteCard';
import type { EmptyStateProps } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useExpansion } from '../hooks/useExpansion';
import { useStackNavigation } from '../navigation/stack';
import { useMembership, usePermission } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';
import { buildSiteNodes, listTreeNodes } from '../utils/siteTree';

const NO_SITES_IN_SCOPE: EmptyStateProps = {
  icon: 'map-marker-outline',
  title: 'No sites yet',
  message: 'Ask your administrator to give you a site.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No matches',
  message: 'Try the name of a site, building or entrance.',
};

export function SitesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const canEdit = usePermission('sites:manage');
  const { orgId, orgName } = useMembership();
  const query = useQuery(siteTreeStore, orgId);
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const { getExpansion, resetExpansion } = useExpansion();

  const tree = query.data;
  const sites = useMemo(() => (tree ? buildSiteNodes(tree) : []), [tree]);
  const nodes = useMemo(
    () => tree && listTreeNodes(tree.buildingGroups, sites, debouncedSearch),
    [tree, sites, debouncedSearch],
  );

  const addSiteAction = { label: 'Add site', onPress: () => navigation.navigate('SiteForm', {}) };
  const noSites: EmptyStateProps = canEdit
    ? {
        ...NO_SITES_IN_SCOPE,
        message: 'Start with a site, then add its buildings and entrances.',
        action: { ...addSiteAction, label: 'Add your first site' },
      }
    : NO_SITES_IN_SCOPE;

  function changeSearch(text: string): void {
    setSearch(text);
    resetExpansion();
  }

  return (
    <Screen
      title="Sites"
      subtitle={orgName}
      variant="root"
      isScrollable={false}
      actions={
        canEdit && (
          <>
            <IconButton
              icon="folder-plus-outline"
              label="Add building group"
              onPress={() => navigation.navigate('BuildingGroupForm', {})}
            />
            <IconButton icon="plus" variant="filled" {...addSiteAction} />
          </>
        )
      }
    >
      <QueryList
        query={{ ...query, data: nodes }}
        renderItem={(node) =>
          node.kind === 'heading' ? (
            <GroupHeading node={node} />
          ) : (
            <SiteCard node={node} isOnlySite={sites.length === 1} getExpansion={getExpansion} />
          )
        }
        emptyState={sites.length === 0 ? noSites : NO_MATCHES}
        header={
          sites.length > 0 && (
            <SearchField label="Search sites" value={search} onChange={changeSearch} />
          )
        }
      />
    </Screen>
  );
}
