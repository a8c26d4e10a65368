import { MAX_ACTIVE_STORIES, type DashboardSummary } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatInteger, hrefs } from '@/lib';
import { Row, RowGroup } from '@/ui';

/** "3 planned" or "None planned". */
function formatStatusCount(count: number, status: string): string {
  return `${count === 0 ? 'None' : formatInteger(count)} ${status}`;
}

function formatCampaignCount(summary: DashboardSummary): string {
  const { runningCampaignCount, scheduledCampaignCount } = summary;
  return runningCampaignCount === 0 && scheduledCampaignCount > 0
    ? formatStatusCount(scheduledCampaignCount, 'scheduled')
    : formatStatusCount(runningCampaignCount, 'running');
}

interface PromoteGroupProps {
  businessId: string;
  /** Undefined until it has loaded; the links work without it. */
  summary: DashboardSummary | undefined;
}

export function PromoteGroup({ businessId, summary }: PromoteGroupProps): ReactNode {
  return (
    <RowGroup title="Promote">
      <Row
        icon="aperture-outline"
        label="Stories"
        value={summary && `${summary.activeStoryCount} of ${MAX_ACTIVE_STORIES} live`}
        onPress={() => router.navigate(hrefs.ownerStories(businessId))}
      />
      <Row
        icon="pricetag-outline"
        label="Campaigns"
        value={summary && formatCampaignCount(summary)}
        onPress={() => router.navigate(hrefs.ownerCampaigns(businessId))}
      />
      <Row
        icon="calendar-outline"
        label="Events"
        value={summary && formatStatusCount(summary.upcomingEventCount, 'planned')}
        onPress={() => router.navigate(hrefs.ownerEvents(businessId))}
      />
      <Row
        icon="cube-outline"
        label="Products and services"
        value={summary && formatStatusCount(summary.activeListingCount, 'listed')}
        onPress={() => router.navigate(hrefs.myListings({ businessId }))}
      />
    </RowGroup>
  );
}
