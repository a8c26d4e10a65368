import { getDepositAdvice, type Listing } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/auth';
import { FavouriteButton } from '@/features/favourites';
import { useReportActionFactory } from '@/features/reports';
import { ShareButton } from '@/features/sharing';
import { navigateBack, useCurrentTime } from '@/lib';
import {
  DetailScreen,
  ExpandableText,
  LISTING_ILLUSTRATIONS,
  NotFoundScreen,
  Notice,
  OverflowMenu,
  ScreenQueryBoundary,
  Text,
} from '@/ui';

import { AttributeTable } from '../detail/AttributeTable';
import { OwnerFooter, VisitorFooter } from '../detail/DetailFooter';
import { LocationSection } from '../detail/LocationSection';
import { QuoteSuggestion } from '../detail/QuoteSuggestion';
import { RelatedSections } from '../detail/RelatedSections';
import { SellerSection } from '../detail/SellerSection';
import { SummarySection } from '../detail/SummarySection';
import { isListingExpired } from '../expiry';
import { useListing } from '../hooks';
import { getListingTitle } from '../listingText';
import { useOwnerActions } from '../useOwnerActions';

const NOT_FOUND_MESSAGE = 'This listing may have sold, expired or been removed.';

interface ListingDetailProps {
  listing: Listing;
  onRefresh: () => Promise<unknown>;
}

function ListingDetail({ listing, onRefresh }: ListingDetailProps): ReactNode {
  const isOwner = useCurrentUser()?.id === listing.ownerId;
  const ownerActions = useOwnerActions(listing, navigateBack);
  const now = useCurrentTime();
  const createReportAction = useReportActionFactory();
  const reportActions = [
    createReportAction('listing', listing.id),
    { ...createReportAction('user', listing.ownerId), label: 'Report seller' },
  ];
  const advice = getDepositAdvice(listing.kind);

  const isPublic = listing.status === 'active' && !isListingExpired(listing, now);
  if (!isPublic && !isOwner) return <NotFoundScreen message={NOT_FOUND_MESSAGE} />;

  return (
    <DetailScreen
      title={getListingTitle(listing)}
      hero={{
        urls: listing.photoUrls,
        illustration: LISTING_ILLUSTRATIONS[listing.kind],
        gradientKey: listing.title,
      }}
      renderActions={(variant) => (
        <>
          {isPublic ? (
            <>
              <ShareButton
                resource="listings"
                id={listing.id}
                title={listing.title}
                variant={variant}
              />
              <FavouriteButton targetType="listing" targetId={listing.id} variant={variant} />
            </>
          ) : null}
          <OverflowMenu
            title="Listing options"
            actions={isOwner ? ownerActions.all : reportActions}
            variant={variant}
          />
        </>
      )}
      footer={isOwner ? <OwnerFooter {...ownerActions} /> : <VisitorFooter listing={listing} />}
      onRefresh={onRefresh}
    >
      <SummarySection listing={listing} isOwner={isOwner} />
      <AttributeTable attrs={listing.attrs} />
      {listing.description ? (
        <View className="gap-2 px-4">
          <Text role="heading" variant="heading">
            Description
          </Text>
          <ExpandableText text={listing.description} />
        </View>
      ) : null}
      <SellerSection listing={listing} />
      {advice && !isOwner ? (
        <Notice tone="warning" icon="shield-checkmark" message={advice} className="mx-4" />
      ) : null}
      <LocationSection listing={listing} />
      {isOwner ? null : <QuoteSuggestion listing={listing} />}
      <RelatedSections listing={listing} />
    </DetailScreen>
  );
}

export function ListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return (
    <ScreenQueryBoundary query={query} layout="detail" notFoundMessage={NOT_FOUND_MESSAGE}>
      {(listing) => <ListingDetail listing={listing} onRefresh={query.refetch} />}
    </ScreenQueryBoundary>
  );
}
