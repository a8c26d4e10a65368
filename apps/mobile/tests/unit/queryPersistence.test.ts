import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { InMemoryKeyValueStore } from '@townlane/dev/device/InMemoryKeyValueStore';

import { createPersistOptions, MAX_CACHE_LENGTH } from '@/api/queryPersistence';
import { RequestError } from '@/api/RequestError';

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function saveClient(queryClient) {
  const storage = new InMemoryKeyValueStore();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage) });
  return storage;
}

async function restoreClient(storage) {
  const queryClient = createClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(storage) });
  return queryClient;
}

async function createClientWithFailedRefetch(status) {
  const queryClient = createClient();
  queryClient.setQueryData(['businesses'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['businesses'],
    queryFn: () => Promise.reject(new RequestError('Failed', status)),
  });
  return queryClient;
}

describe('the persisted query cache', () => {
  it('keeps 3 of 50 scrolled pages', async () => {
    const queryClient = createClient();
    const pages = Array.from({ length: 50 }, (_, index) => index);
    queryClient.setQueryData(['listings'], { pages, pageParams: pages });

    const restoredClient = await restoreClient(await saveClient(queryClient));

    expect(restoredClient.getQueryData(['listings']).pages).toEqual([0, 1, 2]);
  });

  it('drops the oldest queries past its size bound', async () => {
    const queryClient = createClient();
    for (const updatedAt of [1, 2, 3]) {
      queryClient.setQueryData(['listings', updatedAt], 'x'.repeat(MAX_CACHE_LENGTH * 0.4), {
        updatedAt,
      });
    }

    const restoredClient = await restoreClient(await saveClient(queryClient));

    expect(restoredClient.getQueriesData({}).map(([queryKey]) => queryKey[1])).toEqual([3, 2]);
  });

  it('serializes unchanged data once', async () => {
    const queryClient = createClient();
    const options = { queryClient, ...createPersistOptions(new InMemoryKeyValueStore()) };
    const toJSON = jest.fn(() => 'cached');
    queryClient.setQueryData(['businesses'], { toJSON });

    await persistQueryClientSave(options);
    await persistQueryClientSave(options);

    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  it('stores the later of two updates in one millisecond', async () => {
    const queryClient = createClient();
    const storage = new InMemoryKeyValueStore();
    const options = { queryClient, ...createPersistOptions(storage) };

    for (const data of ['first', 'second']) {
      queryClient.setQueryData(['businesses'], data, { updatedAt: 1 });
      await persistQueryClientSave(options);
    }

    expect((await restoreClient(storage)).getQueryData(['businesses'])).toBe('second');
  });

  it('keeps data whose refetch failed', async () => {
    const queryClient = await createClientWithFailedRefetch(503);

    const restoredClient = await restoreClient(await saveClient(queryClient));

    expect(restoredClient.getQueryData(['businesses'])).toBe('cached');
  });

  it('drops a record that the server no longer has', async () => {
    const queryClient = await createClientWithFailedRefetch(404);

    const restoredClient = await restoreClient(await saveClient(queryClient));

    expect(restoredClient.getQueryData(['businesses'])).toBeUndefined();
  });
});
