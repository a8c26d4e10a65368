import type { Publisher, Story } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { formatTimeAgo, hrefs } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { IconButton, Text, Touchable } from '@/ui';

interface StoryHeaderProps {
  business: Publisher;
  story: Story;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onClose: () => void;
}

export function StoryHeader({
  business,
  story,
  isPaused,
  onPausedChange,
  onClose,
}: StoryHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center pl-3 pr-1 pt-1.5">
      <Touchable
        onPress={() => router.navigate(hrefs.business(business.id))}
        containerClassName="flex-1"
        className="min-h-11 flex-row items-center gap-2.5"
      >
        <BusinessImage business={business} className="size-9 rounded-full" />
        <View className="flex-1">
          <Text
            variant="detail"
            weight="semibold"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {business.name}
          </Text>
          <Text
            variant="caption"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatTimeAgo(story.createdAt)} · {business.categoryName}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        color="white"
        onPress={() => onPausedChange(!isPaused)}
      />
      <IconButton icon="close" label="Close stories" color="white" onPress={onClose} />
    </View>
  );
}
