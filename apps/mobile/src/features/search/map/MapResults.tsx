import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { MapPlaceholder, Screen, useBackButton, useMaps } from '@/ui';

import type { ResultsProps } from '../components/resultsProps';
import { ViewToggle } from '../components/ViewToggle';
import { BusinessMap } from './BusinessMap';

export function MapResults(props: ResultsProps & { header: ReactNode }): ReactNode {
  const { header, onViewChange } = props;
  const maps = useMaps();
  useBackButton(useIsFocused() && !maps, () => onViewChange('list'));

  if (maps) return <BusinessMap {...props} MapView={maps.MapView} />;
  return (
    <Screen header={header} offlineMessage="You’re offline.">
      <MapPlaceholder message="Your results are still in the list." />
      <ViewToggle targetView="list" onViewChange={onViewChange} />
    </Screen>
  );
}
