import type { StoryGroup } from '@townlane/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { STORY_RING_GRADIENT, useTheme } from '@/theme';

interface StoryRingProps {
  business: StoryGroup['business'];
  isUnseen: boolean;
  size: number;
}

export function StoryRing({ business, isUnseen, size }: StoryRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={isUnseen ? STORY_RING_GRADIENT : [colors.outline, colors.outline]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={{ width: size, height: size, padding: 2.5, borderRadius: size / 2 }}
    >
      <View className="flex-1 rounded-full bg-page p-[2.5px]">
        <BusinessImage business={business} className="flex-1 rounded-full" />
      </View>
    </LinearGradient>
  );
}
