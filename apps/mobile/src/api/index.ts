export { createApiClient, type ApiClient, type CreateRequest } from './apiClient';
export { createQueryClient, INLINE_ERROR_META } from './queryClient';
export {
  invalidateScopes,
  refreshQuery,
  seedQuery,
  type QueryScope,
  type ScopedQueryKey,
} from './queryKeys';
export { createPersistOptions } from './queryPersistence';
export {
  getErrorMessage,
  isNotFoundError,
  isRetryableError,
  OFFLINE_MESSAGE,
  RequestError,
} from './RequestError';
export { isMediaUrl, uploadImage } from './uploadImage';
export { useIsOnline } from './useIsOnline';
export { getPagedItems, usePagedQuery, type PagedQuery } from './usePagedQuery';
