import { getRegion } from '@townlane/dev/device/mapViewport';
import { mergeBounds } from '@townlane/contract';

import { fitCamera, normalizeBounds } from '@/features/search/map/mapGeometry';

const SIZE = { width: 390, height: 844 };

it.each([
  ['tall bounds in the far north', { north: 69.8, south: 69.5, east: 18.96, west: 18.95 }],
  ['wide bounds on the equator', { north: 0.01, south: 0, east: -78.3, west: -78.6 }],
])('fits %s into the view', (_description, bounds) => {
  const region = getRegion(fitCamera(bounds, SIZE, 15), SIZE);

  expect(mergeBounds(region.bounds, bounds)).toEqual(region.bounds);
});

it('stops at the highest zoom for a single point', () => {
  const camera = fitCamera({ north: 41, south: 41, east: -87, west: -87 }, SIZE, 15);

  expect(camera).toEqual({ center: { lat: 41, lng: -87 }, zoom: 15 });
});

it.each([
  [
    { west: 179, east: 181 },
    { west: 179, east: -179 },
  ],
  [
    { west: -448, east: -447 },
    { west: -88, east: -87 },
  ],
  [
    { west: -300, east: 200 },
    { west: -180, east: 180 },
  ],
])('normalizes %j to %j', (longitudes, expected) => {
  expect(normalizeBounds({ north: 1, south: 0, ...longitudes })).toMatchObject(expected);
});
