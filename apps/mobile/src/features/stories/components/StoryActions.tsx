import type { Publisher, Story } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/auth';
import { useOpenConversation } from '@/features/chat';
import { useReportActionFactory } from '@/features/reports';
import { hrefs } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Icon, IconButton, OverflowMenu, Text, Touchable, type SheetAction } from '@/ui';

import { useConfirmStoryDeletion } from '../hooks';

/** The bar under a story. */
export function StoryActions({
  business,
  story,
}: {
  business: Publisher;
  story: Story;
}): ReactNode {
  const isOwner = useCurrentUser()?.id === business.ownerId;
  const openConversation = useOpenConversation();
  const confirmDeletion = useConfirmStoryDeletion();
  const createReportAction = useReportActionFactory();
  const ownerActions: SheetAction[] = [
    {
      label: 'Delete story',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmDeletion(story.id),
    },
  ];

  return (
    <View className="flex-row items-center gap-1 px-3 py-2.5">
      <Touchable
        onPress={() => router.navigate(hrefs.business(business.id))}
        containerClassName="mr-1 flex-1"
        className="min-h-11 flex-row items-center justify-center gap-2 rounded-full bg-translucentWhite px-3"
      >
        <Icon name="storefront-outline" size={18} color="white" />
        <Text
          variant="label"
          weight="semibold"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink"
        >
          View business
        </Text>
      </Touchable>
      {isOwner ? null : (
        <IconButton
          variant="translucent"
          icon="chatbubble-outline"
          label="Message"
          onPress={() => openConversation({ businessId: business.id })}
        />
      )}
      <OverflowMenu
        title="Story options"
        variant="translucent"
        actions={isOwner ? ownerActions : [createReportAction('story', story.id)]}
      />
    </View>
  );
}
