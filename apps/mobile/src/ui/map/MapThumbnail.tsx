import type { Coordinates } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration } from '../media/Illustration';
import { Icon } from '../primitives/Icon';
import { useMaps } from './useMaps';

interface MapThumbnailProps {
  position: Coordinates;
  /** Draws an area instead of a pin. */
  isApproximate?: boolean;
  /** Sets the dimensions. */
  className: string;
}

export function MapThumbnail({
  position,
  isApproximate = false,
  className,
}: MapThumbnailProps): ReactNode {
  const maps = useMaps();
  const marker = isApproximate ? (
    <View className="aspect-square h-3/5 rounded-full bg-primary opacity-30" />
  ) : (
    <View className="pb-6">
      <Icon name="location" size={28} color="primary" />
    </View>
  );

  return (
    <View aria-hidden className={`overflow-hidden rounded-md bg-primaryTint ${className}`}>
      {maps ? (
        <maps.StaticMap camera={{ center: position, zoom: isApproximate ? 12.5 : 14 }} />
      ) : null}
      <View className="absolute inset-0 items-center justify-center">
        {maps ? marker : <Illustration name="worldMap" size="55%" />}
      </View>
    </View>
  );
}
