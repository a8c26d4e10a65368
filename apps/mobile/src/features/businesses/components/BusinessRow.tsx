import type { Business } from '@townlane/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from '@/features/favourites';
import { useCurrentTime, useIsNarrow } from '@/lib';
import { useHasLargeText } from '@/theme';
import { Badge, RatingLine, RowsSkeleton, Text, TouchableCard } from '@/ui';

import { formatBusinessDistance, getBusinessBadge } from '../formatBusiness';
import { useOpenBusiness } from '../hooks';
import { BusinessImage } from './BusinessImage';
import { OpenStatusLine } from './OpenStatusLine';

function useImageClassName(): string {
  return useIsNarrow() ? 'size-[76px] rounded-md' : 'size-[100px] rounded-md';
}

interface BusinessRowProps {
  business: Business;
  /** False shows the district instead, for a list that does not say what it measures from. */
  showsDistance?: boolean;
  /** Called before the business opens. */
  onOpen?: () => void;
}

export const BusinessRow = memo(function BusinessRow({
  business,
  showsDistance = true,
  onOpen,
}: BusinessRowProps): ReactNode {
  const now = useCurrentTime();
  const openBusiness = useOpenBusiness();
  const hasLargeText = useHasLargeText();
  const imageClassName = useImageClassName();
  const badge = getBusinessBadge(business, now);
  const location = showsDistance ? formatBusinessDistance(business) : business.district;

  function handlePress(): void {
    onOpen?.();
    openBusiness(business);
  }

  return (
    <View>
      <TouchableCard
        onPress={handlePress}
        className={`gap-3 p-3 ${hasLargeText ? '' : 'flex-row'}`}
      >
        <BusinessImage business={business} className={imageClassName} />
        <View className={`gap-1 ${hasLargeText ? '' : 'flex-1'}`}>
          <Text weight="semibold" numberOfLines={2} className="pr-8">
            {business.name}
          </Text>
          <RatingLine
            ratingAvg={business.ratingAvg}
            ratingCount={business.ratingCount}
            details={[business.categoryName, location]}
          />
          {business.hours ? (
            <OpenStatusLine business={business} now={now} />
          ) : (
            <Text variant="meta" color="secondary" numberOfLines={1}>
              {business.address}
            </Text>
          )}
          {badge ? <Badge {...badge} className="mt-0.5" /> : null}
        </View>
      </TouchableCard>
      <FavouriteButton
        targetType="business"
        targetId={business.id}
        className="absolute right-0.5 top-0.5"
      />
    </View>
  );
});

export function BusinessRowsSkeleton({ count }: { count?: number }): ReactNode {
  return <RowsSkeleton imageClassName={useImageClassName()} count={count} />;
}
