import { WEEKDAYS, type Weekday, type WeeklyHours } from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { formatDayHours, formatWeekday } from '@/features/businesses';
import { useDisclosure } from '@/lib';
import { Chip, FieldFrame, Icon, Text, Touchable, useField, type FieldProps } from '@/ui';

import { DayHoursSheet, type DayHoursDraft } from './DayHoursSheet';
import { areHoursEqual, HOURS_PRESETS, replaceDays } from './editHours';

/** A form field whose value is WeeklyHours or null: presets, then a row for each day. */
export function HoursField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const field = useField<WeeklyHours | null, Values, Output>(props);
  const hours = field.value;
  const sheet = useDisclosure();
  const [draft, setDraft] = useState<DayHoursDraft>({ weekdays: [], intervals: [] });
  const isCurrent = (other: WeeklyHours | null): boolean => areHoursEqual(other, hours);

  // Custom hours stay on offer, so that a stray tap on a preset loses nothing.
  const [customHours, setCustomHours] = useState<WeeklyHours | null>(null);
  const options = customHours
    ? [{ label: 'Custom', value: customHours }, ...HOURS_PRESETS]
    : HOURS_PRESETS;
  if (!options.some((option) => isCurrent(option.value))) setCustomHours(hours);

  function editDay(weekday: Weekday): void {
    setDraft({ weekdays: [weekday], intervals: hours?.[weekday] ?? [] });
    sheet.onOpen();
  }

  function applyDraft(): void {
    if (hours) field.onChange(replaceDays(hours, draft.weekdays, draft.intervals));
    sheet.onClose();
  }

  return (
    <FieldFrame
      {...props}
      hint={hours ? undefined : 'Pick the closest match, then adjust any day.'}
      errorMessage={field.errorMessage}
    >
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
        {options.map(({ label, value }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={isCurrent(value)}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
      {hours ? (
        <View className="rounded-md border border-divider">
          {WEEKDAYS.map((weekday, index) => (
            <Touchable
              key={weekday}
              onPress={() => editDay(weekday)}
              containerClassName={index > 0 ? 'border-t border-divider' : undefined}
              className="min-h-11 flex-row items-center gap-2 px-3.5 py-2"
            >
              <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                <Text variant="label" weight="medium">
                  {formatWeekday(weekday, 'weekday')}
                </Text>
                <Text
                  variant="label"
                  color={hours[weekday].length > 0 ? 'main' : 'subtle'}
                  className="grow text-right"
                >
                  {formatDayHours(hours[weekday])}
                </Text>
              </View>
              <Icon name="chevron-forward" size={16} color="subtle" />
            </Touchable>
          ))}
        </View>
      ) : null}
      <DayHoursSheet {...sheet} draft={draft} onChange={setDraft} onApply={applyDraft} />
    </FieldFrame>
  );
}
