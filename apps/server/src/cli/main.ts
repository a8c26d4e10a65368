import { Command } from 'commander';

import { findCityCommand } from './findCity';
import { importAddressesCommand } from './importAddresses';
import { importBusinessesCommand } from './importBusinesses';
import { grantModeratorCommand, revokeModeratorCommand } from './moderatorRole';
import { transferBusinessCommand } from './transferBusiness';

const program = new Command('admin').description('Townlane operator commands');

program.addCommand(findCityCommand);
program.addCommand(grantModeratorCommand);
program.addCommand(importAddressesCommand);
program.addCommand(importBusinessesCommand);
program.addCommand(transferBusinessCommand);
program.addCommand(revokeModeratorCommand);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
