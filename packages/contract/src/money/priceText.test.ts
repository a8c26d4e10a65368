import { assert, constantFrom, integer, property, string } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getCurrencyExponent } from './currencies';
import { formatAmountInput, parsePrice } from './priceText';
import { MAX_PRICE, priceSchema } from './schemas';

const priceArbitrary = integer({ min: 0, max: MAX_PRICE });
const currencyArbitrary = constantFrom('USD', 'JPY', 'KWD', 'HUF');

describe('parsePrice', () => {
  it.each([
    ['25,95', 'EUR', 2595],
    ['25.95', 'EUR', 2595],
    ['19.99', 'USD', 1999],
    ['150.000', 'EUR', 15_000_000],
    ['150,000', 'EUR', 15_000_000],
    ['150 000', 'EUR', 15_000_000],
    ['1.234,50', 'EUR', 123_450],
    ['$1,234.50', 'USD', 123_450],
    ['10000', 'JPY', 10_000],
    ['99,999,900', 'USD', 9_999_990_000],
    ['1\u202f234,5 €', 'EUR', 123_450],
    ['CHF 1’234.50', 'CHF', 123_450],
    ['R$ 45,90', 'BRL', 4590],
    ['12,34,567', 'INR', 123_456_700],
    ['100,-', 'EUR', 10_000],
    ['￥１２，０００', 'JPY', 12_000],
    ['٢٥٫٥', 'EGP', 2550],
    ['.5', 'USD', 50],
    ['12.', 'USD', 1200],
    ['0', 'USD', 0],
    ['1500', 'HUF', 150_000],
    ['1,234.567', 'KWD', 1_234_567],
    ['  ', 'USD', null],
  ])('reads %s in %s as %s in any locale', (text, currency, amount) => {
    expect(parsePrice(text, currency, '.')).toEqual({ isValid: true, amount });
    expect(parsePrice(text, currency, ',')).toEqual({ isValid: true, amount });
  });

  it.each([
    ['.', 150_000],
    [',', 150_000_000],
  ])('reads 150.000 in KWD with the decimal separator "%s" as %i', (separator, amount) => {
    expect(parsePrice('150.000', 'KWD', separator)).toEqual({ isValid: true, amount });
  });

  it.each([
    ['-5', 'USD', 'The amount can’t be negative.'],
    ['5k', 'USD', 'Enter a number, such as 1500.'],
    ['50¢', 'USD', 'Enter a number, such as 1500.'],
    ['1e5', 'USD', 'Enter a number, such as 1500.'],
    ['10-20', 'USD', 'Enter a number, such as 1500.'],
    ['1.234.56', 'USD', 'Enter a number, such as 1500.'],
    ['12 34', 'USD', 'Enter a number, such as 1500.'],
    ['.', 'USD', 'Enter a number, such as 1500.'],
    ['0.125', 'USD', 'Use at most 2 decimal places.'],
    ['1234.567', 'USD', 'Use at most 2 decimal places.'],
    ['10.5', 'JPY', 'Enter a whole number.'],
    ['10000000000000', 'USD', 'That amount is too large.'],
  ])('rejects %s in %s', (text, currency, message) => {
    expect(parsePrice(text, currency, '.')).toEqual({ isValid: false, message });
  });

  it('reads back the text of formatAmountInput', () => {
    assert(
      property(
        priceArbitrary,
        currencyArbitrary,
        constantFrom('.', ','),
        (amount, currency, separator) => {
          const text = formatAmountInput(amount, getCurrencyExponent(currency), separator);
          expect(parsePrice(text, currency, separator)).toEqual({ isValid: true, amount });
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-DE', ','],
    ['de-CH', '.'],
    ['fr-FR', ','],
  ])('reads back a number formatted for %s', (locale, separator) => {
    assert(
      property(priceArbitrary, currencyArbitrary, (amount, currency) => {
        const exponent = getCurrencyExponent(currency);
        const text = (amount / 10 ** exponent).toLocaleString(locale, {
          maximumFractionDigits: exponent,
        });
        expect(parsePrice(text, currency, separator)).toEqual({ isValid: true, amount });
      }),
      { seed: 1 },
    );
  });

  it('returns a valid price or a message for any text', () => {
    const textArbitrary = string({ unit: constantFrom(...'0159., $-e') });
    assert(
      property(textArbitrary, currencyArbitrary, (text, currency) => {
        const result = parsePrice(text, currency, '.');
        return !result.isValid || priceSchema.nullable().safeParse(result.amount).success;
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it.each([
  ['HUF', 2],
  ['IDR', 2],
  ['COP', 2],
  ['XCG', 2],
  ['JPY', 0],
  ['KWD', 3],
])('gives %s the ISO 4217 exponent %i', (currency, expected) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});
