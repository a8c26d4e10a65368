import type { City, CityListItem } from '@townlane/contract';
import type { ReactNode } from 'react';

import { formatCappedCount, useDebouncedValue } from '@/lib';
import { EmptyState, IconCircle, QueryBoundary, Row, Skeleton, SkeletonRow } from '@/ui';

import { useCitySearch } from '../hooks';

interface CityResultsProps {
  searchText: string;
  selectedCityId: number | undefined;
  onSelect: (city: City) => void;
}

function CityResultsSkeleton(): ReactNode {
  return (
    <Skeleton count={8} className="px-4">
      <SkeletonRow imageClassName="size-10 rounded-full" className="h-[62px]" />
    </Skeleton>
  );
}

function formatBusinessCount({ businessCount }: CityListItem): string | undefined {
  return businessCount > 0 ? formatCappedCount(businessCount, 'business', 'businesses') : undefined;
}

export function CityResults({ searchText, selectedCityId, onSelect }: CityResultsProps): ReactNode {
  const query = useCitySearch(useDebouncedValue(searchText.trim()));
  return (
    <QueryBoundary query={query} skeleton={<CityResultsSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            illustration="worldMap"
            title="No city by that name"
            message="Check the spelling, or try the nearest larger town."
          />
        ) : (
          items.map((city) => (
            <Row
              key={city.id}
              label={city.name}
              description={[city.region, city.country].filter(Boolean).join(', ')}
              leading={<IconCircle icon={city.id === selectedCityId ? 'checkmark' : 'location'} />}
              badgeLabel={formatBusinessCount(city)}
              trailing={null}
              onPress={() => onSelect(city)}
            />
          ))
        )
      }
    </QueryBoundary>
  );
}
