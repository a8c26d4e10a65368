import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { Coordinates } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme';

import { convertToPosition } from './positions';

/** Stays mounted without a position, because a layer that is added later covers the markers. */
export function UserPositionLayers({ position }: { position: Coordinates | null }): ReactNode {
  const { colors } = useTheme();
  const features: GeoJSON.Feature[] = position
    ? [
        {
          type: 'Feature',
          geometry: { type: 'Point', coordinates: convertToPosition(position) },
          properties: {},
        },
      ]
    : [];

  return (
    <ShapeSource id="user-position" shape={{ type: 'FeatureCollection', features }}>
      <CircleLayer
        id="user-position-halo"
        style={{ circleRadius: 21, circleColor: colors.userPosition, circleOpacity: 0.2 }}
      />
      <CircleLayer
        id="user-position-dot"
        style={{
          circleRadius: 6,
          circleColor: colors.userPosition,
          circleStrokeWidth: 3,
          circleStrokeColor: colors.white,
        }}
      />
    </ShapeSource>
  );
}
