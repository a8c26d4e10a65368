import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenQueryBoundary, SignInGate } from '@/ui';

import { OfferForm } from '../components/OfferForm';
import { useInboxRequest } from '../hooks';

export function OfferFormScreen(): ReactNode {
  const { id: businessId, requestId } = useLocalSearchParams<{ id: string; requestId: string }>();
  const query = useInboxRequest(businessId, requestId);
  return (
    <SignInGate>
      <ScreenQueryBoundary query={query} layout="form">
        {(request) => <OfferForm request={request} />}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
