import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useCurrentCity } from '@/features/cities';
import { hrefs } from '@/lib';
import { EmptyState } from '@/ui';

import { countActiveFilters, NO_FILTERS, type FilterProps } from '../filters';

interface NoResultsProps extends FilterProps {
  text: string;
  onClearText: () => void;
}

export function NoResults({
  text,
  filters,
  onFiltersChange,
  onClearText,
}: NoResultsProps): ReactNode {
  const city = useCurrentCity();
  const guardWrite = useWriteGuard();

  if (countActiveFilters(filters) > 0) {
    return (
      <EmptyState
        illustration="magnifier"
        title="No businesses match"
        message={`Clear the filters to search all of ${city.name}.`}
        action={{ label: 'Clear filters', onPress: () => onFiltersChange(NO_FILTERS) }}
      />
    );
  }
  if (text) {
    return (
      <EmptyState
        illustration="magnifier"
        title="No businesses match"
        message="Try fewer or broader words, or look under Listings."
        action={{ label: 'Start over', onPress: onClearText }}
      />
    );
  }
  return (
    <EmptyState
      illustration="store"
      title={`No businesses in ${city.name} yet`}
      message="Own one? List it for free and be the first that neighbours find."
      action={{
        label: 'Register business',
        onPress: () => guardWrite(() => router.navigate(hrefs.newBusiness)),
      }}
    />
  );
}
