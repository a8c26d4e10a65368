import { Command } from 'commander';

import { findCityCommand } from './findCity';
import { importAddressesCommand } from './importAddresses';

const program = new Command('admin').description('Townlane operator commands');

program.addCommand(findCityCommand);
program.addCommand(importAddressesCommand);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
