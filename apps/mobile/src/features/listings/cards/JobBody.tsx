import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { Badge, Cover, LISTING_ILLUSTRATIONS, Text } from '@/ui';

import { listKeyFacts } from '../attributes';
import { ListingPrice } from '../components/ListingPrice';
import { CardCaption } from './CardCaption';
import type { CardBodyProps } from './types';

export function JobBody({ listing, caption, sellerName, logoUrl }: CardBodyProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="gap-3 p-4">
      <View className={hasLargeText ? 'gap-3' : 'flex-row gap-3 pr-8'}>
        <Cover
          url={listing.photoUrls[0] ?? logoUrl}
          illustration={LISTING_ILLUSTRATIONS[listing.kind]}
          gradientKey={listing.title}
          className="size-14 rounded-md"
        />
        <View className={hasLargeText ? 'w-full' : 'flex-1'}>
          <Text weight="semibold" numberOfLines={3}>
            {listing.title}
          </Text>
          <Text variant="meta" color="secondary" numberOfLines={1}>
            {sellerName}
          </Text>
          <CardCaption caption={caption} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ListingPrice listing={listing} variant="heading" />
        <View className="shrink flex-row gap-1.5">
          {listKeyFacts(listing.attrs).map((fact, index) => (
            <Badge key={fact.label} label={fact.text} tone={index === 0 ? 'primary' : 'neutral'} />
          ))}
        </View>
      </View>
    </View>
  );
}
