import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs, useCurrentTime } from '@/lib';
import { EmptyState, Header, PagedList, Screen, SignInGate } from '@/ui';

import { EventRow, EventRowsSkeleton } from '../components/EventRow';
import { useMyEvents } from '../hooks';

export function MyEventsScreen(): ReactNode {
  const now = useCurrentTime();
  const query = useMyEvents(now);
  return (
    <SignInGate message="Keep track of the events you’re interested in.">
      <Screen header={<Header title="My events" />}>
        <PagedList
          query={query}
          renderItem={(event) => <EventRow event={event} now={now} />}
          skeleton={<EventRowsSkeleton />}
          emptyState={
            <EmptyState
              illustration="tickets"
              title="No plans yet"
              message="Tap Interested on an event to keep it here."
              action={{ label: 'Browse events', onPress: () => router.dismissTo(hrefs.events) }}
            />
          }
        />
      </Screen>
    </SignInGate>
  );
}
