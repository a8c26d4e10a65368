import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '@/lib';
import { SectionHeader } from '@/ui';

import { useUpcomingEvents } from '../hooks';
import { EventRow } from './EventRow';

const COLLAPSED_EVENT_COUNT = 3;

/** The upcoming events on a business's page. Renders nothing without any. */
export function BusinessEventsSection({ businessId }: { businessId: string }): ReactNode {
  const now = useCurrentTime();
  const events = useUpcomingEvents(businessId, now);
  const [isExpanded, setIsExpanded] = useState(false);
  if (events.length === 0) return null;

  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <View className="px-4">
      <SectionHeader
        title="Upcoming events"
        onAction={visibleEvents.length < events.length ? () => setIsExpanded(true) : undefined}
      />
      <View className="gap-2">
        {visibleEvents.map((event) => (
          <EventRow key={event.id} event={event} now={now} background="card" />
        ))}
      </View>
    </View>
  );
}
