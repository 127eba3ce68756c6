import { DAIRIES, DRIVERS } from '@/dev/demo/cast';
import { ROUNDS } from '@/dev/demo/rounds';
import { drawEmblem } from './emblem';
import { drawFace } from './face';

export const AVATARS_PATH = '/avatars';

const calls = ROUNDS.flatMap((round) => round.calls);
const people = [
  ...DRIVERS.map(({ name }) => name),
  ...[...DAIRIES, ...calls].map(({ contact }) => contact),
];
const drawings = new Map([
  ...people.map((name, index) => [name, drawFace(index)] as const),
  ...calls.map(({ venue, motif }, index) => [venue, drawEmblem(motif, index)] as const),
]);

/** The SVG for one of the demo's people or venues. */
export function avatarOf(name: string): string | undefined {
  const drawing = drawings.get(name);
  return drawing && `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">${drawing}</svg>`;
}

export function avatarUrl(appUrl: string, name: string): string {
  return `${appUrl}${AVATARS_PATH}/${encodeURIComponent(name)}.svg`;
}
