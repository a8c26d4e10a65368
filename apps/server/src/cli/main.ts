import { Command } from 'commander';

const program = new Command('admin').description('Townlane operator commands');

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
