import type { DailyActivity } from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { formatDate, formatInteger } from '@/lib';
import { AdjustableView, Text } from '@/ui';

import { METRIC_LABELS, type Metric } from '../metrics';

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;

/** One bar a day. A tap or a sideways drag selects a day and shows its count. */
export function DailyChart({ days, metric }: { days: DailyActivity[]; metric: Metric }): ReactNode {
  const lastIndex = days.length - 1;
  const [width, setWidth] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const maxCount = Math.max(1, ...days.map((day) => day[metric]));
  const [firstDay] = days;
  const selectedDay = days[selectedIndex];
  if (!firstDay || !selectedDay) return null;

  function selectDayAt({ x }: { x: number }): void {
    setSelectedIndex(clamp(Math.floor((x / width) * days.length), 0, lastIndex));
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(selectDayAt);
  // Vertical drags belong to the screen's scroll view.
  const pan = Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onUpdate(selectDayAt);
  const selectionText = `${formatInteger(selectedDay[metric])} on ${formatDate(selectedDay.date, 'weekdayMonthDay')}`;

  return (
    <View className="gap-1.5">
      <GestureDetector gesture={Gesture.Race(tap, pan)}>
        <AdjustableView
          label={`${METRIC_LABELS[metric]} by day`}
          valueText={selectionText}
          index={selectedIndex}
          count={days.length}
          onIndexChange={setSelectedIndex}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          className="flex-row items-end"
          style={{ height: CHART_HEIGHT }}
        >
          {days.map((day, index) => (
            <View key={day.date} className="flex-1 items-center">
              <View
                className={`w-2/3 rounded-xs bg-primary ${index === selectedIndex ? 'opacity-100' : 'opacity-35'}`}
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (day[metric] / maxCount) * CHART_HEIGHT),
                }}
              />
            </View>
          ))}
        </AdjustableView>
      </GestureDetector>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" color="subtle">
          {formatDate(firstDay.date)}
        </Text>
        <Text variant="caption" weight="semibold" color="primary" className="shrink">
          {selectedIndex === lastIndex
            ? `${formatInteger(selectedDay[metric])} today`
            : selectionText}
        </Text>
      </View>
    </View>
  );
}
