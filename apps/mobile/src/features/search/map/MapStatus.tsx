import type { UseQueryResult } from '@tanstack/react-query';
import type { BusinessMap } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/theme';
import { Text } from '@/ui';

import { countActiveFilters, NO_FILTERS, type FilterProps } from '../filters';
import { FloatingButton } from '../components/FloatingButton';

interface MapStatusProps extends FilterProps {
  query: UseQueryResult<BusinessMap>;
  onSearchArea: (() => void) | null;
}

function StatusMessage({ message }: { message: string }): ReactNode {
  return (
    <View className="rounded-full bg-card px-4 py-2" style={SHADOWS.floating}>
      <Text variant="detail" weight="medium" color="secondary" aria-live="polite" numberOfLines={1}>
        {message}
      </Text>
    </View>
  );
}

export function MapStatus({
  query,
  filters,
  onFiltersChange,
  onSearchArea,
}: MapStatusProps): ReactNode {
  if (onSearchArea) {
    return (
      <FloatingButton
        variant="text"
        icon="refresh"
        label="Search this area"
        onPress={onSearchArea}
      />
    );
  }
  if (query.isError) {
    return (
      <FloatingButton
        variant="text"
        icon="refresh"
        label="That didn’t load. Retry"
        onPress={query.refetch}
      />
    );
  }
  if (!query.data || query.isPlaceholderData) return <StatusMessage message="Searching…" />;

  const { items, correctedQuery } = query.data;
  if (correctedQuery) return <StatusMessage message={`Showing results for ${correctedQuery}`} />;
  if (items.length > 0) return null;
  if (countActiveFilters(filters) === 0) return <StatusMessage message="No matches here" />;
  return (
    <FloatingButton
      variant="text"
      label="No matches. Clear filters"
      onPress={() => onFiltersChange(NO_FILTERS)}
    />
  );
}
