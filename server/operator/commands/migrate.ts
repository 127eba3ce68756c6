import type { Command } from 'commander';
import { countOf } from '@/domain/plurals';
import { migrate, unusableDatabase } from '@/server/migrate';
import { readDatabaseUrl } from '@/server/settings';
import { print } from './terminal';

export function addMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('set up an empty database, or bring one up to date')
    .action(async () => {
      const ran = await migrate(readDatabaseUrl(process.env)).catch(unusableDatabase);
      print(`Ran ${countOf(ran.length, 'migration')}. The database is up to date.`);
    });
}
