import type { Listing } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { isListingExpired, LISTING_TILE_WIDTH, ListingTile } from '@/features/listings';
import { hrefs, useCurrentTime } from '@/lib';
import { HorizontalList, InvitationCard, SectionHeader } from '@/ui';

export function NewestListingsSection({ listings }: { listings: Listing[] }): ReactNode {
  const now = useCurrentTime();
  const guardWrite = useWriteGuard();
  const activeListings = listings.filter((listing) => !isListingExpired(listing, now));
  const isEmpty = activeListings.length === 0;

  return (
    <View>
      <SectionHeader
        variant="title"
        title="Newest listings"
        onAction={isEmpty ? undefined : () => router.navigate(hrefs.market)}
        className="px-4"
      />
      {isEmpty ? (
        <InvitationCard
          illustration="tag"
          title="No listings yet"
          message="Have something to sell or rent? Post it for free."
          onPress={() => guardWrite(() => router.navigate(hrefs.newListing()))}
          className="mx-4 mt-1"
        />
      ) : (
        <HorizontalList
          items={activeListings}
          itemWidth={LISTING_TILE_WIDTH}
          renderItem={(listing) => <ListingTile listing={listing} />}
        />
      )}
    </View>
  );
}
