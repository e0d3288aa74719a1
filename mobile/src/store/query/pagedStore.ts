import { createPageSchema, type Page } from '@foyer/contract/common';
import { useRef } from 'react';
import type { z } from 'zod';
import { getQuery, useQuery, type QueryResult, type QueryStore } from './queryStore';

interface PagedStoreOptions<Params, Item> {
  name: string;
  itemSchema: z.ZodType<Item>;
  fetchPage(params: Params, cursor: string | undefined): Promise<Page<Item>>;
  shouldPersist?(params: Params): boolean;
}

export type PagedStore<Params, Item> = PagedStoreOptions<Params, Item> &
  QueryStore<Params, Page<Item>>;

export interface PagedResult<Item> extends QueryResult<Item[]> {
  hasNextPage: boolean;
  loadNextPage(): Promise<void>;
}

function concatenatePages<Item>(first: Page<Item>, second: Page<Item>): Page<Item> {
  return { items: [...first.items, ...second.items], nextCursor: second.nextCursor };
}

export function createPagedStore<Params, Item>(
  options: PagedStoreOptions<Params, Item>,
): PagedStore<Params, Item> {
  return {
    ...options,
    schema: createPageSchema(options.itemSchema),
    // A refresh loads as many rows as before, so that the scroll position is preserved.
    async fetchData(params, currentData) {
      let page = await options.fetchPage(params, undefined);
      while (page.nextCursor && page.items.length < (currentData?.items.length ?? 0)) {
        page = concatenatePages(page, await options.fetchPage(params, page.nextCursor));
      }
      return page;
    },
  };
}

export function usePagedQuery<Params, Item>(
  store: PagedStore<Params, Item>,
  params: Params,
): PagedResult<Item> {
  const { data: page, ...result } = useQuery(store, params);
  const isLoadingNextPage = useRef(false);

  async function loadNextPage(): Promise<void> {
    if (isLoadingNextPage.current) return;
    isLoadingNextPage.current = true;
    const query = getQuery(store, params);
    await query.latestLoad;
    const loadedPage = query.store.getState().data;
    const cursor = loadedPage?.nextCursor;
    if (cursor) {
      await query.loadData(async () =>
        concatenatePages(loadedPage, await store.fetchPage(params, cursor)),
      );
    }
    isLoadingNextPage.current = false;
  }

  return { ...result, data: page?.items, hasNextPage: Boolean(page?.nextCursor), loadNextPage };
}
