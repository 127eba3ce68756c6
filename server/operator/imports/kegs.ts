import type { Pool } from 'pg';
import { looseCode } from '@/domain/kegCodes';
import type { KegState } from '@/domain/model';
import { countOf } from '@/domain/plurals';
import type { Queryable } from '@/server/db/pool';
import { venueFinder, type Dairy, type NamedVenue } from '@/server/operator/directory';
import { listKegs, type FleetKeg } from '@/server/operator/kegs';
import { placeConflict, readKegCode, readKegState } from '@/server/operator/values/kegs';
import { readLitres } from '@/server/operator/values/numbers';
import type { Csv } from './csv';
import {
  ImportError,
  inImport,
  problemAt,
  resultOf,
  type Change,
  type ImportOptions,
  type ImportResult,
  type Problem,
} from './outcome';
import { withoutRepeats } from './repeats';
import { optional, readSheet, required, type RowOf } from './sheet';
import { VENUE_HEADINGS } from './venues';

const SIZE = ['Capacity', 'Size', 'Volume', 'Keg size'].flatMap((word) => [
  word,
  `${word} L`,
  `${word} litres`,
]);

const columnsFor = (findVenue: (name: string) => NamedVenue) => ({
  code: required(
    ['Code', 'Keg', 'Keg code', 'Keg ID', 'Keg no', 'Keg number', 'QR code', 'Barcode', 'Label'],
    readKegCode,
  ),
  capacityLitres: required(['Litres', 'Liters', ...SIZE], readLitres),
  state: optional(['State', 'Status', 'Keg state', 'Keg status', 'Current state'], readKegState),
  venue: optional([...VENUE_HEADINGS, 'Current venue', 'At venue', 'Location'], findVenue),
});

type KegRow = RowOf<ReturnType<typeof columnsFor>>;

const stateOf = ({ state, venue }: KegRow): KegState => state ?? (venue ? 'at_venue' : 'at_dairy');

/** Adds kegs. Of one that it knows it updates only the size, since scans are newer than any file. */
export function importKegs(
  pool: Pool,
  dairy: Dairy,
  csv: Csv,
  { dryRun }: ImportOptions = {},
): Promise<ImportResult<FleetKeg>> {
  return inImport(pool, dairy, async (db) => {
    const sheet = readSheet(csv, columnsFor(await venueFinder(db, dairy)));
    for (const row of sheet.rows) {
      const cause = placeConflict(stateOf(row), row.venue?.name);
      if (cause) sheet.problems.push(problemAt(row, cause));
    }
    const rows = withoutRepeats(sheet, (row) => ({
      key: row.code,
      label: row.code,
      details: [row.capacityLitres, stateOf(row), row.venue?.id],
    }));

    const fleet = new Map((await listKegs(db, dairy)).map((keg) => [keg.code, keg]));
    const newcomers = rows.filter(({ code }) => !fleet.has(code));
    const problems = [
      ...sheet.problems,
      ...lookalikes(rows, fleet),
      ...(await takenElsewhere(db, newcomers)),
    ];
    if (problems.length > 0) throw new ImportError(problems);

    const kegs = rows.map((row) => plan(row, fleet.get(row.code)));
    const resized = kegs.filter(({ change }) => change === 'updated');
    if (!dryRun) await Promise.all([add(db, dairy, newcomers), resize(db, resized)]);
    return resultOf(kegs, [...sheet.notes, ...keptStateNotes(rows, fleet)]);
  });
}

function plan(row: KegRow, known?: FleetKeg): FleetKeg & { change: Change } {
  const { code, capacityLitres, venue } = row;
  if (!known) {
    return {
      code,
      capacityLitres,
      state: stateOf(row),
      venue: venue?.name ?? null,
      change: 'added',
    };
  }
  const change = known.capacityLitres === capacityLitres ? 'unchanged' : 'updated';
  return { ...known, capacityLitres, change };
}

/** A file that went through Excel says 123 for 000123, and would double the fleet. */
function lookalikes(rows: KegRow[], fleet: Map<string, FleetKeg>): Problem[] {
  const bare = (code: string): string => looseCode(code).replace(/^0+/, '');
  const listed = new Set(rows.map(({ code }) => code));
  const unlisted = [...fleet.keys()].filter((code) => !listed.has(code));
  const twins = new Map(unlisted.map((code) => [bare(code), code]));
  return rows.flatMap((row) => {
    const twin = !fleet.has(row.code) && twins.get(bare(row.code));
    if (!twin) return [];
    return problemAt(
      row,
      `Code ${row.code} is the known keg ${twin} but for hyphens, spaces or leading zeros. Write it the same way, or list both if they are two kegs.`,
    );
  });
}

async function takenElsewhere(db: Queryable, rows: KegRow[]): Promise<Problem[]> {
  const codes = rows.map(({ code }) => code);
  const found = await db.query('SELECT code FROM kegs WHERE code = ANY ($1)', [codes]);
  const taken = new Set(found.rows.map(({ code }) => code));
  return rows
    .filter(({ code }) => taken.has(code))
    .map((row) => problemAt(row, `Code ${row.code} belongs to another dairy’s keg.`));
}

function keptStateNotes(rows: KegRow[], fleet: Map<string, FleetKeg>): string[] {
  const differing = rows.filter((row) => {
    const known = fleet.get(row.code);
    if (!known || !(row.state ?? row.venue)) return false;
    return known.state !== stateOf(row) || known.venue !== (row.venue?.name ?? null);
  });
  if (!differing[0]) return [];
  return [
    `Kept the recorded state of ${countOf(differing.length, 'keg')} that the file puts elsewhere, from ${differing[0].code} on line ${differing[0].line}. Use \`keg correct\` to change one.`,
  ];
}

async function add(db: Queryable, dairy: Dairy, rows: KegRow[]): Promise<void> {
  await db.query(
    `INSERT INTO kegs (dairy_id, code, capacity_litres, state, current_venue_id)
     SELECT $1, * FROM unnest($2::text[], $3::integer[], $4::text[], $5::uuid[])`,
    [
      dairy.id,
      rows.map(({ code }) => code),
      rows.map(({ capacityLitres }) => capacityLitres),
      rows.map(stateOf),
      rows.map(({ venue }) => venue?.id),
    ],
  );
}

async function resize(db: Queryable, kegs: FleetKeg[]): Promise<void> {
  const codes = kegs.map(({ code }) => code);
  // In the order in which drivers' scans lock them, so that neither has to give up.
  await db.query('SELECT FROM kegs WHERE code = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [codes]);
  await db.query(
    `UPDATE kegs SET capacity_litres = new.litres
     FROM unnest($1::text[], $2::integer[]) AS new (code, litres) WHERE kegs.code = new.code`,
    [codes, kegs.map(({ capacityLitres }) => capacityLitres)],
  );
}
