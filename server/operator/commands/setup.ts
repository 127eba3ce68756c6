import type { Command } from 'commander';
import { migrate } from '@/server/migrate';
import { addDairy } from '@/server/operator/accounts';
import { listDairies } from '@/server/operator/directory';
import { readAvatarUrl, readName } from '@/server/operator/values/text';
import { readTimeZone } from '@/server/operator/values/zone';
import { counted } from '@/server/operator/wording';
import { readDatabaseUrl } from '@/server/settings';
import { unusableDatabase, withDatabase } from './database';
import { checkedOption, jsonOption, neededOption, type CommonOptions } from './options';
import { print, printList } from './terminal';

interface DairyOptions {
  name: string;
  timeZone: string;
  contact: string;
  contactAvatar?: string;
}

export function addSetupCommands(program: Command): void {
  program
    .command('migrate')
    .description('set up an empty database, or bring one up to date')
    .action(async () => {
      const ran = await migrate(readDatabaseUrl(process.env)).catch(unusableDatabase);
      print(`Ran ${counted(ran.length, 'migration')}. The database is up to date.`);
    });

  const dairy = program.command('dairy').description('add and list dairies');

  dairy
    .command('add')
    .description('add a dairy, with the contact whom its drivers message')
    .addOption(neededOption('--name <name>', 'the dairy’s name', readName))
    .addOption(neededOption('--time-zone <zone>', 'such as Australia/Melbourne', readTimeZone))
    .addOption(neededOption('--contact <name>', 'a person or a desk, such as Dispatch', readName))
    .addOption(checkedOption('--contact-avatar <url>', 'the contact’s picture', readAvatarUrl))
    .action(({ name, timeZone, contact, contactAvatar }: DairyOptions) =>
      withDatabase(async (pool) => {
        const details = { name, timeZone, contactName: contact, contactAvatarUrl: contactAvatar };
        await addDairy(pool, details);
        print(`Added ${name}, on ${timeZone} time.`);
      }),
    );

  dairy
    .command('list')
    .description('list the dairies')
    .addOption(jsonOption)
    .action(({ json }: CommonOptions) =>
      withDatabase(async (pool) =>
        printList(
          await listDairies(pool),
          { json, ifEmpty: 'There is no dairy yet. Add one with `dairy add`.' },
          {
            Dairy: (row) => row.name,
            'Time zone': (row) => row.timeZone,
            Contact: (row) => row.contacts.join(', '),
          },
        ),
      ),
    );
}
