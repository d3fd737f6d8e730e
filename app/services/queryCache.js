import { DAY_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const CACHE_LIFETIME_MS = 7 * DAY_MS;
// The cache shares Android's 6 MB of AsyncStorage with the outbox.
const MAX_PERSISTED_QUERIES = 30;
// Change it when a response changes shape, to discard the persisted cache.
const CACHE_VERSION = '2';

function keepFirstPage(query) {
  const { data } = query.state;
  if (!data.pages) return query;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data: firstPage } };
}

function trimPersistedClient({ clientState, ...metadata }) {
  const queries = [...clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERIES)
    .map(keepFirstPage);
  return { ...metadata, clientState: { mutations: [], queries } };
}

function createSessionStorage({ storage, signal }) {
  return {
    getItem: storage.readValue,
    // A throttled write must not land after sign-out has cleared the phone.
    setItem: (key, value) => signal.aborted || storage.cacheValue(key, value),
    removeItem: storage.removeValue,
  };
}

export async function refetchServerData(client) {
  const filters = { predicate: (query) => !query.meta?.isStatic };
  // Invalidation alone would join a first fetch in flight, whose response predates the change.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

/** Creates the react-query client of `session`, persisted among its data. `session` may be null. */
export function createQueryCache(session, reportError) {
  function onError(error) {
    reportError(error, 'request');
  }
  const client = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Screens offer their own Retry, and everything is fetched again on reconnection.
      queries: {
        retry: false,
        networkMode: 'always',
        staleTime: 30 * SECOND_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const type of ['connected', 'dataChanged', 'notification.new']) {
    session?.events.on(type, () => refetchServerData(client));
  }

  const persister = createAsyncStoragePersister({
    storage: session && createSessionStorage(session),
    key: 'cache/queries',
    serialize: trimPersistedClient,
    deserialize: (value) => value,
  });
  const shouldDehydrateQuery = (query) => Boolean(query.state.data) && !query.meta?.isTransient;
  return {
    client,
    persistOptions: {
      persister,
      maxAge: CACHE_LIFETIME_MS,
      buster: CACHE_VERSION,
      dehydrateOptions: { shouldDehydrateQuery },
    },
  };
}
