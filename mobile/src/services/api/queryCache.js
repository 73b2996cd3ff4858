import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { MS_PER_SECOND } from '../../domain/time';

// Changing it discards every stored cache. Do that only when a cached reply's shape changes.
const CACHE_FORMAT_VERSION = '1';

/** Android cannot read a storage entry over 2 MB, so a paged list keeps only its first page. */
function serializeFirstPages(persistedClient) {
  return JSON.stringify(persistedClient, (key, value) =>
    key === 'pages' || key === 'pageParams' ? value.slice(0, 1) : value,
  );
}

/** Returns a QueryClient whose persisted reads are restored, and a function that closes it. */
export async function openQueryCache(asyncStorage, userId, reportError) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: 30 * MS_PER_SECOND, retry: false },
      // A change that cannot be sent fails at once, and is not sent later unnoticed.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: asyncStorage,
      key: `landfall/cache/${userId}`,
      serialize: serializeFirstPages,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is the normal state at sea.
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
  await persistQueryClientRestore(options).catch(() =>
    reportError(new Error('The stored query cache was unreadable and is discarded')),
  );
  const stopPersisting = persistQueryClientSubscribe(options);

  return {
    queryClient,
    close() {
      stopPersisting();
      queryClient.clear();
    },
  };
}
