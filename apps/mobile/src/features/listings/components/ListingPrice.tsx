import {
  formatListingPeriod,
  formatLocalizedListingAmount,
  type PricedListing,
} from '@townlane/contract';
import type { ReactNode } from 'react';

import { LOCALE } from '@/lib';
import type { TextVariant } from '@/theme';
import { Text } from '@/ui';

interface ListingPriceProps {
  listing: PricedListing;
  variant: TextVariant;
}

export function ListingPrice({ listing, variant }: ListingPriceProps): ReactNode {
  return (
    <Text
      variant={variant}
      weight="bold"
      numberOfLines={1}
      adjustsFontSizeToFit
      color={listing.price === null ? 'subtle' : 'main'}
    >
      {formatLocalizedListingAmount(listing, LOCALE)}
      <Text variant={variant === 'display' ? 'body' : 'meta'} weight="regular" color="subtle">
        {formatListingPeriod(listing)}
      </Text>
    </Text>
  );
}
