import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/lib';
import { RADII } from '@/theme';

import { useHeroHeight } from '../layout/useHeroHeight';
import { IconButton } from '../primitives/IconButton';
import { FooterSkeleton } from './FooterSkeleton';
import { SkeletonRow } from './RowsSkeleton';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a DetailScreen. */
export function DetailSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  return (
    <View className="flex-1 bg-card">
      <View className="flex-1 overflow-hidden">
        <Skeleton>
          <View className="bg-divider" style={{ height: heroHeight }} />
          <View className="gap-3 rounded-t-xl bg-card px-4 pt-5" style={{ marginTop: -RADII.xl }}>
            <SkeletonBlock className="h-7 w-3/4 rounded-xs" />
            <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
            <SkeletonBlock className="h-4 w-2/5 rounded-xs" />
            <SkeletonBlock className="mt-2 h-16 rounded-md" />
            <SkeletonBlock className="mt-3 h-5 w-1/3 rounded-xs" />
            <SkeletonBlock className="h-3.5 rounded-xs" />
            <SkeletonBlock className="h-3.5 rounded-xs" />
            <SkeletonBlock className="h-3.5 w-3/5 rounded-xs" />
            <SkeletonRow imageClassName="size-14 rounded-md" className="mt-3" />
          </View>
        </Skeleton>
      </View>
      <FooterSkeleton />
      <View className="absolute left-3 pt-1" style={{ top: insets.top }}>
        <IconButton icon="chevron-back" label="Back" variant="overlay" onPress={navigateBack} />
      </View>
    </View>
  );
}
