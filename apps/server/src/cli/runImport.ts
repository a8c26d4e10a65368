import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { cityIdParamSchema, type City } from '@townlane/contract';

import type { Context } from '../context';
import { findCityById } from '../modules/cities';
import { ImportReport } from '../modules/imports';
import { runCommand } from './runCommand';

type Importer = (
  context: Context,
  city: City,
  filePath: string,
  report: ImportReport,
) => Promise<void>;

/** Runs `importFile` with progress on stderr, and prints its report on stdout. */
export function runImport(file: string, cityOption: string, importFile: Importer): Promise<void> {
  return runCommand(async (context) => {
    const cityId = cityIdParamSchema.safeParse(cityOption).data;
    const city = cityId === undefined ? null : await findCityById(context.db, cityId);
    if (!city) {
      throw new Error(`--city must be a city id, received "${cityOption}". Use find-city <name>.`);
    }

    // npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
    const report = new ImportReport(console.error);
    report.reportProgress(`Importing ${file} into ${city.name}, ${city.country}`);
    await importFile(context, city, filePath, report).catch((cause: Error) => {
      throw new Error(`${cause.message} Nothing was imported.`, { cause });
    });
    await pipeline(report.formatLines(), process.stdout, { end: false });
  });
}
