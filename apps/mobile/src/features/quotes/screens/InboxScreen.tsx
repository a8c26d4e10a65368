import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useMyBusinesses } from '@/features/businesses';
import { Header, NotFoundState, Screen, ScreenQueryBoundary, SignInGate } from '@/ui';

import { Inbox } from '../components/Inbox';

export function InboxScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const [chosenBusinessId, setChosenBusinessId] = useState<string | null>(null);
  const businessId = chosenBusinessId ?? params.id;
  const query = useMyBusinesses();

  return (
    <SignInGate>
      <ScreenQueryBoundary query={query} layout="cards">
        {(businesses) => {
          const business = businesses.find(({ id }) => id === businessId);
          return (
            <Screen header={<Header title="Quote requests" />}>
              {business ? (
                <Inbox
                  businesses={businesses}
                  business={business}
                  onSelectBusiness={setChosenBusinessId}
                />
              ) : (
                <NotFoundState />
              )}
            </Screen>
          );
        }}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
