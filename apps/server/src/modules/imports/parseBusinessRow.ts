import {
  BUSINESS_NAME_LIMITS,
  businessFieldsSchema,
  DESCRIPTION_LIMITS,
  type Business,
  type City,
  type Coordinates,
} from '@townlane/contract';

import { parsePhone } from '../businesses';
import type { CategoryIndex } from './CategoryIndex';
import type { Rejection } from './ImportReport';
import { parseOpeningHours } from './parseOpeningHours';
import { parsePoint } from './parsePoint';
import type { BusinessColumn } from './readBusinessRows';

const FIELD_SCHEMAS = businessFieldsSchema.shape;
// The phone library also finds digits in other text, such as a spreadsheet's "4.93E+11".
const PHONE_PATTERN = /^(tel\W*|')?[+(\d][\d\s()./+\p{Dash}]*((ext\.?|x)\s*\d+)?$/iu;

type BusinessValues = Record<BusinessColumn, string>;
type ContactDetails = Pick<Business, 'phone' | 'formattedPhone' | 'website'>;

export interface SourceBusiness
  extends ContactDetails, Pick<Business, 'name' | 'categoryId' | 'description' | 'hours'> {
  /** At least one of `address` and `point` is set. */
  address: string | null;
  point: Coordinates | null;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A geocoder's label, "Name, Street, City, Postcode, Country", becomes "Street, City". */
function formatAddress(text: string, name: string, city: City): string {
  const parts = text
    .split(/[,\r\n]/)
    .map((part) => collapseWhitespace(part).trim())
    .filter((part) => part !== '');
  // A business can be named after its street address.
  if (parts[0] !== name || /\d/.test(name)) return parts.join(', ');

  const cityIndex = parts.lastIndexOf(city.name);
  return parts.slice(1, cityIndex > 0 ? cityIndex + 1 : undefined).join(', ');
}

/** OSM's "italian;ice_cream" becomes "Cuisine: Italian, Ice cream". */
function describeCuisine(text: string): string {
  const labels = text
    .split(/[;,]/)
    .map((value) => value.trim().replaceAll('_', ' '))
    .filter((label) => label !== '')
    .map((label) => label.replace(/^./u, (initial) => initial.toUpperCase()));
  return labels.length > 0 ? `Cuisine: ${labels.join(', ')}` : '';
}

/** Takes the first of several values. An invalid one becomes null. */
function parseContactDetails(values: BusinessValues, city: City): ContactDetails {
  const phoneText = values.phone.replace(/[;,].*|(?<=^\d+)\.0+$/s, '').trim();
  const phone = PHONE_PATTERN.test(phoneText) ? parsePhone(phoneText, city.countryCode) : null;
  const websiteText = values.website.replace(/;\s*(https?:|www\.).*/s, '');
  return {
    phone: phone?.phone ?? null,
    formattedPhone: phone?.formattedPhone ?? null,
    website: FIELD_SCHEMAS.website.safeParse(websiteText).data ?? null,
  };
}

export function parseBusinessRow(
  values: BusinessValues,
  city: City,
  categories: CategoryIndex,
): SourceBusiness | Rejection {
  const name = collapseWhitespace(values.name);
  if (name === '') return { reason: 'no name' };
  if (!FIELD_SCHEMAS.name.safeParse(name).success) {
    const { min, max } = BUSINESS_NAME_LIMITS;
    return { reason: `name is not ${min} to ${max} characters long`, value: name };
  }

  if (values.category === '') return { reason: 'no category' };
  const category = categories.findCategory(values.category);
  if (!category) return { reason: 'unknown category', value: values.category };

  const address = formatAddress(values.address, name, city) || null;
  if (address && !FIELD_SCHEMAS.address.safeParse(address).success) {
    return { reason: 'address is too long', value: address };
  }
  const point = values.lat && values.lng ? parsePoint(city, values.lat, values.lng) : null;
  if (point && 'reason' in point) return point;
  if (!point && !address) return { reason: 'no address or coordinates' };

  const description = values.description || describeCuisine(values.cuisine);
  if (!FIELD_SCHEMAS.description.safeParse(description).success) {
    return { reason: `description is longer than ${DESCRIPTION_LIMITS.max} characters` };
  }

  return {
    name,
    categoryId: category.id,
    description: description.replace(/\r\n?/g, '\n'),
    address,
    point,
    hours: parseOpeningHours(collapseWhitespace(values.hours)),
    ...parseContactDetails(values, city),
  };
}
