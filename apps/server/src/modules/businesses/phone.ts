import type { City } from '@townlane/contract';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { createFieldError } from '../../ApiError';

interface ParsedPhone {
  /** E.164. */
  phone: string;
  formattedPhone: string;
}

/**
 * Reads a number as it is dialled in `countryCode`. Only its length is checked, because the
 * library's list of assigned prefixes lags behind the carriers.
 */
export function parsePhone(text: string, countryCode: string): ParsedPhone | null {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const number = parsePhoneNumberFromString(text, defaultCountry);
  if (!number?.isPossible()) return null;

  const nationalText = number.formatNational();
  const isDomestic =
    parsePhoneNumberFromString(nationalText, defaultCountry)?.number === number.number;
  return {
    phone: number.number,
    formattedPhone: isDomestic ? nationalText : number.formatInternational(),
  };
}

/** Like `parsePhone`, but an invalid number is an error of the field `phone`. */
export function parsePhoneField(text: string, city: City): ParsedPhone {
  const phone = parsePhone(text, city.countryCode);
  if (!phone) throw createFieldError('phone', 'Enter the full phone number, with its area code.');
  return phone;
}
