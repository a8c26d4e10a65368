import type { City, Coordinates } from '@townlane/contract';

import { foldName } from '../cities';
import { normalizePostcode, parseHouseNumber, type HouseNumber } from '../geocoding';
import type { Rejection } from './ImportReport';
import { parsePoint } from './parsePoint';
import type { AddressColumn } from './readAddressRows';

const MAX_STREET_NAME_LENGTH = 150;
const MAX_POSTCODE_LENGTH = 10;
const ZIP_CODE_LENGTH = 5;

export interface Address extends Coordinates {
  streetName: string;
  number: HouseNumber;
  postcode: string;
}

/** Accepts "Providence", "PROVIDENCE, RI" and "City of Providence". */
function isCityName(text: string, cityNames: Set<string>): boolean {
  const name = foldName(text.replace(/[,(].*/, ''));
  return cityNames.has(name) || cityNames.has(name.replace(/^(city|town|village) of /, ''));
}

/** Suggestions show the name, so "MERIDIAN AVE NW" becomes "Meridian Ave NW". */
function formatStreetName(text: string): string {
  const name = text.replace(/\s+/g, ' ');
  if (name !== name.toUpperCase()) return name;
  return name.replace(/([\p{L}\d])([\p{L}\d]+)/gu, (word, initial: string, rest: string) =>
    /^([NS][EW]|[IVX]+)$/.test(word) ? word : initial + rest.toLowerCase(),
  );
}

function parsePostcode(text: string, city: City): string {
  const postcode = normalizePostcode(text);
  if (postcode.length > MAX_POSTCODE_LENGTH) return '';
  if (city.countryCode !== 'US' || postcode === '') return postcode;
  // Spreadsheets drop the leading zero of a ZIP code.
  return postcode.padStart(ZIP_CODE_LENGTH, '0').slice(0, ZIP_CODE_LENGTH);
}

/** Undoes a spreadsheet's formatting of an integer: "2653.0" and "2,653" become "2653". */
function removeNumberFormat(text: string): string {
  return text
    .replace(/^([\d.,'\s]+)[.,]0{1,2}$/, '$1')
    .replace(/^(\d{1,2})[.,'\s](\d{3})$/, '$1$2');
}

/** `cityNames` holds the folded names that mean `city`. */
export function parseAddressRow(
  values: Record<AddressColumn, string>,
  city: City,
  cityNames: Set<string>,
): Address | Rejection {
  if (values.city !== '' && !isCityName(values.city, cityNames)) {
    return { reason: 'names another city', value: values.city };
  }
  if (values.street === '') return { reason: 'no street' };
  if (values.street.length > MAX_STREET_NAME_LENGTH) {
    return { reason: `street is longer than ${MAX_STREET_NAME_LENGTH} characters` };
  }
  const number = parseHouseNumber(removeNumberFormat(values.number));
  if (!number) return { reason: 'no house number', value: values.number };

  const point = parsePoint(city, values.lat, values.lng);
  if ('reason' in point) return point;

  return {
    streetName: formatStreetName(values.street),
    number,
    postcode: parsePostcode(removeNumberFormat(values.postcode), city),
    ...point,
  };
}
