import type { CityEvent } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExternalApps } from '@/device';
import { MapThumbnail, SectionHeader, Text } from '@/ui';

export function VenueSection({ event }: { event: CityEvent }): ReactNode {
  const { openDirections } = useExternalApps();
  const isApproximate = event.locationPrecision !== 'address';
  return (
    <View>
      <SectionHeader
        title="Getting there"
        actionLabel="Directions"
        onAction={() => openDirections(event)}
      />
      <MapThumbnail
        position={{ lat: event.lat, lng: event.lng }}
        isApproximate={isApproximate}
        className="h-40"
      />
      {isApproximate ? (
        <Text variant="meta" color="subtle" className="mt-2">
          The map shows the approximate area.
        </Text>
      ) : null}
    </View>
  );
}
