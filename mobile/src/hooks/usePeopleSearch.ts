import { useState } from 'react';
import type { PeopleFilter } from '../api/people';
import { useDebouncedValue } from './useDebouncedValue';
import { useMembership } from '../store/accountStore';
import { usePagedQuery, type PagedResult, type PagedStore } from '../store/query/pagedStore';

interface PeopleSearch<Item> {
  search: string;
  setSearch(search: string): void;
  /** Whether `query` holds the results of a search. It follows `search` after a delay. */
  isFiltered: boolean;
  query: PagedResult<Item>;
}

/** Searches `store` on the backend, in the organisation chosen in Settings. */
export function usePeopleSearch<Item>(store: PagedStore<PeopleFilter, Item>): PeopleSearch<Item> {
  const [search, setSearch] = useState('');
  const filter = { orgId: useMembership().orgId, search: useDebouncedValue(search.trim()) };
  return {
    search,
    setSearch,
    isFiltered: filter.search !== '',
    query: usePagedQuery(store, filter),
  };
}
