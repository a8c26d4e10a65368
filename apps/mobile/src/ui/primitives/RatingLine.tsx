import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatDecimal, formatInteger } from '@/lib';
import { MAX_FONT_SCALE } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface RatingLineProps {
  ratingAvg: number | null;
  ratingCount: number;
  /** Facts that follow the rating; empty ones are skipped. */
  details?: (string | null | undefined)[];
  numberOfLines?: number;
}

/** "★ 4.9 (128) · Plumbing · 0.4 mi", or "No reviews yet · …". */
export function RatingLine({
  ratingAvg,
  ratingCount,
  details = [],
  numberOfLines = 2,
}: RatingLineProps): ReactNode {
  const starScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const countText = ratingAvg === null ? 'No reviews yet' : ` (${formatInteger(ratingCount)})`;
  return (
    <View className="flex-row gap-1">
      {ratingAvg === null ? null : (
        <View style={{ paddingTop: 2 * starScale }}>
          <Icon name="star" size={13 * starScale} color="star" />
        </View>
      )}
      <Text variant="meta" color="subtle" numberOfLines={numberOfLines} className="shrink">
        {ratingAvg === null ? null : (
          <Text weight="bold" color="main">
            {formatDecimal(ratingAvg)}
          </Text>
        )}
        {[countText, ...details].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
