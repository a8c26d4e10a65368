import type { EventDetail } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { formatInteger } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Icon, Text, Touchable } from '@/ui';

import { useSetInterest } from '../hooks';

/** The interested count and its toggle. Both change before the server answers. */
export function InterestFooter({ event }: { event: EventDetail }): ReactNode {
  const guardWrite = useWriteGuard();
  const mutation = useSetInterest(event.id);
  const isInterested = mutation.isPending ? mutation.variables : event.isInterested;
  const count = event.interestedCount - Number(event.isInterested) + Number(isInterested);
  const color = isInterested ? 'primary' : 'onPrimary';

  return (
    <>
      <View className="flex-1 justify-center">
        <Text weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {count === 0 ? 'Be the first' : `${formatInteger(count)} interested`}
        </Text>
        <Text variant="meta" color="subtle" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {isInterested ? 'Including you' : 'Save it for later'}
        </Text>
      </View>
      <Touchable
        role="switch"
        aria-checked={isInterested}
        onPress={() => guardWrite(() => mutation.mutate(!isInterested))}
        containerClassName="min-w-[48%]"
        className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-md px-3 ${isInterested ? 'bg-primaryTint' : 'bg-primary'}`}
      >
        <Icon name={isInterested ? 'star' : 'star-outline'} size={18} color={color} />
        <Text
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink"
        >
          Interested
        </Text>
      </Touchable>
    </>
  );
}
