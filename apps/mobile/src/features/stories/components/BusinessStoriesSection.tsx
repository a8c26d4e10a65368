import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, formatTimeAgo, hrefs } from '@/lib';
import { usePreference } from '@/runtime';
import { Icon, Text, Touchable } from '@/ui';

import { useStoryGroup } from '../hooks';
import { findUnseenStory } from '../storyGroups';
import { StoryRing } from './StoryRing';

/** The link to a business's stories on its page. Renders nothing without any. */
export function BusinessStoriesSection({ businessId }: { businessId: string }): ReactNode {
  const { data: group } = useStoryGroup(businessId);
  const seenStoryExpiries = usePreference('seenStoryExpiries');
  const latestStory = group?.stories.at(-1);
  if (!group || !latestStory) return null;

  const isUnseen = findUnseenStory(group, seenStoryExpiries) !== undefined;
  return (
    <Touchable
      onPress={() => router.navigate(hrefs.storyViewer(businessId))}
      className="flex-row items-center gap-3 px-4"
    >
      <StoryRing business={group.business} isUnseen={isUnseen} size={52} />
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          Watch {formatCount(group.stories.length, 'story', 'stories')}
        </Text>
        <Text variant="meta" color="secondary">
          Posted {formatTimeAgo(latestStory.createdAt)}
        </Text>
      </View>
      <Icon name="play-circle" size={28} color="primary" />
    </Touchable>
  );
}
