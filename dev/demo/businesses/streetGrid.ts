import type { Coordinates } from '@townlane/contract';

// Chicago numbers its houses from State and Madison, at 800 to the mile.
const GRID_ORIGIN: Coordinates = { lat: 41.8819, lng: -87.6283 };
const LATITUDE_PER_NUMBER = 0.0145 / 800;
const LONGITUDE_PER_NUMBER = -0.0197 / 800;

/** The street point nearest to a North or West Side address such as "1840 N Halsted St". */
export function locateGridAddress(
  streets: { name: string; points: Coordinates[] }[],
  address: string,
): Coordinates {
  const houseNumber = Number.parseInt(address, 10);
  const streetName = address.slice(address.indexOf(' ') + 1);

  function getGridError(point: Coordinates): number {
    return streetName.startsWith('N ')
      ? Math.abs(GRID_ORIGIN.lat + houseNumber * LATITUDE_PER_NUMBER - point.lat)
      : Math.abs(GRID_ORIGIN.lng + houseNumber * LONGITUDE_PER_NUMBER - point.lng);
  }

  const points = streets.find((street) => street.name === streetName)?.points ?? [];
  const [point] = points.toSorted((first, second) => getGridError(first) - getGridError(second));
  if (!point) throw new Error(`No bundled street has the name "${streetName}"`);
  return point;
}
