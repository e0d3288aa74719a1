import { useEffect, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type { Unsubscribe } from '../../services/device';
import { Query, type QueryState } from './Query';

/** Describes one kind of server data. Each distinct `params` value is cached separately. */
export interface QueryStore<Params, Data> {
  name: string;
  schema: z.ZodType<Data>;
  fetchData(params: Params, currentData: Data | undefined): Promise<Data>;
  /** Whether to keep the result for offline use. Return false for searches. The default is true. */
  shouldPersist?(params: Params): boolean;
}

export interface QueryResult<Data> extends QueryState<Data> {
  refreshData(): Promise<void>;
}

const queries = new Map<string, Query<unknown>>();

function getQueryKey(store: { name: string }, params: unknown): string {
  return `${store.name}:${JSON.stringify(params ?? null)}`;
}

export function getQuery<Params, Data>(
  store: QueryStore<Params, Data>,
  params: Params,
): Query<Data> {
  const key = getQueryKey(store, params);
  const query =
    (queries.get(key) as Query<Data> | undefined) ??
    new Query({
      key,
      schema: store.schema,
      isPersisted: store.shouldPersist?.(params) ?? true,
      fetchData: (currentData) => store.fetchData(params, currentData),
    });
  queries.set(key, query as Query<unknown>);
  return query;
}

/** Loads the query, and includes it in `refreshQueries` until the returned function is called. */
export function observeQuery<Data>(query: Query<Data>): Unsubscribe {
  query.observerCount++;
  if (query.observerCount === 1) void query.loadData();
  return () => {
    query.observerCount--;
    if (query.observerCount === 0 && !query.options.isPersisted) queries.delete(query.options.key);
  };
}

/** Returns cached data at once, and refetches it when the component mounts. */
export function useQuery<Params, Data>(
  store: QueryStore<Params, Data>,
  params: Params,
): QueryResult<Data> {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key compares params by value
  const query = useMemo(() => getQuery(store, params), [getQueryKey(store, params)]);
  useEffect(() => observeQuery(query), [query]);
  return { ...useStore(query.store), refreshData: () => query.loadData() };
}

/** Refetches the observed queries of `store`, or of every store. */
export async function refreshQueries(store?: { name: string }): Promise<void> {
  const keyPrefix = store ? `${store.name}:` : '';
  const observedQueries = [...queries.values()].filter(
    (query) => query.observerCount > 0 && query.options.key.startsWith(keyPrefix),
  );
  await Promise.all(observedQueries.map((query) => query.loadData()));
}

export function clearQueries(): void {
  queries.forEach((query) => query.dispose());
  queries.clear();
}
