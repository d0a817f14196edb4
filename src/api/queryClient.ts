import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import type { Adapters } from '../platform/adapters';

import { isTransientError } from './ApiError';
import { serializeCache } from './serializeCache';

/** A stored cache with another version is discarded. Increment it when a response changes shape. */
const CACHE_FORMAT_VERSION = 1;
const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;

/** Resolves once the persisted cache is restored, so that the first render already has it. */
export async function createQueryClient({ keyValueStorage }: Adapters): Promise<QueryClient> {
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
    return () => subscription.remove();
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A paused mutation would submit or pay by itself on reconnection.
      mutations: { networkMode: 'always' },
    },
  });
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: keyValueStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    buster: String(CACHE_FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which would empty the cache during an outage.
      shouldDehydrateQuery: query => query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  });
  // An unreadable cache is discarded by the persister and refetched.
  await restoration.catch(() => undefined);
  // Restored data is shown at once, and refetched however recent it is.
  await queryClient.invalidateQueries();
  return queryClient;
}
