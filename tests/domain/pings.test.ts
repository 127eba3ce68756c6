import fc from 'fast-check';
import { getDistance } from 'geolib';
import { describe, expect, test } from 'vitest';
import { usableFixes, type Fix } from '@/domain/tracking/fix';
import { isPingDue } from '@/domain/tracking/pings';
import { away, fixAt } from '@/tests/support/locationDevice';

const DAIRY = { lat: -37.8, lng: 144.94 };
const START = Date.parse('2027-01-07T17:00:00Z');

const fix = (seconds, metres = 0) =>
  fixAt(away(DAIRY, metres), { takenAt: START + seconds * 1000 });

function pingsFrom(fixes: Fix[]) {
  const pings: Fix[] = [];
  for (const next of fixes)
    if (isPingDue(pings.at(-1) ?? null, next, next.takenAt)) pings.push(next);
  return pings;
}

describe('the ping rule', () => {
  test.each([
    ['parked', 0, 5, [0, 30, 60]],
    ['parked, with fixes a moment early', 0, 4.99, [0, 30, 60]],
    ['walking', 1.5, 1, [0, 30, 60]],
    ['crawling in traffic', 4, 1, [0, 25, 50]],
    ['at 36 km/h', 10, 1, [0, 10, 20, 30, 40, 50, 60]],
  ])('%s', (_, speed, secondsApart, expected) => {
    const times = Array.from({ length: 60 / secondsApart + 1 }, (_, n) => n * secondsApart);
    const pings = pingsFrom(times.map((seconds) => fix(seconds, seconds * speed)));
    expect(pings.map(({ takenAt }) => Math.round((takenAt - START) / 1000))).toEqual(expected);
  });

  test('on any drive, each ping is the first fix that is 30 s or 100 m from the last', () => {
    const step = fc.tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: -60, max: 150 }));
    const holds = (steps) => {
      let [seconds, metres] = [0, 0];
      const fixes = steps.map(([time, move]) => fix((seconds += time), (metres += move)));
      const pings = new Set(pingsFrom(fixes));
      let [last] = fixes;
      for (const next of fixes.slice(1)) {
        const far = next.takenAt - last.takenAt >= 30_000 || getDistance(last, next) >= 100;
        expect(pings.has(next)).toBe(far);
        if (far) last = next;
      }
    };
    fc.assert(fc.property(fc.array(step, { minLength: 2, maxLength: 60 }), holds), { seed: 30 });
  });

  test('a position remembered from before Start is not the first ping', () => {
    expect(isPingDue(null, fix(-600), START)).toBe(false);
    expect(isPingDue(null, fix(-2), START)).toBe(true);
  });

  test('a fix that comes late counts, unless it is older than the last ping', () => {
    expect(isPingDue(fix(0), fix(40), START + 600_000)).toBe(true);
    expect(isPingDue(fix(0), fix(-40, 500), START)).toBe(false);
  });

  test('putting the clock back an hour does not stop pings for an hour', () => {
    expect(isPingDue(fix(3600), fix(0), START)).toBe(true);
  });
});

describe('readings', () => {
  test('an unknown speed or heading becomes null', () => {
    const reading = { ...fix(0), speed: -1, heading: NaN };
    expect(usableFixes([reading], START, 0)).toEqual([{ ...reading, speed: null, heading: null }]);
  });

  test('those that are no position are dropped, and the rest are put in order', () => {
    const broken = [{ lat: NaN }, { lng: 181 }, { accuracy: -1 }, { takenAt: NaN }];
    const readings = [fix(-1), ...broken.map((part) => ({ ...fix(0), ...part })), fix(-2)];
    expect(usableFixes(readings, START, 0)).toEqual([fix(-2), fix(-1)]);
  });

  test('one with the true time is current on a phone whose clock is ten minutes fast', () => {
    const readings = [fix(-602), fix(-1), fix(-300)];
    expect(usableFixes(readings, START, -600_000)).toEqual([fix(-300), fix(-2), fix(-1)]);
  });

  test('one from the future is taken as made now', () => {
    expect(usableFixes([fix(900)], START, 0)).toEqual([fix(0)]);
  });
});
