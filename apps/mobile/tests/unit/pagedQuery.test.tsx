import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { getPagedItems, usePagedQuery } from '@/api';
import { createQueryClient } from '@/api/queryClient';

const PAGE_SIZE = 2;
const LOADED_PAGE_COUNT = 50;
const LAST_ITEM_INDEX = LOADED_PAGE_COUNT * PAGE_SIZE - 1;

/** A list of ascending numbers with keyset cursors, scrolled through 50 pages. */
async function renderLongList() {
  const rows = Array.from({ length: 200 }, (_, index) => index);
  const fetchPage = jest.fn(async (cursor = '-Infinity') => {
    const items = rows.filter((row) => row > Number(cursor)).slice(0, PAGE_SIZE);
    return { items, nextCursor: String(items.at(-1)) };
  });
  const queryClient = createQueryClient(jest.fn());
  const mountList = () =>
    renderHook(() => usePagedQuery({ queryKey: ['listings'], fetchPage, staleTime: 0 }), {
      wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
    });
  const getItems = () => getPagedItems(queryClient.getQueryData(['listings']));
  const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

  const { result, unmount } = mountList();
  await waitUntilIdle();
  await act(async () => {
    for (let count = 1; count < LOADED_PAGE_COUNT; count++) await result.current.fetchNextPage();
  });
  await waitFor(() => expect(result.current.data.pages).toHaveLength(LOADED_PAGE_COUNT));
  fetchPage.mockClear();

  async function invalidateAt(itemIndex: number) {
    result.current.reportVisibleItem(itemIndex);
    void queryClient.invalidateQueries();
    await waitUntilIdle();
  }
  return { rows, fetchPage, result, unmount, mountList, getItems, waitUntilIdle, invalidateAt };
}

describe('a refetch after 50 pages', () => {
  it.each([
    [0, 3],
    [50, 4],
    [LAST_ITEM_INDEX, 2],
  ])('at item %i makes %i requests', async (itemIndex, expectedCount) => {
    const { fetchPage, invalidateAt } = await renderLongList();

    await invalidateAt(itemIndex);

    expect(fetchPage).toHaveBeenCalledTimes(expectedCount);
  });

  it('removes a deleted visible item and keeps the items above it', async () => {
    const { rows, getItems, invalidateAt } = await renderLongList();
    rows.splice(50, 1);

    await invalidateAt(50);

    expect(getItems()).toEqual(rows.slice(0, 56));
  });

  it('is followed by the next page without a gap', async () => {
    const { rows, result, getItems, waitUntilIdle, invalidateAt } = await renderLongList();
    rows.unshift(-1);
    await invalidateAt(0);

    void result.current.fetchNextPage();
    await waitUntilIdle();

    expect(getItems()).toEqual(rows.slice(0, 8));
  });

  it('reaches the first page when the user scrolls back to it', async () => {
    const { rows, result, getItems, waitUntilIdle, invalidateAt } = await renderLongList();
    rows.unshift(-1);
    await invalidateAt(LAST_ITEM_INDEX);

    result.current.reportVisibleItem(0);
    await waitUntilIdle();

    expect(getItems()[0]).toBe(-1);
  });

  it('makes 3 requests when the list is reopened', async () => {
    const { fetchPage, unmount, mountList, waitUntilIdle } = await renderLongList();
    unmount();

    mountList();
    await waitUntilIdle();

    expect(fetchPage).toHaveBeenCalledTimes(3);
  });
});

describe('loadMore', () => {
  it('loads the next page once a refetch has finished', async () => {
    const { result, getItems } = await renderLongList();
    result.current.reportVisibleItem(LAST_ITEM_INDEX);
    void result.current.refetch();

    result.current.loadMore();

    await waitFor(() => expect(getItems()).toHaveLength((LOADED_PAGE_COUNT + 1) * PAGE_SIZE));
  });

  it('makes one request for repeated calls', async () => {
    const { result, fetchPage, waitUntilIdle } = await renderLongList();

    result.current.loadMore();
    result.current.loadMore();
    await waitUntilIdle();

    expect(fetchPage).toHaveBeenCalledTimes(1);
  });
});
