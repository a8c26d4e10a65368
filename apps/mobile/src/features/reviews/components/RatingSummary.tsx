import { STAR_VALUES, type Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, formatDecimal } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Text } from '@/ui';

import { useReviewSummary } from '../hooks';
import { StarRow } from './StarRow';

const AVERAGE_STYLE = { fontSize: 44, lineHeight: 50, letterSpacing: -1 };
// The bars keep their places while the counts load.
const EMPTY_HISTOGRAM = STAR_VALUES.map((stars) => ({ stars, count: 0 })).reverse();

/** The average beside a bar for each star value. Renders nothing without reviews. */
export function RatingSummary({ business }: { business: Business }): ReactNode {
  const histogram = useReviewSummary(business.id).data?.histogram;
  if (business.ratingAvg === null) return null;

  return (
    <View className="flex-row items-center gap-5">
      <View className="items-center gap-0.5">
        <Text weight="bold" maxFontSizeMultiplier={1.3} style={AVERAGE_STYLE}>
          {formatDecimal(business.ratingAvg)}
        </Text>
        <StarRow rating={business.ratingAvg} />
        <Text variant="caption" color="subtle" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {formatCount(business.ratingCount, 'review')}
        </Text>
      </View>
      <View aria-hidden={!histogram} className="flex-1 gap-0.5">
        {(histogram ?? EMPTY_HISTOGRAM).map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
            className="flex-row items-center gap-2"
          >
            <Text
              variant="caption"
              color="subtle"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="min-w-3 text-center"
            >
              {stars}
            </Text>
            <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-field">
              <View
                className="h-1.5 rounded-full bg-star"
                style={{ width: `${(100 * count) / business.ratingCount}%` }}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
