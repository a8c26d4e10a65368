import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs } from '@/lib';
import { ScreenQueryBoundary, SignInGate } from '@/ui';

import { OfferComparison } from '../components/OfferComparison';
import { OfferComparisonSkeleton } from '../components/RequestSkeletons';
import { useQuoteRequest } from '../hooks';

/** A business owner who follows a link to a request continues to their inbox's view of it. */
export function QuoteRequestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuoteRequest(id);
  return (
    <SignInGate>
      <ScreenQueryBoundary
        query={query}
        layout="cards"
        title="Quote request"
        skeleton={<OfferComparisonSkeleton />}
      >
        {(request) =>
          'businessId' in request ? (
            <Redirect href={hrefs.inboxRequest(request.businessId, request.id)} />
          ) : (
            <OfferComparison key={request.id} request={request} refetchRequest={query.refetch} />
          )
        }
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
