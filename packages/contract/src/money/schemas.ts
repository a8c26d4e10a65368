import { z } from 'zod';

import { isCurrencyCode } from './currencies';

/** In minor units. A double holds 15 decimal digits exactly. */
export const MAX_PRICE = 999_999_999_999_999;

export const PRICE_MESSAGES = {
  missing: 'Enter an amount.',
  negative: 'The amount can’t be negative.',
  tooLarge: 'That amount is too large.',
};

/** An amount in minor units. */
export const priceSchema = z
  .number(PRICE_MESSAGES.missing)
  .min(0, PRICE_MESSAGES.negative)
  .max(MAX_PRICE, PRICE_MESSAGES.tooLarge)
  .int('That amount has too many decimal places.');

export const currencySchema = z
  .string('Choose a currency.')
  .toUpperCase()
  .refine(isCurrencyCode, 'Choose a currency.');
