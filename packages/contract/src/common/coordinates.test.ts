import { assert, double, property, record } from 'fast-check';
import { expect, it } from 'vitest';

import { getDistanceMeters, roundCoordinates } from './coordinates';

const pointArbitrary = record({
  lat: double({ min: -80, max: 80, noNaN: true }),
  lng: double({ min: -179, max: 179, noNaN: true }),
});

it('measures London to Paris as 344 km', () => {
  const meters = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(meters / 1000)).toBe(344);
});

it('rounds a point by at most half the diagonal of a 500 m cell', () => {
  assert(
    property(pointArbitrary, (point) => {
      expect(getDistanceMeters(point, roundCoordinates(point))).toBeLessThan(356);
    }),
    { seed: 1 },
  );
});

it('leaves a rounded point unchanged', () => {
  assert(
    property(pointArbitrary, (point) => {
      const roundedPoint = roundCoordinates(point);
      expect(getDistanceMeters(roundedPoint, roundCoordinates(roundedPoint))).toBe(0);
    }),
    { seed: 1 },
  );
});
