import { getDistanceMeters, type Coordinates } from '@townlane/contract';
import { useState } from 'react';

import type { MapCamera, PinMapProps } from '@/device';

// A form may round the position that it was given.
const SAME_POSITION_METERS = 2;

interface PinCamera {
  camera: MapCamera;
  /** Reports a position that the user chose on the map. */
  movePin: (position: Coordinates) => void;
}

/** A camera that follows a position set from outside, and stays when the user moves the pin. */
export function usePinCamera({ position, zoom, onPositionChange }: PinMapProps): PinCamera {
  const [camera, setCamera] = useState<MapCamera>({ center: position, zoom });
  const [previousPosition, setPreviousPosition] = useState(position);
  const [chosenPosition, setChosenPosition] = useState<Coordinates | null>(null);

  if (position.lat !== previousPosition.lat || position.lng !== previousPosition.lng) {
    const isChosenByUser =
      chosenPosition !== null && getDistanceMeters(position, chosenPosition) < SAME_POSITION_METERS;
    setPreviousPosition(position);
    setChosenPosition(null);
    if (!isChosenByUser) setCamera({ center: position, zoom });
  }

  function movePin(nextPosition: Coordinates): void {
    setChosenPosition(nextPosition);
    onPositionChange(nextPosition);
  }

  return { camera, movePin };
}
