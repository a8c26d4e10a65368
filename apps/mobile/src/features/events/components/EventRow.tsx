import type { CityEvent } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatInteger, formatTimestamp } from '@/lib';
import { SHADOWS, useHasLargeText } from '@/theme';
import { Badge, Cover, RowsSkeleton, Text, Touchable } from '@/ui';

import { formatEventTiming, getEventStatusBadge, isEventInProgress } from '../formatEvent';
import { useOpenEvent } from '../hooks';

interface EventRowProps {
  event: CityEvent;
  now: Date;
  /** What the row sits on. */
  background?: 'page' | 'card';
}

export function EventRow({ event, now, background = 'page' }: EventRowProps): ReactNode {
  const openEvent = useOpenEvent();
  const hasLargeText = useHasLargeText();
  const statusBadge = getEventStatusBadge(event, now);
  const isInProgress = isEventInProgress(event, now);
  const isOnPage = background === 'page';
  return (
    <Touchable
      onPress={() => openEvent(event)}
      className={`gap-3 rounded-lg p-3 ${hasLargeText ? '' : 'flex-row items-center'} ${isOnPage ? 'bg-card' : 'bg-page'}`}
      style={isOnPage ? SHADOWS.card : undefined}
    >
      <Cover
        url={event.imageUrl}
        illustration="tickets"
        gradientKey={event.id}
        className={hasLargeText ? 'h-28 rounded-md' : 'size-24 rounded-md'}
      >
        <View className="absolute left-1.5 top-1.5 rounded-xs bg-card px-1.5 py-0.5">
          <Text
            variant="caption"
            weight="bold"
            color={isInProgress ? 'success' : 'main'}
            allowFontScaling={false}
          >
            {isInProgress ? 'Now' : formatTimestamp(event.startsAt, 'monthDay', event.timeZone)}
          </Text>
        </View>
      </Cover>
      <View className={`gap-0.5 ${hasLargeText ? '' : 'flex-1'}`}>
        <Text variant="meta" weight="semibold" color="primary">
          {formatEventTiming(event, now)}
        </Text>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="meta" color="subtle" numberOfLines={1}>
          {event.venueName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          {statusBadge ? <Badge {...statusBadge} className="mt-0.5" /> : null}
          {event.interestedCount > 0 ? (
            <Text variant="meta" color="subtle">
              {formatInteger(event.interestedCount)} interested
            </Text>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}

export function EventRowsSkeleton(): ReactNode {
  return <RowsSkeleton imageClassName="size-24 rounded-md" count={5} />;
}
