import type { Command } from 'commander';
import {
  addDriver,
  deactivateDriver,
  reactivateDriver,
  resetPassword,
  updateDriver,
} from '@/server/operator/accounts';
import { findDriver, listDrivers } from '@/server/operator/directory';
import { OperatorError } from '@/server/operator/errors';
import { readAvatarUrl, readEmail, readName, readRego } from '@/server/operator/values/text';
import { withDairy, withDatabase } from './database';
import {
  checkedOption,
  dairyOption,
  jsonOption,
  neededOption,
  type CommonOptions,
} from './options';
import { askForPassword, PASSWORD_HELP } from './password';
import { print, printList } from './terminal';

type AddOptions = CommonOptions & { name: string; rego?: string; avatar?: string };
type UpdateOptions = { name?: string; rego?: string | false; avatar?: string | false };

const regoOption = checkedOption('--rego <rego>', 'the vehicle’s registration', readRego);
const avatarOption = checkedOption('--avatar <url>', 'the driver’s picture', readAvatarUrl);

export function addDriverCommands(program: Command): void {
  const driver = program.command('driver').description('issue and manage drivers’ accounts');
  const aboutDriver = (name: string, description: string): Command =>
    driver
      .command(name)
      .description(description)
      .argument('<email>', 'the email that the driver signs in with');

  aboutDriver('add', 'issue an account')
    .addOption(neededOption('--name <name>', 'the name that the app shows', readName))
    .addOption(regoOption)
    .addOption(avatarOption)
    .addOption(dairyOption)
    .addHelpText('after', PASSWORD_HELP)
    .action((typed: string, options: AddOptions) =>
      withDairy(options.dairy, async (pool, dairy) => {
        const email = readEmail(typed);
        await addDriver(pool, {
          dairyId: dairy.id,
          email,
          password: await askForPassword(),
          displayName: options.name,
          vehicleRego: options.rego,
          avatarUrl: options.avatar,
        });
        print(`Added ${options.name} to ${dairy.name}. They sign in as ${email}.`);
      }),
    );

  driver
    .command('list')
    .description('list a dairy’s drivers')
    .addOption(dairyOption)
    .addOption(jsonOption)
    .action(({ dairy: name, json }: CommonOptions) =>
      withDairy(name, async (pool, dairy) =>
        printList(
          await listDrivers(pool, dairy),
          { json, ifEmpty: `${dairy.name} has no drivers yet. Add one with \`driver add\`.` },
          {
            Driver: (row) => row.name,
            Email: (row) => row.email,
            Rego: (row) => row.vehicleRego,
            Account: (row) => (row.active ? 'active' : 'deactivated'),
            Avatar: (row) => row.avatarUrl,
          },
        ),
      ),
    );

  aboutDriver('update', 'change a driver’s name, rego or avatar')
    .addOption(checkedOption('--name <name>', 'the name that the app shows', readName))
    .addOption(regoOption)
    .option('--no-rego', 'remove the registration')
    .addOption(avatarOption)
    .option('--no-avatar', 'remove the picture')
    .action((email: string, { name, rego, avatar }: UpdateOptions) =>
      withDatabase(async (pool) => {
        if ((name ?? rego ?? avatar) === undefined) {
          throw new OperatorError('Say what to change with --name, --rego or --avatar.');
        }
        await updateDriver(pool, email, {
          displayName: name,
          vehicleRego: rego === false ? null : rego,
          avatarUrl: avatar === false ? null : avatar,
        });
        print(`Updated ${email}.`);
      }),
    );

  aboutDriver('reset-password', 'set a new password, and sign out the driver’s phones')
    .addHelpText('after', PASSWORD_HELP)
    .action((email: string) =>
      withDatabase(async (pool) => {
        const { name } = await findDriver(pool, email);
        await resetPassword(pool, email, await askForPassword());
        print(`${name} has a new password, and will have to sign in again.`);
      }),
    );

  aboutDriver('deactivate', 'shut a driver out at once; their records stay').action(
    (email: string) =>
      withDatabase(async (pool) => {
        await deactivateDriver(pool, email);
        print(`Deactivated ${email}. Their runs stay theirs until you cancel them.`);
      }),
  );

  aboutDriver('reactivate', 'let a deactivated driver sign in again').action((email: string) =>
    withDatabase(async (pool) => {
      await reactivateDriver(pool, email);
      print(`Reactivated ${email}.`);
    }),
  );
}
