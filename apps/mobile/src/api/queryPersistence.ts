import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '@/device';

import { keepFirstPages } from './keepFirstPages';
import { isNotFoundError } from './RequestError';

/** Increase it when a cached response changes shape. The cache then refills from the server. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
export const MAX_CACHE_LENGTH = 2_000_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** A query whose last refetch failed is stored with its earlier data, as a success. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const data = keepFirstPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/**
 * Keeps the most recently updated queries that fit in MAX_CACHE_LENGTH characters. It runs on the
 * JavaScript thread up to once a second, so it reuses the JSON of each unchanged query.
 */
function createSerializer(): (client: PersistedClient) => string {
  let previousJsonByVersion = new Map<string, string>();

  return ({ buster, timestamp, clientState }) => {
    const newestFirst = [...clientState.queries].sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

    const jsonByVersion = new Map<string, string>();
    let totalLength = 0;
    for (const query of newestFirst) {
      const version = `${query.queryHash}:${query.state.dataUpdatedAt}:${query.state.dataUpdateCount}`;
      const json = previousJsonByVersion.get(version) ?? JSON.stringify(compactQuery(query));
      totalLength += json.length;
      if (totalLength > MAX_CACHE_LENGTH) break;
      jsonByVersion.set(version, json);
    }
    previousJsonByVersion = jsonByVersion;

    const stateJson = `{"mutations":[],"queries":[${[...jsonByVersion.values()].join()}]}`;
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${stateJson}}`;
  };
}

/** A query whose gcTime is 0 must not outlive its screen, even across a restart. */
function shouldDehydrateQuery({ state, gcTime }: Query): boolean {
  return gcTime > 0 && state.data !== undefined && !isNotFoundError(state.error);
}

export function createPersistOptions(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      serialize: createSerializer(),
    }),
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
