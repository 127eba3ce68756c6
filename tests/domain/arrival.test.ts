import { describe, expect, test } from 'vitest';
import { destinationOf } from '@/domain/navigation/directions';
import { stopReached } from '@/domain/tracking/arrival';
import { away, fixAt } from '@/tests/support/locationDevice';

const CORNER = { lat: -37.8146, lng: 144.9617 };

/** Each stop is its metres along one street, its status and when it was reached. Ids count from 1. */
const street = (...stops) =>
  stops.map(([metres, status = 'pending', minute = 10], n) => ({
    id: n + 1,
    status,
    arrivedAt: status === 'pending' ? null : `2027-01-06T18:${minute}:00.000Z`,
    venue: away(CORNER, metres),
  }));
const reached = (stops, metres, given = {}) =>
  stopReached(stops, fixAt(away(CORNER, metres), given))?.id;

describe('automatic arrival', () => {
  test('happens at 100 m, and not at 101 m', () => {
    expect(reached(street([0]), 100)).toBe(1);
    expect(reached(street([0]), 101)).toBeUndefined();
  });

  test.each([
    [50, 1],
    [51, undefined],
    [null, undefined],
  ])('with an accuracy of %s m gives stop %s', (accuracy, id) => {
    expect(reached(street([0]), 0, { accuracy })).toBe(id);
  });

  test('takes only the nearest of five cafés in a laneway', () => {
    expect(reached(street([0], [15], [30], [45], [60]), 42)).toBe(4);
  });

  test('takes the earlier of two stops at one venue', () => {
    expect(reached(street([500], [0], [0]), 10)).toBe(2);
  });

  test('takes none while the driver is within 100 m of an arrived stop', () => {
    const stops = street([0, 'arrived'], [90]);
    expect(reached(stops, 90)).toBeUndefined();
    expect(reached(stops, 101)).toBe(2);
  });

  test.each(['completed', 'problem', 'skipped'])('never reopens a %s stop', (status) => {
    expect(reached(street([0, status]), 0)).toBeUndefined();
    expect(reached(street([0, status], [60]), 0)).toBe(2);
  });

  test('takes the next stop at any speed, and a later one only once the van has pulled up', () => {
    const stops = street([1000], [0]);
    expect(reached(stops, 950, { speed: 11 })).toBe(1);
    expect(reached(stops, 0, { speed: 11 })).toBeUndefined();
    expect(reached(stops, 0, { speed: 1 })).toBe(2);
    expect(reached(stops, 0, { speed: null })).toBe(2);
  });
});

describe('the next stop', () => {
  const stops = street([0, 'completed'], [500, 'problem'], [1000], [1500, 'arrived', 20]);

  test('is the arrived one while the driver is there, or may be', () => {
    expect(destinationOf(stops, away(CORNER, 1450)).id).toBe(4);
    expect(destinationOf(stops, null).id).toBe(4);
  });

  test('is the first open one once they have driven on', () => {
    expect(destinationOf(stops, away(CORNER, 1300)).id).toBe(3);
  });

  test('is the one arrived last, if two are', () => {
    const laneway = street([0, 'arrived', 10], [40, 'arrived', 11]);
    expect(destinationOf(laneway, CORNER).id).toBe(2);
    expect(destinationOf(laneway, null).id).toBe(2);
  });

  test('is not one passed on the way to the last, when a basement hides the position', () => {
    const passed = street([0, 'completed', 20], [500], [1000, 'arrived', 10]);
    expect(destinationOf(passed, null).id).toBe(2);
  });

  test('is none when no stop is open', () => {
    expect(destinationOf(stops.slice(0, 2), CORNER)).toBeNull();
  });
});
