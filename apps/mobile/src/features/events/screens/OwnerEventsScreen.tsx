import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { OwnedBusinessGate } from '@/features/promotions';
import { hrefs, useCurrentTime } from '@/lib';
import { EmptyState, Header, IconButton, PagedList, Screen } from '@/ui';

import { EventRow, EventRowsSkeleton } from '../components/EventRow';
import { useOwnerEvents } from '../hooks';

function OwnerEvents({ businessId }: { businessId: string }): ReactNode {
  const query = useOwnerEvents(businessId);
  const now = useCurrentTime();
  const guardWrite = useWriteGuard();
  const openForm = (): void => guardWrite(() => router.navigate(hrefs.newEvent(businessId)));

  return (
    <Screen
      header={
        <Header title="Hosted events">
          <IconButton icon="add" label="New event" color="primary" onPress={openForm} />
        </Header>
      }
    >
      <PagedList
        query={query}
        renderItem={(event) => <EventRow event={event} now={now} />}
        skeleton={<EventRowsSkeleton />}
        emptyState={
          <EmptyState
            illustration="partyPopper"
            title="Bring people together"
            message="A class, a tasting or an open house shows on Home and on your page."
            action={{ label: 'Create an event', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}

export function OwnerEventsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnedBusinessGate businessId={id} layout="cards">
      {() => <OwnerEvents businessId={id} />}
    </OwnedBusinessGate>
  );
}
