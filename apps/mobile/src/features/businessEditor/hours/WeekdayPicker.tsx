import { WEEKDAYS, type Weekday } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '@/device';
import { formatWeekday } from '@/features/businesses';
import { Text, Touchable } from '@/ui';

interface WeekdayPickerProps {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { haptics } = useDeviceServices();

  function toggleWeekday(weekday: Weekday): void {
    haptics.playSelection();
    const otherWeekdays = weekdays.filter((candidate) => candidate !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    // The negative margin keeps each of the seven targets 44 points wide on a narrow phone.
    <View className="-mx-2.5 flex-row">
      {WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            containerClassName="flex-1 items-center py-px"
            className={`size-[42px] items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-field'}`}
          >
            <Text
              variant="meta"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'main'}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(weekday, 'shortWeekday')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
