import type { Command } from 'commander';
import { findDriver, listDairies } from '@/server/operator/directory';
import { refuse } from '@/server/operator/errors';
import { readMessages, replyToDriver, type DriverMessage } from '@/server/operator/messages';
import { withDatabase } from './database';
import { localTimes } from './localTimes';
import { checkedOption, jsonOption, type CommonOptions } from './options';
import { print, printList } from './terminal';

const readCount = (typed: string): number =>
  /^[1-9]\d{0,5}$/.test(typed) ? Number(typed) : refuse(typed, 'is not a count such as 50.');

const counterpart = ({ contact, venue }: DriverMessage): string =>
  venue ? `${contact} (${venue})` : contact;

export function addMessageCommands(program: Command): void {
  const message = program.command('message').description('read a driver’s messages and reply');

  message
    .command('list')
    .description('show a driver’s messages, oldest first')
    .argument('<email>', 'the driver’s email')
    .addOption(checkedOption('--last <count>', 'how many of the latest', readCount).default(50))
    .addOption(jsonOption)
    .action((email: string, { last, json }: CommonOptions & { last: number }) =>
      withDatabase(async (pool) => {
        const driver = await findDriver(pool, email);
        const dairy = (await listDairies(pool)).find(({ id }) => id === driver.dairyId);
        const time = localTimes(dairy?.timeZone ?? 'UTC');
        printList(
          await readMessages(pool, email, { last }),
          { json, ifEmpty: `${driver.name} has no messages.` },
          {
            Time: (row) => time(row.sentAt),
            From: (row) => (row.fromDriver ? driver.name : counterpart(row)),
            To: (row) => (row.fromDriver ? counterpart(row) : driver.name),
            Message: (row) => (row.photoPath ? `[photo ${row.photoPath}] ` : '') + row.body,
          },
        );
      }),
    );

  message
    .command('reply')
    .description('send a driver a message from the dairy’s contact')
    .argument('<email>', 'the driver’s email')
    .argument('<text>', 'the message, in quote marks')
    .option('--venue <name>', 'pass it on from this venue’s contact instead')
    .action((email: string, text: string, options: { venue?: string }) =>
      withDatabase(async (pool) => {
        print(`Sent to ${email} from ${await replyToDriver(pool, email, text, options)}.`);
      }),
    );
}
