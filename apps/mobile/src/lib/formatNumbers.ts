import { MAX_EXACT_COUNT } from '@townlane/contract';

import { LOCALE, USES_MILES } from './locale';

export const METERS_PER_MILE = 1609.344;

const integerFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(LOCALE, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1,000+" for a `value` past `max`. */
export function formatCappedInteger(value: number, max = MAX_EXACT_COUNT): string {
  return value > max ? `${formatInteger(max)}+` : formatInteger(value);
}

/** One decimal place, as in a rating of "3.0". */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** "1 review", "1,284 reviews". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** For a count that the server stops past MAX_EXACT_COUNT: "1,000+ results". */
export function formatCappedCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  if (count > MAX_EXACT_COUNT) return `${formatCappedInteger(count)} ${plural}`;
  return formatCount(count, singular, plural);
}

export function formatDistance(meters: number): string {
  const distance = meters / (USES_MILES ? METERS_PER_MILE : 1000);
  const amount = distance < 10 ? formatDecimal(Math.max(distance, 0.1)) : formatInteger(distance);
  return `${amount} ${USES_MILES ? 'mi' : 'km'}`;
}

/** "New (4)", or "New" for a count of 0. */
export function appendCount(label: string, count: number): string {
  return count === 0 ? label : `${label} (${formatCappedInteger(count)})`;
}
