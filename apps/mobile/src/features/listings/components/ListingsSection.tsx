import type { Listing } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HorizontalList, SectionHeader } from '@/ui';

import { ListingTile } from '../cards/ListingCard';

export const LISTING_TILE_WIDTH = 160;

interface ListingsSectionProps {
  title: string;
  listings: Listing[];
  onSeeAll?: () => void;
}

/** A row of listings on a detail screen. Renders nothing without listings. */
export function ListingsSection({ title, listings, onSeeAll }: ListingsSectionProps): ReactNode {
  if (listings.length === 0) return null;
  return (
    // The page colour separates the cards from the screen, which has their colour.
    <View className="bg-page py-1.5">
      <SectionHeader title={title} onAction={onSeeAll} className="px-4" />
      <HorizontalList
        items={listings}
        itemWidth={LISTING_TILE_WIDTH}
        renderItem={(listing) => <ListingTile listing={listing} />}
      />
    </View>
  );
}
