import { QUOTE_REQUEST_TTL_DAYS, type Category, type City } from '@townlane/contract';
import type { ReactNode } from 'react';

import { formatCappedCount } from '@/lib';
import { Notice } from '@/ui';

import { useQuoteMarket } from '../hooks';

/** Says how many businesses will receive a request. */
export function AudienceNotice({ city, category }: { city: City; category: Category }): ReactNode {
  const businessCount = useQuoteMarket(city.id, category.id)?.businessCount;
  if (businessCount === 0) {
    return (
      <Notice
        tone="warning"
        icon="storefront"
        title={`No business in ${city.name} will receive this yet`}
        message={`You can still send it. Any that join in the next ${QUOTE_REQUEST_TTL_DAYS} days will see it.`}
      />
    );
  }
  const audience =
    businessCount === undefined
      ? 'Businesses'
      : formatCappedCount(businessCount, 'business', 'businesses');
  return <Notice icon="storefront" message={`${audience} in ${city.name} will receive this.`} />;
}
