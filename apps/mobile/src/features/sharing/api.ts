import type { ShareSettings } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchShareSettings(api: ApiClient): Promise<ShareSettings> {
  return api.get('/share-settings');
}
