import {
  getLocalDate,
  getLocalTime,
  getPeriodDurationMs,
  parseLocalDateTime,
  type Period,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { DateTimeInput, FieldFrame, useField } from '@/ui';

interface TimestampInputProps {
  label: string;
  hint?: string;
  value: string;
  timeZone: string;
  errorMessage: string | undefined;
  onChange: (timestamp: string) => void;
}

function TimestampInput({
  value,
  timeZone,
  onChange,
  ...frameProps
}: TimestampInputProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const date = getLocalDate(value, timeZone);
  const time = getLocalTime(value, timeZone);
  const hasError = Boolean(frameProps.errorMessage);

  function changeWallClock(newDate: string, newTime: string): void {
    onChange(parseLocalDateTime(newDate, newTime, timeZone).toISOString());
  }

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row flex-wrap gap-2">
        <View className={hasLargeText ? 'w-full' : 'grow basis-44'}>
          <DateTimeInput
            label={`${frameProps.label} date`}
            mode="date"
            value={date}
            hasError={hasError}
            onChange={(newDate) => changeWallClock(newDate, time)}
          />
        </View>
        <View className="grow basis-40">
          <DateTimeInput
            label={`${frameProps.label} time`}
            mode="time"
            value={time}
            hasError={hasError}
            onChange={(newTime) => changeWallClock(date, newTime)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

interface PeriodFieldsProps<Values extends Period, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  cityName: string;
  timeZone: string;
}

/** The `startsAt` and `endsAt` timestamps of a form, entered as the city's wall-clock time. */
export function PeriodFields<Values extends Period, Output>({
  form,
  cityName,
  timeZone,
}: PeriodFieldsProps<Values, Output>): ReactNode {
  const start = useField<string, Values, Output>({ form, name: 'startsAt' as FieldPath<Values> });
  const end = useField<string, Values, Output>({ form, name: 'endsAt' as FieldPath<Values> });

  /** A start that passes the end moves the end along, as in a calendar app. */
  function changeStart(startsAt: string): void {
    const durationMs = getPeriodDurationMs({ startsAt: start.value, endsAt: end.value });
    const passesEnd = durationMs > 0 && startsAt >= end.value;
    start.onChange(startsAt);
    // Setting an unchanged end validates it again.
    end.onChange(passesEnd ? new Date(Date.parse(startsAt) + durationMs).toISOString() : end.value);
  }

  return (
    <>
      <TimestampInput {...start} label="Start" timeZone={timeZone} onChange={changeStart} />
      <TimestampInput
        {...end}
        label="End"
        timeZone={timeZone}
        hint={`All times are ${cityName} time.`}
      />
    </>
  );
}
