import type { Command } from 'commander';
import { listVenues, type ListedVenue } from '@/server/operator/directory';
import { withDairy } from './database';
import { dairyOption, jsonOption, type CommonOptions } from './options';
import { printList, type Columns } from './terminal';

export const VENUE_COLUMNS: Columns<ListedVenue> = {
  Venue: (venue) => venue.name,
  Address: (venue) => venue.address,
  Latitude: (venue) => venue.lat.toFixed(5),
  Longitude: (venue) => venue.lng.toFixed(5),
  Contact: (venue) => venue.contact,
  Avatar: (venue) => venue.avatarUrl,
  'Contact avatar': (venue) => venue.contactAvatarUrl,
};

export function addVenueCommands(program: Command): void {
  program
    .command('venue')
    .description('list venues')
    .command('list')
    .description('list a dairy’s venues with their contacts')
    .addOption(dairyOption)
    .addOption(jsonOption)
    .action(({ dairy: name, json }: CommonOptions) =>
      withDairy(name, async (pool, dairy) => {
        const ifEmpty = `${dairy.name} has no venues yet. Add them with \`import venues\`.`;
        printList(await listVenues(pool, dairy), { json, ifEmpty }, VENUE_COLUMNS);
      }),
    );
}
