import { MAX_INTERVALS_PER_DAY, type OpeningInterval } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, DateTimeInput, FieldFrame, FieldRow } from '@/ui';

import { appendInterval } from './editHours';

interface IntervalRowProps {
  interval: OpeningInterval;
  isAfterBreak: boolean;
  onChange: (interval: OpeningInterval) => void;
}

function IntervalRow({ interval, isAfterBreak, onChange }: IntervalRowProps): ReactNode {
  const openLabel = isAfterBreak ? 'Reopens' : 'Opens';
  // A time picker has no 24:00.
  const closeTime = interval.close === '24:00' ? '00:00' : interval.close;
  return (
    <FieldRow>
      <FieldFrame label={openLabel}>
        <DateTimeInput
          mode="time"
          label={openLabel}
          value={interval.open}
          onChange={(open) => onChange({ ...interval, open })}
        />
      </FieldFrame>
      <FieldFrame label={closeTime < interval.open ? 'Closes next day' : 'Closes'}>
        <DateTimeInput
          mode="time"
          label="Closes"
          value={closeTime}
          onChange={(close) => onChange({ ...interval, close })}
        />
      </FieldFrame>
    </FieldRow>
  );
}

interface IntervalInputsProps {
  intervals: OpeningInterval[];
  onChange: (intervals: OpeningInterval[]) => void;
}

export function IntervalInputs({ intervals, onChange }: IntervalInputsProps): ReactNode {
  function replaceInterval(changedIndex: number, changed: OpeningInterval): void {
    onChange(intervals.map((interval, index) => (index === changedIndex ? changed : interval)));
  }

  return (
    <View className="gap-3">
      {intervals.map((interval, index) => (
        <IntervalRow
          key={index}
          interval={interval}
          isAfterBreak={index > 0}
          onChange={(changed) => replaceInterval(index, changed)}
        />
      ))}
      <View className="flex-row flex-wrap justify-between">
        {intervals.length < MAX_INTERVALS_PER_DAY ? (
          <Button
            variant="tinted"
            size="small"
            icon="add"
            label="Add hours"
            onPress={() => onChange(appendInterval(intervals))}
          />
        ) : null}
        {intervals.length > 1 ? (
          <Button
            variant="destructiveText"
            size="small"
            label="Remove last"
            onPress={() => onChange(intervals.slice(0, -1))}
          />
        ) : null}
      </View>
    </View>
  );
}
