import type { StoryGroup } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { hrefs } from '@/lib';
import { usePreference } from '@/runtime';
import { InvitationCard, Text, Touchable } from '@/ui';

import { useOpenStoryViewer } from '../hooks';
import { findUnseenStory } from '../storyGroups';
import { useStripGroups } from '../useStripGroups';
import { StoryRing } from './StoryRing';

export function StoryStrip({ groups }: { groups: StoryGroup[] }): ReactNode {
  const seenStoryExpiries = usePreference('seenStoryExpiries');
  const openStoryViewer = useOpenStoryViewer();
  const { orderedGroups, loadMore } = useStripGroups(groups);

  if (orderedGroups.length === 0) {
    return (
      <InvitationCard
        illustration="camera"
        title="No stories today"
        message="Own a business? Show your neighbours what’s new."
        onPress={() => router.navigate(hrefs.dashboard())}
        className="mx-4"
      />
    );
  }
  return (
    <FlatList
      horizontal
      data={orderedGroups}
      keyExtractor={(group) => group.business.id}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: 10 }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      renderItem={({ item: group }) => {
        const { business } = group;
        const isUnseen = findUnseenStory(group, seenStoryExpiries) !== undefined;
        return (
          <Touchable
            aria-label={`${business.name}, ${isUnseen ? 'new stories' : 'seen stories'}`}
            onPress={() => openStoryViewer(orderedGroups, business.id)}
            className="w-[78px] items-center gap-1 px-0.5"
          >
            <StoryRing business={business} isUnseen={isUnseen} size={66} />
            <Text
              variant="caption"
              color={isUnseen ? 'main' : 'subtle'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {business.name}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}
