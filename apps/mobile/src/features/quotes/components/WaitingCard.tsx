import type { QuoteRequest } from '@townlane/contract';
import type { ReactNode } from 'react';

import { formatCappedCount, formatTimestamp } from '@/lib';
import { Card } from '@/ui';

import { useQuoteMarket } from '../hooks';
import { ProgressSteps, type ProgressStep } from './ProgressSteps';

function describeAudience(businessCount: number | undefined, cityName: string): string {
  if (businessCount === undefined) return `Businesses in ${cityName} can see it.`;
  if (businessCount === 0) return `No business in ${cityName} does this yet. New ones will see it.`;
  return `${formatCappedCount(businessCount, 'business', 'businesses')} in ${cityName} can see it.`;
}

/** The progress of an open request that has no offers yet. */
export function WaitingCard({ request }: { request: QuoteRequest }): ReactNode {
  const market = useQuoteMarket(request.cityId, request.categoryId);
  const closingDate = formatTimestamp(request.expiresAt, 'monthDay', request.timeZone);
  const steps: ProgressStep[] = [
    {
      title: 'Request sent',
      description: describeAudience(market?.businessCount, request.cityName),
      state: 'done',
    },
    {
      title: 'Waiting for offers',
      description: 'They’ll appear here to compare.',
      state: 'current',
    },
    {
      title: 'Choose a business',
      description: `You have until ${closingDate}.`,
      state: 'upcoming',
    },
  ];
  return (
    <Card className="p-4">
      <ProgressSteps steps={steps} />
    </Card>
  );
}
