import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Home } from '@townlane/contract';

import { useApi } from '@/runtime';

import { fetchHome } from './api';

export function useHome(cityId: number): UseQueryResult<Home> {
  const api = useApi();
  return useQuery({ queryKey: ['home', cityId], queryFn: () => fetchHome(api, cityId) });
}
