import type { Command } from 'commander';
import { dayReport } from '@/server/operator/day';
import { cancelRun } from '@/server/operator/runs';
import { readDay } from '@/server/operator/values/dates';
import { dateInWords } from '@/server/operator/wording';
import { withDairy } from './database';
import { dayTables } from './dayTables';
import { dairyOption, jsonOption, type CommonOptions } from './options';
import { print, printJson } from './terminal';

const DATE_HELP = 'such as 7/1/2027 (day first), today, tomorrow or yesterday';

export function addRunCommands(program: Command): void {
  program
    .command('run')
    .description('cancel a run')
    .command('cancel')
    .description('cancel a run that is not finished; its scans are kept')
    .argument('<name>', 'the run’s name')
    .argument('<date>', DATE_HELP)
    .addOption(dairyOption)
    .action((name: string, typed: string, options: CommonOptions) =>
      withDairy(options.dairy, async (pool, dairy) => {
        const date = readDay(typed, dairy.timeZone);
        const run = await cancelRun(pool, dairy, { name, date });
        print(`Cancelled ${run.name} on ${dateInWords(date)}, which was ${run.was}.`);
      }),
    );

  program
    .command('day')
    .summary('show a dairy’s day')
    .description(
      'show a day’s runs, stops, deliveries, notices, issues, rejected scans, photos and last positions',
    )
    .argument('[date]', DATE_HELP, 'today')
    .addOption(dairyOption)
    .addOption(jsonOption)
    .action((typed: string, options: CommonOptions) =>
      withDairy(options.dairy, async (pool, dairy) => {
        const report = await dayReport(pool, dairy, readDay(typed, dairy.timeZone));
        if (options.json) printJson(report);
        else print(dayTables(report));
      }),
    );
}
