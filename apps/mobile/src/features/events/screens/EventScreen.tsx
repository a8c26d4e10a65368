import type { EventDetail } from '@townlane/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { FactRow, PublisherRow } from '@/features/promotions';
import { ShareButton } from '@/features/sharing';
import { formatInteger, hrefs, useCurrentTime } from '@/lib';
import {
  Badge,
  Button,
  DetailScreen,
  ExpandableText,
  HiddenNotice,
  Notice,
  ScreenQueryBoundary,
  SectionHeader,
  Text,
} from '@/ui';

import { EventMenu } from '../components/EventMenu';
import { InterestFooter } from '../components/InterestFooter';
import { VenueSection } from '../components/VenueSection';
import {
  formatEventSchedule,
  getEventStatusBadge,
  isEventInProgress,
  isEventUpcoming,
} from '../formatEvent';
import { useEvent } from '../hooks';

function EventBody({ event, now }: { event: EventDetail; now: Date }): ReactNode {
  const statusBadge = getEventStatusBadge(event, now);
  const isCountInFooter = isEventUpcoming(event, now) && !event.canManage;
  return (
    <View className="gap-4 px-4">
      <HiddenNotice reason={event.hiddenReason} />
      <View className="gap-2">
        {statusBadge ? <Badge {...statusBadge} /> : null}
        {isEventInProgress(event, now) ? <Badge tone="success" label="Happening now" /> : null}
        <Text role="heading" variant="title" weight="bold">
          {event.title}
        </Text>
      </View>
      {event.cancelledAt ? (
        <Notice tone="error" icon="close-circle" message="The organiser cancelled this event." />
      ) : null}
      <FactRow icon="calendar-outline" {...formatEventSchedule(event)} />
      <FactRow
        icon="location-outline"
        title={event.venueName}
        detail={[event.address, event.cityName].filter(Boolean).join(', ')}
      />
      {isCountInFooter ? null : (
        <FactRow
          icon="star-outline"
          title={`${formatInteger(event.interestedCount)} interested`}
          detail="On Townlane"
        />
      )}
      {event.description ? (
        <View>
          <SectionHeader title="About" />
          <ExpandableText text={event.description} />
        </View>
      ) : null}
      <VenueSection event={event} />
      <View>
        <SectionHeader title="Organiser" />
        {event.business ? (
          <PublisherRow business={event.business} />
        ) : (
          <FactRow icon="people-outline" title="Community event" detail="Posted by Townlane" />
        )}
      </View>
    </View>
  );
}

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  const now = useCurrentTime();
  const guardWrite = useWriteGuard();

  function renderFooter(event: EventDetail): ReactNode {
    if (!isEventUpcoming(event, now)) return null;
    if (!event.canManage) return <InterestFooter event={event} />;
    return (
      <Button
        label="Edit event"
        icon="create-outline"
        onPress={() => guardWrite(() => router.navigate(hrefs.editEvent(id)))}
        className="flex-1"
      />
    );
  }

  return (
    <ScreenQueryBoundary
      query={query}
      layout="detail"
      notFoundMessage="This event has been taken off Townlane."
    >
      {(event) => (
        <DetailScreen
          title={event.title}
          hero={{
            urls: event.imageUrl ? [event.imageUrl] : [],
            illustration: 'tickets',
            gradientKey: event.id,
          }}
          renderActions={(variant) => (
            <>
              {event.hiddenReason === null ? (
                <ShareButton
                  resource="events"
                  id={event.id}
                  title={event.title}
                  variant={variant}
                />
              ) : null}
              <EventMenu event={event} isUpcoming={isEventUpcoming(event, now)} variant={variant} />
            </>
          )}
          footer={renderFooter(event)}
          onRefresh={query.refetch}
        >
          <EventBody event={event} now={now} />
        </DetailScreen>
      )}
    </ScreenQueryBoundary>
  );
}
