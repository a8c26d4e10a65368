import { getLocalDate, type QuoteRequest } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentTime } from '@/lib';
import { ScreenQueryBoundary, SignInGate } from '@/ui';

import { RequestForm } from '../components/RequestForm';
import { useQuoteRequest } from '../hooks';
import type { RequestFormValues } from '../requestFormSchema';

/** Copies a request, without a date that has passed. */
function copyRequest(request: QuoteRequest, now: Date): RequestFormValues {
  const { categoryId, cityId, title, description, photoUrls, district, neededBy, budget } = request;
  const isDateAhead = neededBy !== null && neededBy >= getLocalDate(now, request.timeZone);
  return {
    categoryId,
    cityId,
    title,
    description,
    photoUrls,
    district,
    neededBy: isDateAhead ? neededBy : null,
    budget,
  };
}

export function RepostRequestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuoteRequest(id);
  const now = useCurrentTime();
  return (
    <SignInGate>
      <ScreenQueryBoundary query={query} layout="form">
        {(request) => <RequestForm defaultValues={copyRequest(request, now)} />}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
