import type { Command } from 'commander';
import { KEG_STATES } from '@/domain/model';
import { NOTE_MAX_LENGTH } from '@/domain/work/records';
import {
  correctKeg,
  kegTrail,
  listKegs,
  type Correction,
  type FleetKeg,
} from '@/server/operator/kegs';
import { readKegState } from '@/server/operator/values/kegs';
import { textUpTo } from '@/server/operator/values/text';
import { placeInWords } from '@/server/operator/wording';
import { withDairy } from './database';
import { localTimes } from './localTimes';
import { dairyOption, jsonOption, neededOption, type CommonOptions } from './options';
import { print, printJson, printList, table, type Columns } from './terminal';

export const KEG_COLUMNS: Columns<FleetKeg> = {
  Code: (keg) => keg.code,
  Litres: (keg) => keg.capacityLitres,
  Where: (keg) => placeInWords(keg.state, keg.venue),
};

export function addKegCommands(program: Command): void {
  const keg = program.command('keg').description('list kegs, trace one, or correct its state');

  keg
    .command('list')
    .description('list a dairy’s kegs and where each is')
    .addOption(dairyOption)
    .addOption(jsonOption)
    .action(({ dairy: name, json }: CommonOptions) =>
      withDairy(name, async (pool, dairy) => {
        const ifEmpty = `${dairy.name} has no kegs yet. Add them with \`import kegs\`.`;
        printList(await listKegs(pool, dairy), { json, ifEmpty }, KEG_COLUMNS);
      }),
    );

  keg
    .command('trail')
    .description('show every scan and correction of one keg')
    .argument('<code>', 'the code on its label')
    .addOption(dairyOption)
    .addOption(jsonOption)
    .action((code: string, options: CommonOptions) =>
      withDairy(options.dairy, async (pool, dairy) => {
        const trail = await kegTrail(pool, dairy, code);
        if (options.json) return printJson(trail);
        const time = localTimes(dairy.timeZone);
        const moves = table(trail.moves, {
          Time: (move) => time(move.at),
          Move: (move) => move.kind,
          From: (move) => placeInWords(move.fromState, move.fromVenue),
          To: (move) => placeInWords(move.state, move.venue),
          Driver: (move) => move.driver,
          Run: (move) => move.run,
          Note: (move) => (move.undoneAt ? `undone ${time(move.undoneAt)}` : move.reason),
        });
        const where = placeInWords(trail.state, trail.venue);
        print([`${trail.code} (${trail.capacityLitres} L) is ${where}.`, '']);
        print(trail.moves.length > 0 ? moves : 'It has not moved since it was imported.');
      }),
    );

  keg
    .command('correct')
    .description('record where a keg really is, and why')
    .argument('<code>', 'the code on its label')
    .addOption(neededOption('--state <state>', KEG_STATES.join(', '), readKegState))
    .option('--venue <name>', 'the venue, if the state is at_venue')
    .addOption(neededOption('--reason <text>', 'kept in its trail', textUpTo(NOTE_MAX_LENGTH)))
    .addOption(dairyOption)
    .action((typed: string, options: CommonOptions & Omit<Correction, 'code'>) =>
      withDairy(options.dairy, async (pool, dairy) => {
        const { code, from, to } = await correctKeg(pool, dairy, { ...options, code: typed });
        const [was, is] = [from, to].map(({ state, venue }) => placeInWords(state, venue));
        print(`${code} was ${was}, and is now ${is}.`);
      }),
    );
}
