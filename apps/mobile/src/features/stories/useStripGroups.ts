import { HOME_STORY_GROUP_COUNT, type StoryGroup } from '@townlane/contract';
import { useState } from 'react';

import { getPagedItems, usePagedQuery } from '@/api';
import { useCurrentCity } from '@/features/cities';
import { useCurrentTime } from '@/lib';
import { useApi, usePreference } from '@/runtime';

import { fetchCityStoryGroups } from './api';
import { orderStoryGroups } from './storyGroups';

/** Home's groups, followed by the city's other groups once `loadMore` has been called. */
export function useStripGroups(homeGroups: StoryGroup[]): {
  orderedGroups: StoryGroup[];
  loadMore: () => void;
} {
  const api = useApi();
  const cityId = useCurrentCity().id;
  const now = useCurrentTime();
  const seenStoryExpiries = usePreference('seenStoryExpiries');
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const isPaging = hasReachedEnd && homeGroups.length >= HOME_STORY_GROUP_COUNT;
  const query = usePagedQuery({
    queryKey: ['stories', 'city', cityId],
    fetchPage: (cursor) => fetchCityStoryGroups(api, cityId, cursor),
    enabled: isPaging,
  });

  function loadMore(): void {
    setHasReachedEnd(true);
    if (isPaging) query.loadMore();
  }

  const homeBusinessIds = new Set(homeGroups.map((group) => group.business.id));
  const pagedGroups = isPaging ? getPagedItems(query.data) : [];
  const otherGroups = pagedGroups.filter((group) => !homeBusinessIds.has(group.business.id));
  // Ordered apart, so that a loaded page does not move Home's groups.
  const orderedGroups = [homeGroups, otherGroups].flatMap((groups) =>
    orderStoryGroups(groups, seenStoryExpiries, now),
  );
  return { orderedGroups, loadMore };
}
