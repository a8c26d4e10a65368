import type { CityEvent } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { dropEndedItems } from '@/features/promotions';
import { hrefs, useCurrentTime } from '@/lib';
import { InvitationCard, SectionHeader } from '@/ui';

import { EventRow } from './EventRow';

export function UpcomingEventsSection({ events }: { events: CityEvent[] }): ReactNode {
  const now = useCurrentTime();
  const upcomingEvents = dropEndedItems(events, now);
  return (
    <View className="gap-1 px-4">
      <SectionHeader
        variant="title"
        title="Upcoming events"
        onAction={() => router.navigate(hrefs.events)}
      />
      {upcomingEvents.length > 0 ? (
        <View className="gap-3">
          {upcomingEvents.map((event) => (
            <EventRow key={event.id} event={event} now={now} />
          ))}
        </View>
      ) : (
        <InvitationCard
          illustration="tickets"
          title="Nothing planned yet"
          message="Own a business? Invite the city to a class or a tasting."
          onPress={() => router.navigate(hrefs.dashboard())}
        />
      )}
    </View>
  );
}
