import { useQueryClient } from '@tanstack/react-query';
import type { Business } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBusiness } from '@/features/businesses';
import { BusinessCampaignsSection } from '@/features/campaigns';
import { ClaimPrompt } from '@/features/claims';
import { useRecordBusinessView } from '@/features/dashboard';
import { BusinessEventsSection } from '@/features/events';
import { FavouriteButton } from '@/features/favourites';
import { BusinessListingsSection } from '@/features/listings';
import { ReviewsSection } from '@/features/reviews';
import { ShareButton } from '@/features/sharing';
import { BusinessStoriesSection } from '@/features/stories';
import { DetailScreen, getIllustrationName, HiddenNotice, ScreenQueryBoundary, Text } from '@/ui';

import { AboutSection } from '../components/AboutSection';
import { ActionTiles } from '../components/ActionTiles';
import { BusinessHeading } from '../components/BusinessHeading';
import { BusinessMenu } from '../components/BusinessMenu';
import { FooterActions } from '../components/FooterActions';
import { LocationSection } from '../components/LocationSection';

function listHeroUrls({ photoUrls, logoUrl }: Business): string[] {
  return photoUrls.length === 0 && logoUrl ? [logoUrl] : photoUrls;
}

function BusinessDetail({ business }: { business: Business }): ReactNode {
  const queryClient = useQueryClient();
  useRecordBusinessView(business.id);

  return (
    <DetailScreen
      title={business.name}
      hero={{
        urls: listHeroUrls(business),
        illustration: getIllustrationName(business.categoryIcon),
        gradientKey: business.id,
      }}
      renderActions={(variant) => (
        <>
          {business.status === 'active' ? (
            <ShareButton
              resource="businesses"
              id={business.id}
              title={business.name}
              variant={variant}
            />
          ) : null}
          <FavouriteButton targetType="business" targetId={business.id} variant={variant} />
          <BusinessMenu business={business} variant={variant} />
        </>
      )}
      footer={business.ownerId ? <FooterActions business={business} /> : null}
      // Each section owns its query.
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <HiddenNotice reason={business.hiddenReason} className="mx-4" />
      <BusinessHeading business={business} />
      <ActionTiles business={business} />
      <BusinessCampaignsSection businessId={business.id} />
      <LocationSection business={business} />
      <AboutSection business={business} />
      {business.ownerId ? null : <ClaimPrompt businessId={business.id} />}
      <BusinessStoriesSection businessId={business.id} />
      <ReviewsSection business={business} />
      <BusinessEventsSection businessId={business.id} />
      <BusinessListingsSection businessId={business.id} />
      {business.attribution ? (
        <Text variant="caption" color="subtle" className="px-4">
          Source: {business.attribution}
        </Text>
      ) : null}
    </DetailScreen>
  );
}

export function BusinessScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenQueryBoundary
      query={useBusiness(id)}
      layout="detail"
      notFoundMessage="This business is no longer listed on Townlane."
    >
      {(business) => <BusinessDetail business={business} />}
    </ScreenQueryBoundary>
  );
}
