import type { Command } from 'commander';
import type { Pool } from 'pg';
import { countOf } from '@/domain/plurals';
import type { Dairy } from '@/server/operator/directory';
import { FILE_MAX_BYTES, type Csv } from '@/server/operator/imports/csv';
import { importKegs } from '@/server/operator/imports/kegs';
import type { Change, ImportResult } from '@/server/operator/imports/outcome';
import {
  importRuns,
  type ImportedRun,
  type RunImportOptions,
} from '@/server/operator/imports/runs';
import { importVenues } from '@/server/operator/imports/venues';
import { dateInWords } from '@/server/operator/wording';
import { withDairy } from './database';
import { readUpTo } from './files';
import { KEG_COLUMNS } from './kegs';
import { localTimes } from './localTimes';
import { dairyOption, type CommonOptions } from './options';
import { print, table } from './terminal';
import { VENUE_COLUMNS } from './venues';

type Items<Item> = ImportResult<Item>['items'];

interface Importer<Item> {
  noun: string;
  description: string;
  example: string;
  run: (
    pool: Pool,
    dairy: Dairy,
    csv: Csv,
    options: RunImportOptions,
  ) => Promise<ImportResult<Item>>;
  preview: (items: Items<Item>, dairy: Dairy) => string[];
  /** Finishes "Read 3 runs". */
  extent?: (items: Item[]) => string;
}

const CHANGE_COLUMN = { 'Would be': ({ change }: { change: Change }) => change };

export function addImportCommands(program: Command): void {
  const group = program
    .command('import')
    .description('bring in venues, kegs or runs from CSV, all or nothing');

  addImport(group, {
    noun: 'venue',
    description: 'add venues with their contacts, or update them by name',
    example: `
  Venue,Address,Latitude,Longitude,Contact
  Café O'Brien,"12 Sample Lane, Fitzroy",-37.7985,144.9784,Mia Sample

Optional: Contact, Avatar URL, Contact avatar URL, Suburb, State, Postcode.`,
    run: importVenues,
    preview: (venues) => table(venues, { ...CHANGE_COLUMN, ...VENUE_COLUMNS }),
  });

  addImport(group, {
    noun: 'keg',
    description: 'add kegs; a known keg keeps its state',
    example: `
  Code,Litres,State,Venue
  WC-0001,18,at dairy,
  WC-0002,18,at venue,Café O'Brien

Optional: State and Venue, for a fleet that is already in use.`,
    run: importKegs,
    preview: (kegs) => table(kegs, { ...CHANGE_COLUMN, ...KEG_COLUMNS }),
  });

  addImport(group, {
    noun: 'run',
    description: 'add runs; an existing run is never changed',
    example: `
  Date,Run,Driver,Venue,Window start,Window end,Deliver,Collect
  7/1/2027,North,sam@dairy.example,Café O'Brien,6:30 am,7:30 am,2,1

One row for each stop, in driving order or numbered in a Stop column.
Dates are day first, and times are on the dairy's clock.`,
    run: importRuns,
    preview: previewRuns,
    extent: (runs) => {
      const dates = runs.map(({ date }) => date).sort();
      return ` for ${[...new Set([dates[0]!, dates.at(-1)!])].map(dateInWords).join(' to ')}`;
    },
  }).option('--restore-cancelled', 'add a cancelled run again, just as it was');
}

function addImport<Item>(group: Command, importer: Importer<Item>): Command {
  return group
    .command(`${importer.noun}s`)
    .description(importer.description)
    .argument('<file>', 'a file saved as "CSV UTF-8"')
    .addOption(dairyOption)
    .option('--dry-run', 'show what was read, and save nothing')
    .addHelpText('after', `\nExample file:${importer.example}`)
    .action((file: string, options: CommonOptions & RunImportOptions) =>
      withDairy(options.dairy, async (pool, dairy) => {
        const csv = await readUpTo(file, FILE_MAX_BYTES);
        const { items, notes, ...counts } = await importer.run(pool, dairy, csv, options);
        const read = `Read ${countOf(items.length, importer.noun)}${importer.extent?.(items) ?? ''}`;
        const outcome = Object.entries(counts)
          .filter(([, count]) => count > 0)
          .map(([change, count]) => `${count.toLocaleString('en-AU')} ${change}`)
          .join(', ');

        if (options.dryRun) print([...importer.preview(items, dairy), '']);
        print(notes.map((note) => `Note: ${note}`));
        print(
          options.dryRun
            ? `${read}. This was a dry run: nothing was saved.`
            : `${read}: ${outcome}.`,
        );
      }),
    );
}

function previewRuns(runs: Items<ImportedRun>, { timeZone }: Dairy): string[] {
  const time = localTimes(timeZone);
  const stops = runs.flatMap((run) => {
    const day = dateInWords(run.date);
    return run.stops.map((stop, index) => ({ run, day, stop, number: index + 1 }));
  });
  return table(stops, {
    'Would be': ({ run }) => run.change,
    Date: ({ day }) => day,
    Run: ({ run }) => run.name,
    Driver: ({ run }) => run.driver,
    Stop: ({ number }) => number,
    Venue: ({ stop }) => stop.venue,
    From: ({ run, stop }) => time(stop.windowStart, run.date),
    To: ({ run, stop }) => time(stop.windowEnd, run.date),
    Deliver: ({ stop }) => stop.deliver,
    Collect: ({ stop }) => stop.collect,
  });
}
