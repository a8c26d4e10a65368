import type { EmptyCity } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSetCurrentCity } from '@/features/cities';
import { formatCappedCount, formatDistance } from '@/lib';
import { IconCircle, Row, RowGroup, SectionHeader } from '@/ui';

const SHOWN_CITY_COUNT = 3;

function formatBusinessCount(count: number): string {
  return count === 0 ? 'No businesses yet' : formatCappedCount(count, 'business', 'businesses');
}

export function NearbyCitiesSection({ cities }: { cities: EmptyCity['nearbyCities'] }): ReactNode {
  const setCurrentCity = useSetCurrentCity();
  if (cities.length === 0) return null;
  return (
    <View className="gap-1 px-4">
      <SectionHeader variant="title" title="Nearby cities" />
      <RowGroup>
        {cities.slice(0, SHOWN_CITY_COUNT).map((city) => (
          <Row
            key={city.id}
            label={city.name}
            description={`${formatDistance(city.distanceMeters)} · ${formatBusinessCount(city.businessCount)}`}
            leading={<IconCircle icon="location" />}
            onPress={() => setCurrentCity(city)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
