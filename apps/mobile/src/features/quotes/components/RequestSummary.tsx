import type { QuoteRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { Badge, Cover, getIllustrationName, Text, type BadgeProps } from '@/ui';

import { formatRequestFacts } from '../formatQuotes';

interface RequestSummaryProps {
  request: QuoteRequest;
  badge?: BadgeProps;
}

export function RequestSummary({ request, badge }: RequestSummaryProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {hasLargeText ? null : (
        <Cover
          url={request.photoUrls[0]}
          illustration={getIllustrationName(request.categoryIcon)}
          gradientKey={request.id}
          className="size-16 rounded-md"
        />
      )}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {request.title}
        </Text>
        <Text variant="meta" color="subtle">
          {formatRequestFacts(request)}
        </Text>
        {badge ? <Badge {...badge} className="mt-1" /> : null}
      </View>
    </View>
  );
}
