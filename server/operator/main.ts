import { Command } from 'commander';
import { SetupError } from '@/server/settings';
import { addDairyCommands } from './commands/dairies';
import { addDriverCommands } from './commands/drivers';
import { addImportCommands } from './commands/imports';
import { addKegCommands } from './commands/kegs';
import { addLabelCommand } from './commands/labels';
import { addMessageCommands } from './commands/messages';
import { addMigrateCommand } from './commands/migrate';
import { addRunCommands } from './commands/runs';
import { printFailure } from './commands/terminal';
import { addVenueCommands } from './commands/venues';
import { OperatorError } from './errors';
import { describeProblem, ImportError } from './imports/outcome';

const FIRST_STEPS = `
A new dairy, in order (each takes --help):
  npm run operator -- migrate
  npm run operator -- dairy add --name "Wattle Creek" --time-zone Australia/Melbourne --contact Dispatch
  npm run operator -- driver add sam@dairy.example --name "Sam Sample"
  npm run operator -- import venues venues.csv
  npm run operator -- import kegs kegs.csv
  npm run operator -- labels labels.html
  npm run operator -- import runs runs.csv
  npm run operator -- day`;

function explain(error: unknown): string[] {
  if (error instanceof ImportError) return [...error.problems.map(describeProblem), error.message];
  if (error instanceof OperatorError || error instanceof SetupError) return [error.message];
  const cause = (error instanceof Error && error.cause) || error;
  return [`That did not work: ${cause instanceof Error ? cause.message : String(cause)}`];
}

const program = new Command('npm run operator --')
  .description('Runs Kegaroo for a dairy, on the PostgreSQL database that DATABASE_URL names.')
  .configureOutput({ outputError: (message) => printFailure(message.trim()) })
  .addHelpText('after', FIRST_STEPS);

addMigrateCommand(program);
addDairyCommands(program);
addDriverCommands(program);
addImportCommands(program);
addVenueCommands(program);
addKegCommands(program);
addLabelCommand(program);
addRunCommands(program);
addMessageCommands(program);

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` may stop listening, which is no failure.
  if (error.code === 'EPIPE') return;
  printFailure(explain(error));
  process.exitCode = 1;
});

try {
  await program.parseAsync();
} catch (error) {
  printFailure(explain(error));
  process.exitCode = 1;
}
