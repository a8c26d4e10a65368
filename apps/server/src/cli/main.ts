import { Command } from 'commander';

import { findCityCommand } from './findCity';
import { importAddressesCommand } from './importAddresses';
import { grantModeratorCommand, revokeModeratorCommand } from './moderatorRole';

const program = new Command('admin').description('Townlane operator commands');

program.addCommand(findCityCommand);
program.addCommand(grantModeratorCommand);
program.addCommand(importAddressesCommand);
program.addCommand(revokeModeratorCommand);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
