import { dayHoursSchema, type OpeningInterval, type Weekday } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isAllDay } from '@/features/businesses';
import {
  Button,
  FieldFrame,
  Notice,
  SegmentedControl,
  Sheet,
  type Option,
  type SheetProps,
} from '@/ui';

import { ALL_DAY, WORKING_DAY } from './editHours';
import { IntervalInputs } from './IntervalInputs';
import { WeekdayPicker } from './WeekdayPicker';

const MODE_INTERVALS = { open: [WORKING_DAY], allDay: [ALL_DAY], closed: [] };
type DayMode = keyof typeof MODE_INTERVALS;

const MODE_OPTIONS: Option<DayMode>[] = [
  { value: 'open', label: 'Open' },
  { value: 'allDay', label: '24 hours' },
  { value: 'closed', label: 'Closed' },
];

/** The hours being edited, and the days that will receive them. */
export interface DayHoursDraft {
  weekdays: Weekday[];
  intervals: OpeningInterval[];
}

interface DayHoursSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  draft: DayHoursDraft;
  onChange: (draft: DayHoursDraft) => void;
  onApply: () => void;
}

function getDayMode(intervals: OpeningInterval[]): DayMode {
  if (intervals.length === 0) return 'closed';
  return intervals.every(isAllDay) ? 'allDay' : 'open';
}

export function DayHoursSheet({
  draft,
  onChange,
  onApply,
  ...sheetProps
}: DayHoursSheetProps): ReactNode {
  const { weekdays, intervals } = draft;
  const mode = getDayMode(intervals);
  const errorMessage = dayHoursSchema.safeParse(intervals).error?.issues[0]?.message;

  function selectMode(nextMode: DayMode): void {
    if (nextMode !== mode) onChange({ weekdays, intervals: MODE_INTERVALS[nextMode] });
  }

  return (
    <Sheet
      {...sheetProps}
      title="Set hours"
      footer={
        <Button
          label={weekdays.length > 1 ? `Apply to ${weekdays.length} days` : 'Apply'}
          isDisabled={errorMessage !== undefined || weekdays.length === 0}
          onPress={onApply}
          className="flex-1"
        />
      }
    >
      <View className="gap-4 px-4">
        <FieldFrame
          label="Days"
          errorMessage={weekdays.length === 0 ? 'Choose at least one day.' : undefined}
        >
          <WeekdayPicker
            weekdays={weekdays}
            onChange={(nextWeekdays) => onChange({ weekdays: nextWeekdays, intervals })}
          />
        </FieldFrame>
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={selectMode} />
        {mode === 'open' ? (
          <IntervalInputs
            intervals={intervals}
            onChange={(nextIntervals) => onChange({ weekdays, intervals: nextIntervals })}
          />
        ) : null}
        {errorMessage ? <Notice tone="error" icon="alert-circle" message={errorMessage} /> : null}
      </View>
    </Sheet>
  );
}
