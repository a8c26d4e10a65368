import type { Conversation } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '@/lib';
import { Badge, Cover, Icon, Text, Touchable } from '@/ui';

import { describeSubject } from '../describeSubject';

const BAR_CLASS_NAME = 'flex-row items-center gap-3 px-4 py-2.5';

/** The listing or quote request that the conversation is about, with its current status. */
export function SubjectBar({ conversation }: { conversation: Conversation }): ReactNode {
  const subject = describeSubject(conversation, useCurrentTime());
  if (!subject) return null;

  const { id, title, detail, illustration, imageUrl, badge, href } = subject;
  const content = (
    <>
      <Cover
        url={imageUrl}
        illustration={illustration}
        gradientKey={id}
        className="size-10 rounded-sm"
      />
      <View className="flex-1">
        <Text variant="label" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="meta" color="subtle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {detail}
        </Text>
      </View>
      {badge ? <Badge {...badge} className="-mr-1 max-w-[35%]" /> : null}
    </>
  );

  if (!href) return <View className={BAR_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => router.navigate(href)} className={BAR_CLASS_NAME}>
      {content}
      <Icon name="chevron-forward" size={18} color="subtle" />
    </Touchable>
  );
}
