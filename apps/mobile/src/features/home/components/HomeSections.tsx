import type { Home } from '@townlane/contract';
import { memo, type ReactNode } from 'react';

import { FeaturedCampaignsSection } from '@/features/campaigns';
import { UpcomingEventsSection } from '@/features/events';
import { QuotePrompt } from '@/features/quotes';
import { StoryStrip } from '@/features/stories';

import { CategoryGrid } from './CategoryGrid';
import { FirstBusinessInvitation } from './FirstBusinessInvitation';
import { NearbyCitiesSection } from './NearbyCitiesSection';
import { NewestListingsSection } from './NewestListingsSection';
import { TopRatedSection } from './TopRatedSection';

export const HomeSections = memo(function HomeSections({ home }: { home: Home }): ReactNode {
  const hasCampaigns = home.campaigns.length > 0;
  const campaignsSection = <FeaturedCampaignsSection campaigns={home.campaigns} />;
  return (
    <>
      {home.emptyCity ? (
        <>
          <FirstBusinessInvitation
            cityName={home.city.name}
            openRequestCount={home.emptyCity.openRequestCount}
          />
          <NearbyCitiesSection cities={home.emptyCity.nearbyCities} />
        </>
      ) : (
        <StoryStrip groups={home.storyGroups} />
      )}
      <CategoryGrid categories={home.categories} />
      <QuotePrompt className="mx-4" />
      {hasCampaigns ? campaignsSection : null}
      <TopRatedSection businesses={home.topRatedBusinesses} />
      {/* In a newly imported city, the businesses come before this invitation. */}
      {hasCampaigns ? null : campaignsSection}
      <UpcomingEventsSection events={home.events} />
      <NewestListingsSection listings={home.listings} />
    </>
  );
});
