import type { z } from 'zod';
import { createStore } from 'zustand';
import { convertToApiError, isAccessEnded, type ApiError } from '../../api/ApiError';
import { logError } from '../../utils/errors';
import { readCache, removeCache, writeCache } from './persistentCache';

/** While both fields are empty, the first load is in progress. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: ApiError | null;
}

type DataFetcher<Data> = (currentData: Data | undefined) => Promise<Data>;

interface QueryOptions<Data> {
  key: string;
  schema: z.ZodType<Data>;
  isPersisted: boolean;
  fetchData: DataFetcher<Data>;
}

/** The cached result of one request. If loads overlap, the one that started last wins. */
export class Query<Data> {
  readonly store = createStore<QueryState<Data>>(() => ({ data: undefined, error: null }));
  observerCount = 0;
  latestLoad = Promise.resolve();
  private latestLoadNumber = 0;
  private isCacheObsolete = false;
  private isDisposed = false;

  constructor(readonly options: QueryOptions<Data>) {
    if (options.isPersisted) this.restoreFromCache().catch(logError);
  }

  /** Never rejects: a failure is stored as `error`. */
  loadData(fetchData: DataFetcher<Data> = this.options.fetchData): Promise<void> {
    if (!this.isDisposed) this.latestLoad = this.runLoad(fetchData);
    return this.latestLoad;
  }

  private async runLoad(fetchData: DataFetcher<Data>): Promise<void> {
    const loadNumber = ++this.latestLoadNumber;
    try {
      const data = await fetchData(this.store.getState().data);
      if (loadNumber === this.latestLoadNumber) this.replaceState({ data, error: null });
    } catch (cause) {
      if (loadNumber !== this.latestLoadNumber) return;
      const error = convertToApiError(cause);
      if (isAccessEnded(error)) this.replaceState({ data: undefined, error });
      else this.store.setState({ error });
    }
  }

  /** Discards any load in progress, so that it cannot write to the cache after sign-out. */
  dispose(): void {
    this.isDisposed = true;
    this.latestLoadNumber++;
  }

  private replaceState(state: QueryState<Data>): void {
    this.isCacheObsolete = true;
    this.store.setState(state);
    if (!this.options.isPersisted) return;
    if (state.data === undefined) removeCache(this.options.key).catch(logError);
    else writeCache(this.options.key, state.data).catch(logError);
  }

  private async restoreFromCache(): Promise<void> {
    const data = await readCache(this.options.key, this.options.schema);
    if (data !== undefined && !this.isCacheObsolete) this.store.setState({ data });
  }
}
