import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { ReactNode } from 'react';

import type { MapMarker, MapViewProps } from '@/device';
import { useTheme } from '@/theme';

import darkSelectedChip from '../../../assets/map/rating-chip-dark-selected.png';
import darkChip from '../../../assets/map/rating-chip-dark.png';
import lightSelectedChip from '../../../assets/map/rating-chip-light-selected.png';
import lightChip from '../../../assets/map/rating-chip-light.png';
import { convertToPosition } from './positions';

const CHIP_IMAGE_SCALE = 3;
const CHIP_IMAGES = {
  lightChip: { image: lightChip, scale: CHIP_IMAGE_SCALE },
  lightSelectedChip: { image: lightSelectedChip, scale: CHIP_IMAGE_SCALE },
  darkChip: { image: darkChip, scale: CHIP_IMAGE_SCALE },
  darkSelectedChip: { image: darkSelectedChip, scale: CHIP_IMAGE_SCALE },
};

// A layer can use only the fonts that Mapbox serves.
const LABEL_STYLE = {
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textSize: 14,
  textAllowOverlap: true,
};

type MarkerLayersProps = Pick<MapViewProps, 'markers' | 'selectedMarkerId' | 'onMarkerPress'>;

function describeMarker({ count, ratingLabel }: MapMarker): { kind: string; label: string } {
  if (count > 1) return { kind: 'cluster', label: String(count) };
  return ratingLabel ? { kind: 'rated', label: ratingLabel } : { kind: 'unrated', label: '' };
}

export function MarkerLayers({
  markers,
  selectedMarkerId,
  onMarkerPress,
}: MarkerLayersProps): ReactNode {
  const { colors, isDark } = useTheme();
  const scheme = isDark ? 'dark' : 'light';
  const features = markers.map((marker, index): GeoJSON.Feature => {
    const isSelected = marker.id === selectedMarkerId;
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: convertToPosition(marker) },
      properties: {
        ...describeMarker(marker),
        markerId: marker.id,
        isSelected,
        sortKey: isSelected ? markers.length : index,
      },
    };
  });

  function handlePress(event: { features: GeoJSON.Feature[] }): void {
    const pressedId = event.features[0]?.properties?.markerId;
    const marker = markers.find(({ id }) => id === pressedId);
    if (marker) onMarkerPress(marker);
  }

  return (
    <>
      <Images images={CHIP_IMAGES} />
      <ShapeSource
        id="markers"
        shape={{ type: 'FeatureCollection', features }}
        onPress={handlePress}
      >
        <CircleLayer
          id="unrated-markers"
          filter={['==', ['get', 'kind'], 'unrated']}
          style={{
            circleRadius: 5,
            circleColor: ['case', ['get', 'isSelected'], colors.onPrimary, colors.primary],
            circleStrokeWidth: ['case', ['get', 'isSelected'], 12, 8],
            circleStrokeColor: ['case', ['get', 'isSelected'], colors.primary, colors.thumb],
          }}
        />
        <CircleLayer
          id="clusters"
          filter={['==', ['get', 'kind'], 'cluster']}
          style={{
            circleRadius: 18,
            circleColor: colors.primary,
            circleStrokeWidth: 6,
            circleStrokeColor: colors.primary,
            circleStrokeOpacity: 0.25,
          }}
        />
        <SymbolLayer
          id="cluster-counts"
          filter={['==', ['get', 'kind'], 'cluster']}
          style={{ ...LABEL_STYLE, textField: ['get', 'label'], textColor: colors.onPrimary }}
        />
        <SymbolLayer
          id="rated-markers"
          filter={['==', ['get', 'kind'], 'rated']}
          style={{
            ...LABEL_STYLE,
            // With a sort key each chip is drawn with its own label, and covers those beneath it.
            symbolSortKey: ['get', 'sortKey'],
            iconImage: ['case', ['get', 'isSelected'], `${scheme}SelectedChip`, `${scheme}Chip`],
            iconAllowOverlap: true,
            textField: ['get', 'label'],
            // In ems, clear of the star in the image.
            textOffset: [0.6, 0],
            textColor: ['case', ['get', 'isSelected'], colors.onPrimary, colors.main],
          }}
        />
      </ShapeSource>
    </>
  );
}
