import { expect, test } from 'vitest';
import { distanceText, durationText } from '@/components/navigate/measures';
import { isReplanDue, originOf } from '@/domain/navigation/directions';
import { mapsLink } from '@/domain/navigation/mapsLink';
import { away, fixAt } from '@/tests/support/locationDevice';

const HERE = { lat: -37.8, lng: 144.96 };

test.each([
  ['parked for 59 s', 'a', 0, 59, false],
  ['parked for a minute', 'a', 0, 60, true],
  ['50 m on after 5 s', 'a', 50, 5, true],
  ['100 m on after 4 s', 'a', 100, 4, false],
  ['out of a tunnel', 'a', 250, 1, true],
  ['bound for another stop', 'b', 0, 0, true],
])('whether to ask for a new route when %s', (_, stopId, metres, seconds, due) => {
  const wanted = { stopId, from: away(HERE, metres), at: seconds * 1000 };
  expect(isReplanDue({ stopId: 'a', from: HERE, at: 0 }, wanted)).toBe(due);
});

test('a route takes the phone’s heading only while it is being driven', () => {
  expect(originOf(fixAt(HERE, { speed: 9, heading: 0 }))).toEqual({ ...HERE, heading: 0 });
  expect(originOf(fixAt(HERE, { speed: 1, heading: 0 }))).toEqual(HERE);
});

test.each([
  ['ios', 'https:', 'daddr'],
  ['android', 'geo:', 'q'],
])('an address stays whole in the maps link on %s', (system, protocol, field) => {
  const address = 'Shop #2 (rear), 1/5 Smith & O’Connell St?q=x, Fitzroy';
  const link = new URL(mapsLink(system, { ...HERE, address }));
  expect([link.protocol, link.searchParams.get(field)]).toEqual([protocol, address]);
});

test('distances and times round up into the next unit', () => {
  expect([58, 994, 996, 1_278, 99_990].map(distanceText)).toEqual([
    '60 m',
    '990 m',
    '1.0 km',
    '1.3 km',
    '100 km',
  ]);
  expect([5, 135, 3_590, 3_900].map(durationText)).toEqual([
    '1 min',
    '2 min',
    '1 h 0 min',
    '1 h 5 min',
  ]);
});
