import { getCurrencyExponent } from './currencies';

// Constructing a NumberFormat is slow on Hermes.
const formatCache = new Map<string, Intl.NumberFormat>();

/** Formats `price` minor units, without the fraction of a whole amount: "$1,850", "$19.90". */
export function formatLocalizedPrice(price: number, currency: string, locale: string): string {
  const exponent = getCurrencyExponent(currency);
  const minorUnitsPerMajor = 10 ** exponent;
  const fractionDigits = price % minorUnitsPerMajor === 0 ? 0 : exponent;

  const cacheKey = `${locale}:${currency}:${fractionDigits}`;
  let format = formatCache.get(cacheKey);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatCache.set(cacheKey, format);
  }
  return format.format(price / minorUnitsPerMajor);
}
