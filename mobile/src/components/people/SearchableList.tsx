import type { ReactElement, ReactNode } from 'react';
import type { PeopleFilter } from '../../api/people';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import type { PagedStore } from '../../store/query/pagedStore';
import type { EmptyStateProps } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { SearchField } from '../ui/SearchField';

const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No matches',
  message: 'Try another name or email.',
};

interface Props<Item> {
  store: PagedStore<PeopleFilter, Item>;
  emptyState: EmptyStateProps;
  renderItem(item: Item): ReactElement;
}

export function SearchableList<Item extends { id: string }>({
  store,
  emptyState,
  renderItem,
}: Props<Item>): ReactNode {
  const { search, setSearch, isFiltered, query } = usePeopleSearch(store);
  return (
    <QueryList
      query={query}
      renderItem={renderItem}
      emptyState={isFiltered ? NO_MATCHES : emptyState}
      header={<SearchField label="Search by name or email" value={search} onChange={setSearch} />}
    />
  );
}
