import {
  DEFAULT_STATISTICS_DAYS,
  STATISTICS_PERIOD_DAYS,
  type BusinessStatistics,
} from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatInteger } from '@/lib';
import {
  Badge,
  Card,
  QueryBoundary,
  SegmentedControl,
  Skeleton,
  Text,
  Touchable,
  useRefetchOnFocus,
} from '@/ui';

import { useStatistics } from '../hooks';
import { getChangeBadge, METRIC_LABELS, METRICS, type Metric } from '../metrics';
import { DailyChart } from './DailyChart';
import { SkeletonStatistics } from './DashboardSkeleton';

const PERIOD_OPTIONS = STATISTICS_PERIOD_DAYS.map((days) => ({ value: days, label: `${days} d` }));

interface StatisticsProps {
  statistics: BusinessStatistics;
  metric: Metric;
  onMetricChange: (metric: Metric) => void;
}

function Statistics({ statistics, metric, onMetricChange }: StatisticsProps): ReactNode {
  const previousCount = statistics.previous[metric];
  const changeBadge = getChangeBadge(statistics[metric], previousCount);
  return (
    <View className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="display">{formatInteger(statistics[metric])}</Text>
          {changeBadge ? <Badge {...changeBadge} /> : null}
        </View>
        <Text variant="caption" color="subtle">
          {formatInteger(previousCount)} in the {statistics.days} days before
        </Text>
      </View>
      <DailyChart key={statistics.days} days={statistics.daily} metric={metric} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-2 border-t border-divider pt-3">
        {METRICS.filter((otherMetric) => otherMetric !== metric).map((otherMetric) => (
          <Touchable
            key={otherMetric}
            accessibilityHint="Shows it in the chart"
            onPress={() => onMetricChange(otherMetric)}
            containerClassName="grow"
            className="min-h-11"
          >
            <Text variant="title">{formatInteger(statistics[otherMetric])}</Text>
            <Text variant="meta" color="subtle">
              {METRIC_LABELS[otherMetric]}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function StatisticsCard({ businessId }: { businessId: string }): ReactNode {
  const [days, setDays] = useState(DEFAULT_STATISTICS_DAYS);
  const [metric, setMetric] = useState<Metric>('views');
  const query = useStatistics(businessId, days);
  useRefetchOnFocus(query);

  return (
    <Card className="px-4 pb-4 pt-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-1">
        <Text role="heading" variant="meta" color="subtle" className="pb-0.5">
          {METRIC_LABELS[metric]}
        </Text>
        <SegmentedControl size="small" options={PERIOD_OPTIONS} value={days} onChange={setDays} />
      </View>
      <QueryBoundary
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonStatistics />
          </Skeleton>
        }
      >
        {(statistics) => (
          <Statistics statistics={statistics} metric={metric} onMetricChange={setMetric} />
        )}
      </QueryBoundary>
    </Card>
  );
}
