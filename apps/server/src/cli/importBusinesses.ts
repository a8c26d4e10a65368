import { createTextSchema } from '@townlane/contract';
import { Command, InvalidArgumentError } from 'commander';

import { importBusinesses, type BusinessImportOptions } from '../modules/imports';
import { runImport } from './runImport';

const MAX_ATTRIBUTION_LENGTH = 200;

function parseAttribution(text: string): string {
  const { data } = createTextSchema({ min: 1, max: MAX_ATTRIBUTION_LENGTH }).safeParse(text);
  if (!data) throw new InvalidArgumentError(`Expected 1 to ${MAX_ATTRIBUTION_LENGTH} characters.`);
  return data;
}

export const importBusinessesCommand = new Command('import-businesses')
  .description('Add unclaimed businesses to a city, or update them')
  .argument('<file>', 'CSV with name, category, and an address or lat and lng')
  .requiredOption('--city <id>', 'the id that find-city prints')
  .option('--attribution <text>', 'the credit that the businesses’ pages show', parseAttribution)
  .option('--dry-run', 'print the report and store nothing')
  .action(async (file: string, options: BusinessImportOptions & { city: string }) => {
    await runImport(file, options.city, (context, city, filePath, report) =>
      importBusinesses(context, city, filePath, report, options),
    );
    if (options.dryRun) console.log('Dry run: nothing was stored.');
  });
