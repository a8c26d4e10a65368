import { dropExpiredListings } from '@/features/listings/expiry';
import { AREA_UNIT, MILEAGE_UNIT } from '@/features/listings/units';
import { formatPrice } from '@/lib';

it.each([
  [185_000, 'USD', '$1,850'],
  [1990, 'USD', '$19.90'],
  [10_000, 'JPY', '¥10,000'],
  [150_050, 'HUF', 'HUF\u00a01,500.50'],
  [1250, 'KWD', 'KWD\u00a01.250'],
  [999_999_999_999_999, 'USD', '$9,999,999,999,999.99'],
])('formats %i minor units of %s as %s', (price, currency, expected) => {
  expect(formatPrice(price, currency)).toBe(expected);
});

it.each([MILEAGE_UNIT, AREA_UNIT])(
  'converts whole $symbol to metric and back unchanged',
  (unit) => {
    const values = Array.from({ length: 5000 }, (_, index) => index);

    expect(values.map(unit.convertToMetric).map(unit.convertFromMetric)).toEqual(values);
  },
);

it('removes the listings that expired in the cache', () => {
  const liveListing = { expiresAt: '2027-03-01T00:00:01Z' };
  const page = { items: [{ expiresAt: '2027-03-01T00:00:00Z' }, liveListing], nextCursor: null };

  expect(dropExpiredListings(page, new Date('2027-03-01T00:00:00Z')).items).toEqual([liveListing]);
});
