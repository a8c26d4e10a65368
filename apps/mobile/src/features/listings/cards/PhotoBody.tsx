import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Cover, Icon, LISTING_ILLUSTRATIONS, Text } from '@/ui';

import { listKeyFacts } from '../attributes';
import { DEAL_LABELS } from '../listingText';
import { ListingPrice } from '../components/ListingPrice';
import { CardCaption } from './CardCaption';
import type { CardBodyProps } from './types';

export function PhotoBody({ listing, caption }: CardBodyProps): ReactNode {
  const photoCount = listing.photoUrls.length;
  return (
    <>
      <Cover
        url={listing.photoUrls[0]}
        illustration={LISTING_ILLUSTRATIONS[listing.kind]}
        gradientKey={listing.title}
        className="aspect-[3/2] rounded-t-lg"
      >
        <Badge
          tone="overlay"
          label={DEAL_LABELS[listing.dealType]}
          className="absolute left-3 top-4"
        />
        {photoCount > 1 ? (
          <Badge
            tone="overlay"
            icon="images-outline"
            label={`${photoCount} photos`}
            className="absolute bottom-3 right-3"
          />
        ) : null}
      </Cover>
      <View className="gap-0.5 px-4 py-3">
        <ListingPrice listing={listing} variant="title" />
        <Text weight="medium" numberOfLines={2}>
          {listing.title}
        </Text>
        <CardCaption caption={caption} />
      </View>
      <View className="mx-4 flex-row flex-wrap gap-x-3.5 gap-y-1 border-t border-divider py-3">
        {listKeyFacts(listing.attrs).map((fact) => (
          <View key={fact.label} className="flex-row items-center gap-1">
            <Icon name={fact.icon} size={15} color="primary" />
            <Text variant="meta" weight="medium" color="secondary">
              {fact.text}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
