import { getLocalDate } from '@townlane/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCurrentUser, useWriteGuard } from '@/auth';
import { useCurrentCity } from '@/features/cities';
import { hrefs, useCurrentTime } from '@/lib';
import { EmptyState, Header, IconButton, PagedList, Screen } from '@/ui';

import { DateFilterChips } from '../components/DateFilterChips';
import { EventRow, EventRowsSkeleton } from '../components/EventRow';
import { getDateRange, type DateFilter } from '../dateFilter';
import { useCityEvents } from '../hooks';

export function EventsScreen(): ReactNode {
  const city = useCurrentCity();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const guardWrite = useWriteGuard();
  const now = useCurrentTime();
  const today = getLocalDate(now, city.timeZone);
  const [filter, setFilter] = useState<DateFilter>({ kind: 'any' });
  const query = useCityEvents(city.id, getDateRange(filter, today), now);

  const emptyState =
    filter.kind === 'any' ? (
      <EmptyState
        illustration="tickets"
        title="Nothing planned yet"
        message={`Classes, tastings and other events in ${city.name} will show up here.`}
        action={{ label: 'Host an event', onPress: () => router.navigate(hrefs.dashboard()) }}
      />
    ) : (
      <EmptyState
        illustration="calendar"
        title="Nothing on then"
        message={`See what else is coming up in ${city.name}.`}
        action={{ label: 'Show all dates', onPress: () => setFilter({ kind: 'any' }) }}
      />
    );

  return (
    <Screen
      header={
        <Header title="Events">
          <IconButton
            icon="star-outline"
            label="My events"
            onPress={() => router.navigate(hrefs.myEvents)}
          />
          {isModerator ? (
            <IconButton
              icon="add"
              label="New community event"
              color="primary"
              onPress={() => guardWrite(() => router.navigate(hrefs.newEvent()))}
            />
          ) : null}
        </Header>
      }
    >
      <DateFilterChips filter={filter} today={today} onChange={setFilter} />
      <PagedList
        query={query}
        scrollResetKey={JSON.stringify(filter)}
        renderItem={(event) => <EventRow event={event} now={now} />}
        skeleton={<EventRowsSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
