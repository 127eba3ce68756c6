import type { Command } from 'commander';
import { addDairy, updateDairy, type NewDairy } from '@/server/operator/accounts';
import { listDairies } from '@/server/operator/directory';
import { OperatorError } from '@/server/operator/errors';
import { readAvatarUrl, readName } from '@/server/operator/values/text';
import { readTimeZone } from '@/server/operator/values/zone';
import { withDairy, withDatabase } from './database';
import {
  checkedOption,
  dairyOption,
  jsonOption,
  neededOption,
  type CommonOptions,
} from './options';
import { print, printList } from './terminal';

interface DairyOptions {
  name: string;
  timeZone: string;
  contact: string;
  contactAvatar?: string;
}

function detailsOf({ name, timeZone, contact, contactAvatar }: DairyOptions): NewDairy {
  return { name, timeZone, contactName: contact, contactAvatarUrl: contactAvatar };
}

export function addDairyCommands(program: Command): void {
  const dairy = program.command('dairy').description('add, change and list dairies');

  const withDetails = (name: string, option: typeof checkedOption): Command =>
    dairy
      .command(name)
      .addOption(option('--name <name>', 'the dairy’s name', readName))
      .addOption(option('--time-zone <zone>', 'such as Australia/Melbourne', readTimeZone))
      .addOption(option('--contact <name>', 'a person or a desk, such as Dispatch', readName))
      .addOption(checkedOption('--contact-avatar <url>', 'the contact’s picture', readAvatarUrl));

  withDetails('add', neededOption)
    .description('add a dairy, with the contact whom its drivers message')
    .action((options: DairyOptions) =>
      withDatabase(async (pool) => {
        await addDairy(pool, detailsOf(options));
        print(`Added ${options.name}, on ${options.timeZone} time.`);
      }),
    );

  withDetails('update', checkedOption)
    .description('change a dairy’s name, time zone or contact')
    .addOption(dairyOption)
    .action((options: CommonOptions & DairyOptions) =>
      withDairy(options.dairy, async (pool, found) => {
        const changes: Partial<NewDairy> = detailsOf(options);
        if (!Object.values(changes).some(Boolean)) {
          throw new OperatorError('Say what to change with --name, --time-zone or --contact.');
        }
        await updateDairy(pool, found, changes);
        print(`Updated ${changes.name ?? found.name}.`);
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
