import type { City } from '@townlane/contract';
import { useState, type ReactNode } from 'react';

import { useDeviceServices } from '@/device';
import { Button, Notice, usePositionRequest } from '@/ui';

import { useFindNearestCity } from '../hooks';

export function LocateCityButton({ onSelect }: { onSelect: (city: City) => void }): ReactNode {
  const { links } = useDeviceServices();
  const [isDenied, setIsDenied] = useState(false);
  const { isLocating, requestPosition } = usePositionRequest(() => setIsDenied(true));
  const findNearestCity = useFindNearestCity();

  function locateCity(): void {
    void requestPosition((position) =>
      findNearestCity.mutate(position, { onSuccess: (city) => onSelect(city) }),
    );
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="navigate"
        label="Use my location"
        isLoading={isLocating || findNearestCity.isPending}
        onPress={locateCity}
      />
      {isDenied ? (
        <Notice
          tone="warning"
          title="Location access is off"
          message="Choose your city from the list instead."
        >
          <Button
            variant="text"
            size="small"
            label="Open Settings"
            onPress={links.openSettings}
            className="-mb-2 -ml-4 self-start"
          />
        </Notice>
      ) : null}
    </>
  );
}
