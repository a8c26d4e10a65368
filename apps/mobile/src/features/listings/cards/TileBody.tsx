import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Cover, LISTING_ILLUSTRATIONS, Text } from '@/ui';

import { DEAL_LABELS } from '../listingText';
import { ListingPrice } from '../components/ListingPrice';
import { CardCaption } from './CardCaption';
import type { CardBodyProps } from './types';

export function TileBody({ listing, caption }: CardBodyProps): ReactNode {
  return (
    <>
      <Cover
        url={listing.photoUrls[0]}
        illustration={LISTING_ILLUSTRATIONS[listing.kind]}
        gradientKey={listing.title}
        className="aspect-[4/3] rounded-t-md"
      >
        {listing.dealType === 'rent' ? (
          <Badge
            tone="overlay"
            label={DEAL_LABELS.rent}
            className="absolute left-2 right-11 top-3"
          />
        ) : null}
      </Cover>
      <View className="grow gap-0.5 px-3 pb-3 pt-2.5">
        <ListingPrice listing={listing} variant="heading" />
        <Text variant="detail" numberOfLines={2} className="mb-auto">
          {listing.title}
        </Text>
        <CardCaption caption={caption} />
      </View>
    </>
  );
}
