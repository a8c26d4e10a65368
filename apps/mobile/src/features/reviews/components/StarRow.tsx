import { STAR_VALUES } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/ui';

function getStarIcon(rating: number, starValue: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starValue) return 'star';
  return nearestHalf === starValue - 0.5 ? 'star-half' : 'star-outline';
}

export function StarRow({ rating }: { rating: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} className="flex-row gap-px">
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(rating, starValue)} size={14} color="star" />
      ))}
    </View>
  );
}
