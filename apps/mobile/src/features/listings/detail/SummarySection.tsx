import type { Listing } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimeAgo } from '@/lib';
import { Badge, HiddenNotice, Notice, Text } from '@/ui';

import { ListingPrice } from '../components/ListingPrice';
import { StatusBadge } from '../components/StatusBadge';
import { KINDS } from '../kinds';
import { formatLocation, getDealLabel, getListingTitle } from '../listingText';

const PRIVATE_STATUS_MESSAGES = {
  draft: 'Finish this draft to publish it.',
  expired: 'Renew it to put it back at the top of the market.',
  closed: 'Relist it if it becomes available again.',
  hidden: 'It was posted for a business that is now hidden or deleted.',
};

function VisibilityNotice({ listing }: { listing: Listing }): ReactNode {
  const { status, hiddenReason } = listing;
  if (status === 'active') return null;
  if (hiddenReason !== null) return <HiddenNotice reason={hiddenReason} className="mt-2" />;
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title="Only you can see this"
      message={PRIVATE_STATUS_MESSAGES[status]}
      className="mt-2"
    />
  );
}

export function SummarySection({
  listing,
  isOwner,
}: {
  listing: Listing;
  isOwner: boolean;
}): ReactNode {
  return (
    <View className="gap-1.5 px-4">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="primary" label={getDealLabel(listing) ?? KINDS[listing.kind].label} />
        {isOwner ? <StatusBadge listing={listing} /> : null}
      </View>
      <Text role="heading" variant="title" weight="bold">
        {getListingTitle(listing)}
      </Text>
      <ListingPrice listing={listing} variant="display" />
      <Text variant="detail" color="subtle">
        {formatLocation(listing)}
        {listing.publishedAt ? ` · Posted ${formatTimeAgo(listing.publishedAt)}` : ''}
      </Text>
      <VisibilityNotice listing={listing} />
    </View>
  );
}
