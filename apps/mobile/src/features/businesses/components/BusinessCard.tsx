import type { Business } from '@townlane/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from '@/features/favourites';
import { useCurrentTime } from '@/lib';
import { Badge, Cover, getIllustrationName, RatingLine, Text, TouchableCard } from '@/ui';

import { getBusinessBadge } from '../formatBusiness';
import { useOpenBusiness } from '../hooks';
import { OpenStatusLine } from './OpenStatusLine';

/** An image-led card for a HorizontalList. */
export const BusinessCard = memo(function BusinessCard({
  business,
}: {
  business: Business;
}): ReactNode {
  const now = useCurrentTime();
  const openBusiness = useOpenBusiness();
  const badge = getBusinessBadge(business, now);

  return (
    <View className="grow">
      <TouchableCard onPress={() => openBusiness(business)} containerClassName="grow">
        <Cover
          url={business.photoUrls[0] ?? business.logoUrl}
          illustration={getIllustrationName(business.categoryIcon)}
          gradientKey={business.id}
          className="h-36 rounded-t-lg"
        >
          {badge ? <Badge {...badge} tone="overlay" className="ml-3 mr-14 mt-3" /> : null}
        </Cover>
        <View className="gap-1 p-3">
          <Text weight="semibold" numberOfLines={1}>
            {business.name}
          </Text>
          <RatingLine
            ratingAvg={business.ratingAvg}
            ratingCount={business.ratingCount}
            details={[business.categoryName, business.district]}
            numberOfLines={1}
          />
          <OpenStatusLine business={business} now={now} />
        </View>
      </TouchableCard>
      <FavouriteButton
        targetType="business"
        targetId={business.id}
        variant="overlay"
        className="absolute right-1 top-1"
      />
    </View>
  );
});
