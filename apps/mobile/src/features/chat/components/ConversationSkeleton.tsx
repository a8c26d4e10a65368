import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib';
import { Footer, IconButton, Screen, SkeletonBlock, SkeletonRow } from '@/ui';

import { MessagesSkeleton } from './MessagesSkeleton';

export function ConversationSkeleton(): ReactNode {
  return (
    <Screen
      background="card"
      header={
        <View className="h-14 flex-row items-center pl-1">
          <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
          <SkeletonRow imageClassName="size-10 rounded-full" className="w-3/5" />
        </View>
      }
    >
      <View className="flex-1 justify-end overflow-hidden bg-page pb-3">
        <MessagesSkeleton />
      </View>
      <Footer>
        <SkeletonBlock className="h-11 flex-1 rounded-full" />
        <SkeletonBlock className="size-11 rounded-full" />
      </Footer>
    </Screen>
  );
}
