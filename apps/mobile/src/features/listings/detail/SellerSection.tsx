import type { Listing } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimestamp, hrefs } from '@/lib';
import { Avatar, Cover, Icon, RatingLine, Text, Touchable } from '@/ui';

import { getSellerName } from '../listingText';

/** The picture and name of a listing's business or private seller. Place it in a row. */
export function SellerIdentity({ listing }: { listing: Listing }): ReactNode {
  const { business } = listing;
  return (
    <>
      {business ? (
        <Cover
          url={business.logoUrl}
          illustration="store"
          gradientKey={business.id}
          className="size-12 rounded-md"
        />
      ) : (
        <Avatar user={listing.seller} size={48} />
      )}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {getSellerName(listing)}
        </Text>
        {business ? <RatingLine {...business} /> : null}
        <Text variant="meta" color="subtle">
          Member since {formatTimestamp(listing.sellerJoinedAt, 'monthYear')}
        </Text>
      </View>
    </>
  );
}

export function SellerSection({ listing }: { listing: Listing }): ReactNode {
  const href = listing.business
    ? hrefs.business(listing.business.id)
    : hrefs.sellerListings('user', listing.ownerId);
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      containerClassName="mx-4"
      className="flex-row items-center gap-3 rounded-lg border border-divider p-3"
    >
      <SellerIdentity listing={listing} />
      <Icon name="chevron-forward" size={18} color="subtle" />
    </Touchable>
  );
}
