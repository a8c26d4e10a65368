import type { Story } from '@townlane/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Cover, HiddenNotice, IconButton, Text } from '@/ui';

import { useConfirmStoryDeletion } from '../hooks';

function formatTimeLeft(story: Story, now: Date): string {
  const minutes = Math.max(1, differenceInMinutes(story.expiresAt, now));
  return minutes < 60 ? `${minutes} min left` : `${Math.round(minutes / 60)} h left`;
}

export function OwnerStoryRow({ story, now }: { story: Story; now: Date }): ReactNode {
  const confirmDeletion = useConfirmStoryDeletion();
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <Cover
          url={story.mediaUrl}
          illustration="camera"
          gradientKey={story.id}
          className="h-24 w-16 rounded-sm"
        />
        <View className="flex-1 gap-1">
          <Text
            variant="label"
            weight="medium"
            color={story.caption ? 'main' : 'subtle'}
            numberOfLines={2}
          >
            {story.caption ?? 'No caption'}
          </Text>
          <Text variant="meta" color="subtle">
            {formatTimeLeft(story, now)}
          </Text>
          {story.campaignTitle ? (
            <Badge tone="highlight" icon="pricetag" label={story.campaignTitle} />
          ) : null}
        </View>
        <IconButton
          icon="trash-outline"
          label="Delete story"
          color="subtle"
          onPress={() => confirmDeletion(story.id)}
          className="-mx-1.5"
        />
      </View>
      <HiddenNotice reason={story.hiddenReason} />
    </Card>
  );
}
