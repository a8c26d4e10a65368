import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { invalidateScopes } from '@/api';

it('refetches a query whose first response predates the invalidation', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = ['notifications', 'unreadCount'];
  const queryFn = jest.fn().mockResolvedValueOnce(0).mockResolvedValue(1);
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  invalidateScopes(queryClient, ['notifications']);

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe(1));
});
