import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../../device/storage';
import { isAccessWithdrawn } from '../api/errors';

const CACHE_KEY = 'queries';
const CACHE_MAX_AGE_MS = 7 * 24 * 3_600_000;
/** Android reads at most 2 MB in one entry, and a character takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;
/** Increase it when the shape of a persisted response changes. */
const CACHE_VERSION = 1;

/** Spread into a query's options to keep it for offline launches. Never for data about other users. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: CACHE_MAX_AGE_MS };

export function createQueryClient(): QueryClient {
  // With the default network mode, an offline query would pause and an offline write would be queued.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 10_000, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`, after applying each one's optional
 * `meta.redactData`, which removes what must stay in memory.
 */
function serializeCache(cache: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = cache.clientState.queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(query => {
      const redactData = query.meta?.redactData;
      return typeof redactData === 'function'
        ? { ...query, state: { ...query.state, data: redactData(query.state.data) } }
        : query;
    })
    .filter(query => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return meta?.isPersisted === true && isRecent && !isAccessWithdrawn(state.error);
}

/** Restores and then saves the user's persisted queries. Resolves to a function that stops saving. */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      // Writes are throttled, so one can be due after sign-out.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: PERSISTED } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: shouldPersistQuery,
    },
  });
  // The library discards a cache that it cannot read, and the app then starts without one.
  await restoration.catch(error => console.warn('Query cache was not restored', error));
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function removePersistedCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}
