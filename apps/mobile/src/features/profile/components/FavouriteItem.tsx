import type { Favourite } from '@townlane/contract';
import type { ReactNode } from 'react';

import { BusinessRow } from '@/features/businesses';
import { FavouriteButton } from '@/features/favourites';
import { isListingExpired, ListingTile } from '@/features/listings';
import { formatTimestamp, useCurrentTime } from '@/lib';
import { Card, Illustration, Text } from '@/ui';

export function FavouriteItem({ favourite }: { favourite: Favourite }): ReactNode {
  const now = useCurrentTime();
  const { business, listing, targetType, targetId, createdAt } = favourite;

  if (business) return <BusinessRow business={business} showsDistance={false} />;
  if (listing && !isListingExpired(listing, now)) return <ListingTile listing={listing} />;
  return (
    <Card className="grow items-center justify-center px-3 py-5">
      <Illustration name="hourglass" size={40} />
      <Text variant="label" weight="semibold" className="mt-2 text-center">
        No longer available
      </Text>
      <Text variant="meta" color="subtle">
        Saved {formatTimestamp(createdAt, 'monthDay')}
      </Text>
      <FavouriteButton
        targetType={targetType}
        targetId={targetId}
        className="absolute right-1 top-1"
      />
    </Card>
  );
}
