import { Command } from 'commander';
import { addDriverCommands } from './commands/drivers';
import { addSetupCommands } from './commands/setup';
import { printFailure } from './commands/terminal';

const program = new Command('operator')
  .description('Runs Kegaroo for a dairy, on the PostgreSQL database that DATABASE_URL names.')
  .configureOutput({ outputError: (message) => printFailure(message.trim()) });

addSetupCommands(program);
addDriverCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  printFailure((error as Error).message);
  process.exitCode = 1;
}
