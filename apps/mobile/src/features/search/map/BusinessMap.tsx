import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceServices, type MapComponents, type MapMarker } from '@/device';
import { IconButton, useBackButton, useDevicePosition, usePositionRequest } from '@/ui';

import type { ResultsProps } from '../components/resultsProps';
import { ViewToggle } from '../components/ViewToggle';
import { fitCamera } from './mapGeometry';
import { MapHeader } from './MapHeader';
import { MapStatus } from './MapStatus';
import { createMarker, getMarkerId, isSeparable } from './markers';
import { PreviewSheet } from './PreviewSheet';
import { useMapCamera } from './useMapCamera';
import { useMapSearch } from './useMapSearch';

const MAX_CLUSTER_ZOOM = 18;
const NEIGHBORHOOD_ZOOM = 13.5;

interface BusinessMapProps extends ResultsProps, Pick<MapComponents, 'MapView'> {
  header: ReactNode;
}

export function BusinessMap({ MapView, header, ...props }: BusinessMapProps): ReactNode {
  const { text, filters, onViewChange } = props;
  const { haptics } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const size = useWindowDimensions();
  const userPosition = useDevicePosition();
  const { isLocating, requestPosition } = usePositionRequest();
  const [camera, setCamera] = useMapCamera(text, filters);
  const { query, searchedRegion, searchArea, handleRegionChange } = useMapSearch(text, props);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [previewHeight, setPreviewHeight] = useState(0);

  const clusters = query.data?.items;
  const markers = useMemo(() => clusters?.map(createMarker) ?? [], [clusters]);
  const selectedCluster = clusters?.find((cluster) => getMarkerId(cluster) === selectedId);
  const bottomInset = Math.max(insets.bottom, selectedCluster ? previewHeight : 0);

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelectedId(null);
  }

  useBackButton(useIsFocused(), selectedCluster ? clearSelection : () => onViewChange('list'));

  function handleMarkerPress(marker: MapMarker): void {
    clearSelection();
    haptics.playSelection();
    const cluster = clusters?.find((candidate) => getMarkerId(candidate) === marker.id);
    const canZoomIn = Math.round(searchedRegion?.zoom ?? 0) < MAX_CLUSTER_ZOOM;
    if (cluster && canZoomIn && isSeparable(cluster)) {
      setCamera(fitCamera(cluster.bounds, size, MAX_CLUSTER_ZOOM));
    } else {
      setSelectedId(marker.id);
    }
  }

  return (
    <View className="flex-1 overflow-hidden bg-page">
      <View className="absolute inset-0">
        <MapView
          camera={camera}
          markers={markers}
          selectedMarkerId={selectedId}
          userPosition={userPosition}
          bottomInset={bottomInset}
          onMarkerPress={handleMarkerPress}
          onMapPress={clearSelection}
          onRegionChange={handleRegionChange}
        />
      </View>
      <MapHeader>{header}</MapHeader>
      <View pointerEvents="box-none" className="items-center px-4">
        <MapStatus {...props} query={query} onSearchArea={searchArea} />
      </View>
      <ViewToggle targetView="list" bottomInset={bottomInset} onViewChange={onViewChange}>
        <IconButton
          variant="card"
          icon={isLocating ? 'navigate-outline' : 'navigate'}
          color="primary"
          label="Show my location"
          onPress={() =>
            requestPosition((center) => setCamera({ center, zoom: NEIGHBORHOOD_ZOOM }))
          }
        />
      </ViewToggle>
      {selectedCluster ? (
        <PreviewSheet
          {...props}
          cluster={selectedCluster}
          onHeightChange={setPreviewHeight}
          onClose={clearSelection}
        />
      ) : null}
    </View>
  );
}
