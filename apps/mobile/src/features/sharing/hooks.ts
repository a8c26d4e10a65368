import { useQuery } from '@tanstack/react-query';
import { getSharePath, type ShareResource } from '@townlane/contract';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { useDeviceServices } from '@/device';
import { showToast } from '@/lib';
import { useApi } from '@/runtime';

import { fetchShareSettings } from './api';

export interface ShareTarget {
  resource: ShareResource;
  id: string;
  title: string;
}

/** Returns the action that opens the system's share sheet. */
export function useShareLink({ resource, id, title }: ShareTarget): () => Promise<void> {
  const api = useApi();
  const { sharing } = useDeviceServices();
  // Fetched before the press, so that the sheet opens at once and also offline.
  const { data: settings } = useQuery({
    queryKey: ['sharing', 'settings'],
    queryFn: () => fetchShareSettings(api),
    staleTime: hoursToMilliseconds(1),
  });

  return async () => {
    try {
      const { publicUrl } = settings ?? (await fetchShareSettings(api));
      await sharing.shareLink({ title, url: publicUrl + getSharePath(resource, id) });
    } catch {
      showToast('error', 'We couldn’t share that. Please try again.');
    }
  };
}
