import { getDistanceMeters, type Coordinates, type Listing } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCity } from '@/features/cities';
import { formatDistance } from '@/lib';
import { MapThumbnail, Text, useDevicePosition } from '@/ui';

function describeLocation(
  listing: Listing,
  position: Coordinates | null,
  cityCenter: Coordinates | undefined,
): string {
  if (listing.locationSource === 'city') return 'The map shows the city centre.';

  const origin = position ?? cityCenter;
  if (!origin) return 'Approximate area';
  const distance = formatDistance(getDistanceMeters(origin, listing));
  return `Approximate area, ${distance} from ${position ? 'you' : 'the city centre'}`;
}

export function LocationSection({ listing }: { listing: Listing }): ReactNode {
  const position = useDevicePosition();
  const city = useCity(listing.cityId).data;
  return (
    <View className="gap-2 px-4">
      <Text role="heading" variant="heading">
        Location
      </Text>
      <MapThumbnail
        position={{ lat: listing.lat, lng: listing.lng }}
        isApproximate
        className="h-40"
      />
      <Text variant="meta" color="subtle">
        {describeLocation(listing, position, city)}
      </Text>
    </View>
  );
}
