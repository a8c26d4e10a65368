import { formatInteger, METERS_PER_MILE, USES_MILES } from '@/lib';

/** A unit of the device's locale, for a value that is stored in a metric one. */
export interface LocalUnit {
  symbol: string;
  convertToMetric: (value: number) => number;
  convertFromMetric: (value: number) => number;
}

function createLocalUnit(symbol: string, metricPerUnit: number, storedDecimals: number): LocalUnit {
  return {
    symbol,
    convertToMetric: (value) => Number((value * metricPerUnit).toFixed(storedDecimals)),
    convertFromMetric: (value) => Math.round(value / metricPerUnit),
  };
}

const SQUARE_METERS_PER_SQUARE_FOOT = 0.09290304;

export const MILEAGE_UNIT = USES_MILES
  ? createLocalUnit('mi', METERS_PER_MILE / 1000, 0)
  : createLocalUnit('km', 1, 0);

// Two stored decimals let a whole number of square feet convert back unchanged.
export const AREA_UNIT = USES_MILES
  ? createLocalUnit('sq ft', SQUARE_METERS_PER_SQUARE_FOOT, 2)
  : createLocalUnit('m²', 1, 0);

export function formatMeasure(metricValue: number, unit: LocalUnit): string {
  return `${formatInteger(unit.convertFromMetric(metricValue))} ${unit.symbol}`;
}
