import type { Home } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchHome(api: ApiClient, cityId: number): Promise<Home> {
  return api.get(`/cities/${cityId}/home`);
}
