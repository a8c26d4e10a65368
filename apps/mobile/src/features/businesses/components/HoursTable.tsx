import { WEEKDAYS, type Weekday, type WeeklyHours } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

import { formatDayHours, formatWeekday } from '../formatHours';

export function HoursTable({ hours, today }: { hours: WeeklyHours; today?: Weekday }): ReactNode {
  return (
    <View className="-mx-2">
      {WEEKDAYS.map((weekday) => {
        const isToday = weekday === today;
        const weight = isToday ? 'semibold' : 'regular';
        return (
          <View
            key={weekday}
            accessible
            className={`flex-row flex-wrap gap-x-4 rounded-sm p-2 ${isToday ? 'bg-primaryTint' : ''}`}
          >
            <Text variant="label" weight={weight}>
              {formatWeekday(weekday, 'weekday')}
            </Text>
            <Text
              variant="label"
              weight={weight}
              color={isToday ? 'main' : 'secondary'}
              className="grow text-right"
            >
              {formatDayHours(hours[weekday])}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
