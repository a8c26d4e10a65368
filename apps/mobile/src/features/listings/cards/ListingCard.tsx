import type { Listing } from '@townlane/contract';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from '@/features/favourites';
import { SHADOWS } from '@/theme';
import { Touchable } from '@/ui';

import { useOpenListing } from '../hooks';
import type { CardLayout } from '../kinds';
import { formatCaption, getSellerName } from '../listingText';
import { JobBody } from './JobBody';
import { PhotoBody } from './PhotoBody';
import { TileBody } from './TileBody';
import type { CardBodyProps } from './types';

export const CARD_BODIES: Record<CardLayout, ComponentType<CardBodyProps>> = {
  tile: TileBody,
  photo: PhotoBody,
  job: JobBody,
};

interface ListingCardProps {
  listing: Listing;
  layout: CardLayout;
  showsDistance?: boolean;
}

export function ListingCard({
  listing,
  layout,
  showsDistance = false,
}: ListingCardProps): ReactNode {
  const openListing = useOpenListing();
  const Body = CARD_BODIES[layout];
  const isTile = layout === 'tile';
  return (
    <View className="grow">
      <Touchable
        onPress={() => openListing(listing)}
        fillsHeight
        containerClassName="grow"
        className={`bg-card ${isTile ? 'rounded-md' : 'rounded-lg'}`}
        style={SHADOWS.card}
      >
        <Body
          listing={listing}
          caption={formatCaption(listing, showsDistance)}
          sellerName={getSellerName(listing)}
          logoUrl={listing.business?.logoUrl}
        />
      </Touchable>
      <FavouriteButton
        targetType="listing"
        targetId={listing.id}
        variant={layout === 'job' ? 'plain' : 'overlay'}
        className={isTile ? 'absolute right-0.5 top-0.5' : 'absolute right-1.5 top-1.5'}
      />
    </View>
  );
}

/** The compact card of any kind of listing. It fills the width of its grid cell or list item. */
export function ListingTile({ listing }: { listing: Listing }): ReactNode {
  return <ListingCard listing={listing} layout="tile" />;
}
