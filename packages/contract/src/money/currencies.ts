import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** The ISO 4217 number of decimal places. Intl disagrees for HUF, IDR, COP and others. */
  exponent: number;
}

// The other codes that start with X are metals, accounting units and test values.
const REGIONAL_CURRENCY_CODES = ['XAF', 'XCD', 'XOF', 'XPF'];

export const CURRENCIES: readonly Currency[] = [
  ...isoCurrencies
    .filter(({ code }) => !code.startsWith('X') || REGIONAL_CURRENCY_CODES.includes(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, exponent: digits })),
  // Missing from currency-codes 2.2.
  { code: 'XCG', name: 'Caribbean Guilder', exponent: 2 },
];

const exponentsByCode = new Map(CURRENCIES.map(({ code, exponent }) => [code, exponent]));

export function isCurrencyCode(code: string): boolean {
  return exponentsByCode.has(code);
}

export function getCurrencyExponent(currency: string): number {
  const exponent = exponentsByCode.get(currency);
  if (exponent === undefined)
    throw new Error(`currency must be an ISO 4217 code, received "${currency}"`);
  return exponent;
}
