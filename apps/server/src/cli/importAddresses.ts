import { Command } from 'commander';

import { importAddresses } from '../modules/imports';
import { runImport } from './runImport';

export const importAddressesCommand = new Command('import-addresses')
  .description('Add house numbers to the geocoder')
  .argument('<file>', 'OpenAddresses CSV or GeoJSON lines')
  .requiredOption('--city <id>', 'the id that find-city prints')
  .action((file: string, options: { city: string }) =>
    runImport(file, options.city, importAddresses),
  );
