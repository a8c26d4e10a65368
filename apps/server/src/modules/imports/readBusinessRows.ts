import type { CsvSchema } from './csvHeader';
import { COORDINATE_HEADER_NAMES } from './parsePoint';
import { readCsvRows } from './readCsvRows';
import type { SourceRow } from './sourceRow';

const HEADER_NAMES = {
  name: ['name', 'business name', 'business', 'company name', 'company', 'title'],
  category: ['category', 'categories', 'business type', 'amenity', 'shop', 'craft', 'type'],
  address: ['address', 'full address', 'street address', 'addr:full', 'addr'],
  district: ['district', 'neighborhood', 'neighbourhood', 'suburb', 'addr:suburb'],
  ...COORDINATE_HEADER_NAMES,
  phone: ['phone', 'phone number', 'telephone', 'tel', 'contact:phone'],
  website: ['website', 'url', 'web', 'homepage', 'contact:website'],
  hours: ['opening_hours', 'hours', 'opening times', 'business hours'],
  description: ['description', 'about', 'summary'],
  cuisine: ['cuisine'],
};

export type BusinessColumn = keyof typeof HEADER_NAMES;

const CSV_SCHEMA: CsvSchema<BusinessColumn> = {
  headerNames: HEADER_NAMES,
  requiredColumnSets: [
    ['name', 'category', 'address'],
    ['name', 'category', 'lat', 'lng'],
  ],
};

export function readBusinessRows(filePath: string): AsyncGenerator<SourceRow<BusinessColumn>> {
  return readCsvRows(filePath, CSV_SCHEMA);
}
