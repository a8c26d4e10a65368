import type { InfiniteData } from '@tanstack/react-query';

const KEPT_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Shortens the data of a long paged query, and returns any other `data` itself. */
export function keepFirstPages(data: unknown): unknown {
  if (!isInfiniteData(data) || data.pages.length <= KEPT_PAGE_COUNT) return data;
  return {
    pages: data.pages.slice(0, KEPT_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, KEPT_PAGE_COUNT),
  };
}
