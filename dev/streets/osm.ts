import { coordinatesOf, STREETS, type GridPoint, type Street } from './grid';

const TAGS: Record<Street['kind'], Record<string, string>> = {
  main: { highway: 'tertiary', maxspeed: '40' },
  little: { highway: 'residential', maxspeed: '20', oneway: '-1' },
  lane: { highway: 'residential', maxspeed: '10' },
};

function passes({ from, to }: Street, [east, north]: GridPoint): boolean {
  return from[0] <= east && east <= to[0] && from[1] <= north && north <= to[1];
}

/** From west to east, then from south to north, which is also their order along any one street. */
function listCorners(): GridPoint[] {
  const streets = Object.values(STREETS);
  const eastward = streets.filter(({ from, to }) => from[1] === to[1]);
  return streets
    .filter((street) => !eastward.includes(street))
    .flatMap((street) =>
      eastward
        .map((across): GridPoint => [street.from[0], across.from[1]])
        .filter((corner) => passes(street, corner)),
    )
    .sort((a, b) => a[0] - b[0] || a[1] - b[1]);
}

/** The grid as OpenStreetMap XML, from which Valhalla builds its tiles. */
export function gridAsOsm(): string {
  const corners = listCorners();
  const nodes = corners.map((corner, index) => {
    const { lat, lng } = coordinatesOf(corner);
    return `<node id="${index + 1}" lat="${lat}" lon="${lng}"/>`;
  });
  const ways = Object.entries(STREETS).flatMap(([name, street], index) => [
    `<way id="${index + 1}">`,
    ...corners.flatMap((corner, at) => (passes(street, corner) ? `<nd ref="${at + 1}"/>` : [])),
    ...Object.entries({ name, ...TAGS[street.kind] }).map(([k, v]) => `<tag k="${k}" v="${v}"/>`),
    '</way>',
  ]);
  return ['<osm version="0.6">', ...nodes, ...ways, '</osm>'].join('\n');
}
