import type { City, GeocodeResult } from '@townlane/contract';

import type { Database } from '../../db/query';
import { listCategories } from '../categories';
import { foldName } from '../cities';
import { geocodeAddress } from '../geocoding';
import {
  createBusinessStagingTable,
  indexStagedBusinesses,
  listRegisteredBusinesses,
  stageBusinesses,
  type StagedBusiness,
} from './businessStagingQueries';
import { CategoryIndex } from './CategoryIndex';
import type { ImportReport } from './ImportReport';
import { parseBusinessRow, type SourceBusiness } from './parseBusinessRow';
import { readBusinessRows } from './readBusinessRows';
import { foldBusinessName, RegisteredBusinessIndex } from './RegisteredBusinessIndex';

const BATCH_ROW_COUNT = 200;

const OMITTED_FIELD_LABELS = [
  ['phone', 'Invalid phone numbers left out'],
  ['website', 'Invalid websites left out'],
  ['hours', 'Opening hours left unknown'],
] as const;

async function locateSource(
  db: Database,
  city: City,
  source: SourceBusiness,
): Promise<GeocodeResult> {
  if (source.point) return { ...source.point, precision: 'address' };
  return geocodeAddress(db, city, source.address ?? '');
}

function createStagedColumns(
  city: City,
  source: SourceBusiness,
  location: GeocodeResult,
): Omit<StagedBusiness, 'line_number' | 'folded_district' | 'registered_business_id'> {
  return {
    name: source.name,
    category_id: source.categoryId,
    description: source.description,
    phone: source.phone,
    formatted_phone: source.formattedPhone,
    website: source.website,
    address: source.address ?? city.name,
    lat: location.lat,
    lng: location.lng,
    location_precision: location.precision,
    hours: source.hours,
    folded_name: foldBusinessName(source.name),
    folded_address: source.address && foldName(source.address),
    source_lat: source.point?.lat ?? null,
    source_lng: source.point?.lng ?? null,
  };
}

/** Streams the file's valid rows into the table `staged_businesses`. */
export async function stageBusinessFile(
  db: Database,
  city: City,
  filePath: string,
  report: ImportReport,
): Promise<void> {
  const categories = new CategoryIndex(await listCategories(db));
  const registered = new RegisteredBusinessIndex(await listRegisteredBusinesses(db, city.id));
  const batch: StagedBusiness[] = [];
  await createBusinessStagingTable(db);

  for await (const row of readBusinessRows(filePath)) {
    report.countRow();
    if ('reason' in row) {
      report.skipRow(row.lineNumber, row);
      continue;
    }
    const source = parseBusinessRow(row.values, city, categories);
    if ('reason' in source) {
      report.skipRow(row.lineNumber, source);
      continue;
    }

    const location = await locateSource(db, city, source);
    if (location.precision !== 'address') report.addCount('Approximate pins', 1);
    for (const [field, label] of OMITTED_FIELD_LABELS) {
      if (row.values[field] !== '' && source[field] === null) report.addCount(label, 1);
    }

    batch.push({
      line_number: row.lineNumber,
      folded_district: foldName(row.values.district),
      registered_business_id: registered.findBusinessId(source),
      ...createStagedColumns(city, source, location),
    });
    if (batch.length === BATCH_ROW_COUNT) await stageBusinesses(db, batch.splice(0));
  }
  await stageBusinesses(db, batch);
  await indexStagedBusinesses(db);
}
