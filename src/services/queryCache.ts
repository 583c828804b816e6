import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { isNetworkError, isTimeoutError } from '@/api/errors';
import { buildSettings } from '@/config/buildSettings';

import { getUserStorageKey } from './userStorage';

const STALE_TIME_MS = 30_000;
export const PERSIST_THROTTLE_MS = 250;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The one retry waits for the connection, which turns a dropped request into the offline
        // state. Every other failure shows the error state at once.
        retry: (failureCount, error) =>
          failureCount === 0 && isNetworkError(error) && !isTimeoutError(error),
      },
      // A save fails at once while offline, so the form keeps its draft and says why.
      mutations: { networkMode: 'always' },
    },
  });
}

function shouldPersistQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Drops each query's last error: an axios error carries its request, bearer token included. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export interface UserQueryCache {
  queryClient: QueryClient;
  /** Stops saving and empties the memory cache. The stored copy stays. */
  close(): void;
  /** Closes the cache and deletes the stored copy. */
  destroy(): Promise<void>;
}

/** Restores the queries that `userId` stored on this device, and keeps saving them. */
export async function openUserQueryCache(userId: string): Promise<UserQueryCache> {
  const queryClient = createQueryClient();
  let isOpen = true;

  const persister = createAsyncStoragePersister({
    key: getUserStorageKey(userId, 'queries'),
    throttleTime: PERSIST_THROTTLE_MS,
    serialize: serializeWithoutErrors,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can land after sign-out, and must not bring the data back.
      setItem: (key, value) => (isOpen ? AsyncStorage.setItem(key, value) : undefined),
    },
  });

  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: buildSettings.version,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  // The persister discards a cache that it cannot read, and the app then starts with an empty one.
  await restoration.catch(() => undefined);
  await queryClient.invalidateQueries();

  function close() {
    isOpen = false;
    stopSaving();
    queryClient.clear();
  }

  return {
    queryClient,
    close,
    async destroy() {
      close();
      await persister.removeClient();
    },
  };
}
