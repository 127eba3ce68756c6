/** The columns of a runs file, which has one row for each stop. */
import { groupBy } from '@/domain/groupBy';
import type { ListedDriver, NamedVenue } from '@/server/operator/directory';
import { refuse } from '@/server/operator/errors';
import { nameKey } from '@/server/operator/names';
import { readDate } from '@/server/operator/values/dates';
import { readKegCount, readStopNumber } from '@/server/operator/values/numbers';
import { readName } from '@/server/operator/values/text';
import { readTime, type ClockTime } from '@/server/operator/values/times';
import type { Csv } from './csv';
import { blankable, optional, readSheet, required, type RowOf, type Sheet } from './sheet';
import { VENUE_HEADINGS } from './venues';

const kegsTo = (verb: string): string[] => [
  `To ${verb}`,
  `Kegs to ${verb}`,
  `Planned ${verb}`,
  `${verb} qty`,
];

const readClockTime = (typed: string): ClockTime => ({ typed, minutes: readTime(typed) });

const columnsFor = (drivers: ListedDriver[], findVenue: (name: string) => NamedVenue) => ({
  date: required(['Date', 'Run date', 'Delivery date'], readDate),
  run: required(['Run', 'Run name', 'Route', 'Route name', 'Round'], readName),
  driver: required(['Driver', 'Driver email', 'Driver name', 'Email'], driverReader(drivers)),
  stop: optional(
    ['Stop', 'Stop no', 'Stop number', 'Stop order', 'Sequence', 'Seq'],
    readStopNumber,
  ),
  venue: required([...VENUE_HEADINGS], findVenue),
  start: required(
    ['Window start', 'Window from', 'Start', 'Start time', 'From', 'Time from', 'Earliest'],
    readClockTime,
  ),
  end: required(
    ['Window end', 'Window to', 'End', 'End time', 'To', 'Time to', 'Until', 'Latest'],
    readClockTime,
  ),
  deliver: blankable(
    ['Deliver', 'Delivery', 'Deliveries', 'Drop off', 'Kegs out', 'Full', ...kegsTo('deliver')],
    readKegCount,
  ),
  collect: blankable(
    ['Collect', 'Collection', 'Collections', 'Pick up', 'Kegs in', 'Empties', ...kegsTo('collect')],
    readKegCount,
  ),
});

export type StopRow = RowOf<ReturnType<typeof columnsFor>>;

export function readStopRows(
  csv: Csv,
  drivers: ListedDriver[],
  findVenue: (name: string) => NamedVenue,
): Sheet<StopRow> {
  return readSheet(csv, columnsFor(drivers, findVenue), ['date', 'run', 'driver']);
}

function driverReader(drivers: ListedDriver[]): (typed: string) => ListedDriver {
  const withEmail = groupBy(drivers, ({ email }) => nameKey(email));
  const withName = groupBy(drivers, ({ name }) => nameKey(name));
  return (typed) => {
    const [driver, namesake] = withEmail.get(nameKey(typed)) ?? withName.get(nameKey(typed)) ?? [];
    if (namesake) refuse(typed, 'is the name of more than one driver. Use their email.');
    return driver ?? refuse(typed, 'is not the email or name of one of this dairy’s drivers.');
  };
}
