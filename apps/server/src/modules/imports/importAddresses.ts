import type { City } from '@townlane/contract';

import { runInTransaction, type Context } from '../../context';
import type { Database } from '../../db/query';
import { listCityNames } from '../cities';
import { createStreetRow, type StreetRow } from '../geocoding';
import {
  analyzeAddressTables,
  createStagingTables,
  insertStagedPostcodes,
  insertStagedStreets,
  stageAddresses,
  upsertStagedHouses,
} from './addressQueries';
import type { ImportReport } from './ImportReport';
import { parseAddressRow, type Address } from './parseAddressRow';
import { readAddressRows } from './readAddressRows';

const BATCH_ROW_COUNT = 2_000;
const MAX_CACHED_STREET_NAMES = 100_000;

/** Streams the file's valid rows into the staging tables, and returns their count. */
async function stageFile(
  db: Database,
  city: City,
  filePath: string,
  report: ImportReport,
): Promise<number> {
  const cityNames = new Set(await listCityNames(db, city));
  const stagedStreetNames = new Set<string>();
  const streets: StreetRow[] = [];
  const addresses: Address[] = [];
  let stagedCount = 0;

  for await (const row of readAddressRows(filePath)) {
    report.countRow();
    const address = 'reason' in row ? row : parseAddressRow(row.values, city, cityNames);
    if ('reason' in address) {
      report.skipRow(row.lineNumber, address);
      continue;
    }

    if (!stagedStreetNames.has(address.streetName)) {
      const street = createStreetRow(address.streetName);
      if (!street) {
        report.skipRow(row.lineNumber, { reason: 'no street', value: address.streetName });
        continue;
      }
      if (stagedStreetNames.size === MAX_CACHED_STREET_NAMES) stagedStreetNames.clear();
      stagedStreetNames.add(address.streetName);
      streets.push(street);
    }

    stagedCount += 1;
    addresses.push(address);
    if (addresses.length === BATCH_ROW_COUNT) {
      await stageAddresses(db, streets.splice(0), addresses.splice(0));
    }
  }
  await stageAddresses(db, streets, addresses);
  return stagedCount;
}

/** Adds the addresses of a file to `city` in one transaction, so that an error imports nothing. */
export function importAddresses(
  context: Context,
  city: City,
  filePath: string,
  report: ImportReport,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await createStagingTables(db);
    report.addCount('Rows imported', await stageFile(db, city, filePath, report));

    report.reportProgress('Indexing addresses');
    await insertStagedStreets(db, city.id);
    report.addCount('New or moved addresses', await upsertStagedHouses(db, city.id));
    await insertStagedPostcodes(db, city.countryCode);
    await analyzeAddressTables(db);
  });
}
