import type { Business } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatInteger, hrefs } from '@/lib';
import { HiddenNotice, Row, RowGroup, useRefetchOnFocus } from '@/ui';

import { useDashboardSummary } from '../hooks';
import { InboxBanner } from './InboxBanner';
import { ProfileChecklist } from './ProfileChecklist';
import { PromoteGroup } from './PromoteGroup';
import { StatisticsCard } from './StatisticsCard';

export function BusinessOverview({
  business,
  onEdit,
}: {
  business: Business;
  onEdit: () => void;
}): ReactNode {
  const query = useDashboardSummary(business.id);
  useRefetchOnFocus(query);
  const summary = query.data;
  const unansweredCount = summary?.unansweredReviewCount ?? 0;

  return (
    <>
      <HiddenNotice reason={business.hiddenReason} />
      <InboxBanner businessId={business.id} inbox={summary?.inbox} />
      <StatisticsCard businessId={business.id} />
      <PromoteGroup businessId={business.id} summary={summary} />
      <RowGroup title="Your page">
        <Row
          icon="star-outline"
          label="Reviews"
          value={
            unansweredCount > 0 ? `${formatInteger(unansweredCount)} awaiting reply` : undefined
          }
          onPress={() => router.navigate(hrefs.reviews(business.id))}
        />
        <Row
          icon="storefront-outline"
          label="View your page"
          onPress={() => router.navigate(hrefs.business(business.id))}
        />
      </RowGroup>
      <ProfileChecklist business={business} onEdit={onEdit} />
    </>
  );
}
