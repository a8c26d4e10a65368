import type { Listing } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPagedItems } from '@/api';
import { hrefs } from '@/lib';

import type { Seller } from '../api';
import { ListingsSection } from '../components/ListingsSection';
import { useSellerListings, useSimilarListings } from '../hooks';
import { getSellerName } from '../listingText';

export function RelatedSections({ listing }: { listing: Listing }): ReactNode {
  const seller: Seller = listing.business
    ? { type: 'business', id: listing.business.id }
    : { type: 'user', id: listing.ownerId };
  const sellerListings = getPagedItems(useSellerListings(seller).data);
  const similarListings = useSimilarListings(listing.id);

  return (
    <View>
      <ListingsSection
        title={`More from ${getSellerName(listing)}`}
        listings={sellerListings.filter(({ id }) => id !== listing.id)}
        onSeeAll={() => router.navigate(hrefs.sellerListings(seller.type, seller.id))}
      />
      <ListingsSection
        title="Similar listings"
        listings={similarListings.filter(({ ownerId }) => ownerId !== listing.ownerId)}
      />
    </View>
  );
}
