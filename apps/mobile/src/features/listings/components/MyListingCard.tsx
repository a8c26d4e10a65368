import type { Listing } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { Button, Card, Cover, LISTING_ILLUSTRATIONS, OverflowMenu, Text, Touchable } from '@/ui';

import { useOpenListing } from '../hooks';
import { KINDS } from '../kinds';
import { getListingTitle } from '../listingText';
import { useOwnerActions } from '../useOwnerActions';
import { ListingPrice } from './ListingPrice';
import { StatusBadge } from './StatusBadge';

export function MyListingCard({ listing }: { listing: Listing }): ReactNode {
  const openListing = useOpenListing();
  const { primary, all, isPending } = useOwnerActions(listing);
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Touchable
        onPress={() => openListing(listing)}
        className={`gap-3 p-3 ${hasLargeText ? '' : 'flex-row'}`}
      >
        <Cover
          url={listing.photoUrls[0]}
          illustration={LISTING_ILLUSTRATIONS[listing.kind]}
          gradientKey={listing.title}
          className="size-24 rounded-md"
        />
        <View className={`justify-center gap-0.5 ${hasLargeText ? '' : 'flex-1'}`}>
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {getListingTitle(listing)}
          </Text>
          <Text variant="meta" color="subtle" numberOfLines={1}>
            {KINDS[listing.kind].label} ·{' '}
            {listing.business?.name ?? listing.district ?? listing.cityName}
          </Text>
          <ListingPrice listing={listing} variant="body" />
          <StatusBadge listing={listing} />
        </View>
      </Touchable>
      <View className="flex-row items-center justify-between border-t border-divider pr-1.5">
        <Button
          variant="text"
          size="small"
          icon={primary.icon}
          label={primary.label}
          isLoading={isPending}
          onPress={primary.onPress}
          className="shrink"
        />
        <OverflowMenu title="Listing options" actions={all} />
      </View>
    </Card>
  );
}
