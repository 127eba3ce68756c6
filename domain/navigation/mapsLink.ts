import type { Venue } from '@/domain/model';

export type MapsPlace = Pick<Venue, 'address' | 'lat' | 'lng'>;

/** A link that the phone hands to its maps app. The position tells like-named streets apart. */
export function mapsLink(system: string, { address, lat, lng }: MapsPlace): string {
  // In a geo link, what stands in brackets would be taken for a label.
  const text = encodeURIComponent(address).replaceAll('(', '%28').replaceAll(')', '%29');
  return system === 'ios'
    ? `https://maps.apple.com/?daddr=${text}&sll=${lat},${lng}&dirflg=d`
    : `geo:${lat},${lng}?q=${text}`;
}
