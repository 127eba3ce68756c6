import type { Command } from 'commander';
import { countOf } from '@/domain/plurals';
import { OperatorError, refuse } from '@/server/operator/errors';
import { findKeg, listKegs } from '@/server/operator/kegs';
import { labelSheet, LABELS_PER_PAGE } from '@/server/operator/labels';
import { withDairy } from './database';
import { writePieces } from './files';
import { dairyOption, type CommonOptions } from './options';
import { print } from './terminal';

export function addLabelCommand(program: Command): void {
  program
    .command('labels')
    .description(`write QR labels to print on A4, ${LABELS_PER_PAGE} to a page`)
    .argument('<file>', 'the .html file to write')
    .argument('[codes...]', 'only these kegs, instead of all that are not retired')
    .addOption(dairyOption)
    .action((file: string, typed: string[], options: CommonOptions) =>
      withDairy(options.dairy, async (pool, dairy) => {
        // This also keeps `labels kegs.csv` from writing over the list of kegs.
        if (!/\.html?$/i.test(file)) refuse(file, 'is the file to write, so it must end in .html.');
        const kegs =
          typed.length > 0
            ? await Promise.all(typed.map((code) => findKeg(pool, dairy, code)))
            : (await listKegs(pool, dairy)).filter(({ state }) => state !== 'retired');
        if (kegs.length === 0) throw new OperatorError(`${dairy.name} has no kegs to label.`);

        const codes = kegs.map(({ code }) => code);
        const path = await writePieces(file, labelSheet(dairy.name, codes));
        const pages = countOf(Math.ceil(codes.length / LABELS_PER_PAGE), 'page');
        print(`Wrote ${countOf(codes.length, 'label')} on ${pages}. Print ${path} from a browser.`);
      }),
    );
}
