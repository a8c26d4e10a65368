import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useMyBusinesses } from '@/features/businesses';
import { Header, NotFoundScreen, Screen, ScreenQueryBoundary, SignInGate } from '@/ui';

import { Inbox } from '../components/Inbox';
import { InboxSkeleton } from '../components/RequestSkeletons';

const TITLE = 'Quote requests';

export function InboxScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const [chosenBusinessId, setChosenBusinessId] = useState<string | null>(null);
  const businessId = chosenBusinessId ?? params.id;
  const query = useMyBusinesses();

  return (
    <SignInGate>
      <ScreenQueryBoundary query={query} layout="cards" title={TITLE} skeleton={<InboxSkeleton />}>
        {(businesses) => {
          const business = businesses.find(({ id }) => id === businessId);
          if (!business) return <NotFoundScreen />;
          return (
            <Screen header={<Header title={TITLE} />}>
              <Inbox
                businesses={businesses}
                business={business}
                onSelectBusiness={setChosenBusinessId}
              />
            </Screen>
          );
        }}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
