import { getMinuteOfWeek, getWeekday, type Business, type WeeklyHours } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HoursTable, OpenStatusLine } from '@/features/businesses';
import { Sheet, Text, type SheetProps } from '@/ui';

interface HoursSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  business: Business;
  hours: WeeklyHours;
  now: Date;
}

export function HoursSheet({ business, hours, now, ...sheetProps }: HoursSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} title="Opening hours">
      <View className="gap-3 px-4">
        <OpenStatusLine business={business} now={now} variant="label" />
        <HoursTable hours={hours} today={getWeekday(getMinuteOfWeek(now, business.timeZone))} />
        <Text variant="meta" color="subtle">
          Times are local to {business.cityName}.
        </Text>
      </View>
    </Sheet>
  );
}
