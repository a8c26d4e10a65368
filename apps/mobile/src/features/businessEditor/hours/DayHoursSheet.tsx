import { dayHoursSchema, WEEKDAYS, type OpeningInterval, type Weekday } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatWeekday, isAllDay } from '@/features/businesses';
import {
  Button,
  Chip,
  FieldFrame,
  Notice,
  SegmentedControl,
  Sheet,
  type Option,
  type SheetProps,
} from '@/ui';

import { ALL_DAY, WORKING_DAY } from './editHours';
import { IntervalInputs } from './IntervalInputs';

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

  function toggleWeekday(weekday: Weekday): void {
    const otherWeekdays = weekdays.filter((candidate) => candidate !== weekday);
    const nextWeekdays = weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday];
    onChange({ weekdays: nextWeekdays, intervals });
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
          <View className="flex-row flex-wrap gap-x-2">
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday, 'shortWeekday')}
                isSelected={weekdays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </View>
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
