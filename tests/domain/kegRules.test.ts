import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createDay, minute } from './day';

test.each([
  ['at_dairy', 'in_transit', 'keg_not_loaded', 'keg_not_at_venue', 'at_dairy'],
  ['in_transit', 'in_transit', 'at_venue', 'keg_not_at_venue', 'at_dairy'],
  ['returning', 'in_transit', 'keg_not_loaded', 'keg_not_at_venue', 'at_dairy'],
  ['here', 'in_transit', 'keg_already_here', 'returning', 'at_dairy'],
  ['elsewhere', 'in_transit', 'wrong_venue', 'wrong_venue', 'at_dairy'],
  ['retired', 'keg_retired', 'keg_retired', 'keg_retired', 'keg_retired'],
])('for a keg %s, load gives %s, deliver %s, collect %s and unload %s', (place, ...expected) => {
  const { addKeg, scan, stops } = createDay();
  const currentVenueId = { here: stops[0].venueId, elsewhere: stops[1].venueId }[place];
  const scans = [['load'], ['deliver', stops[0]], ['collect', stops[0]], ['unload']];
  const results = scans.map(([kind, stop]) => {
    const scanned = currentVenueId ? addKeg('at_venue', { currentVenueId }) : addKeg(place);
    const { keg, error } = scan(kind, scanned, stop);
    return error ?? keg.state;
  });
  expect(results).toEqual(expected);
});

test('a first scan places the keg at the venue and implies arrival', () => {
  const { addKeg, scan, stops } = createDay();
  const { keg, stop } = scan('deliver', addKeg('in_transit'), stops[0]);
  expect(keg.currentVenueId).toBe(stops[0].venueId);
  expect(stop).toMatchObject({ status: 'arrived', arrivedAt: minute(1) });
});

test('a keg counts once at a stop, whichever way it is scanned', () => {
  const { addKeg, scan, stops } = createDay();
  const keg = addKeg('in_transit');
  scan('deliver', keg, stops[0]);
  expect(scan('deliver', keg, stops[0]).message).toBe('Already scanned');
  expect(scan('collect', keg, stops[0]).message).toBe('Already scanned');
});

test('a keg can be loaded again once it has been unloaded, but not before', () => {
  const { addKeg, scan } = createDay();
  const keg = addKeg('at_dairy');
  const errors = ['load', 'load', 'unload', 'unload', 'load'].map((kind) => scan(kind, keg).error);
  expect(errors).toEqual([undefined, 'already_scanned', undefined, 'already_scanned', undefined]);
});

test('an empty collected on this run is not offered for delivery, but is on the next', () => {
  const { addKeg, scan, stops } = createDay();
  const keg = addKeg('at_venue', { currentVenueId: stops[0].venueId });
  scan('collect', keg, stops[0]);
  expect(scan('deliver', keg, stops[1]).error).toBe('keg_empty');
  expect(scan('deliver', keg, stops[2]).error).toBe('keg_not_loaded');
});

test('a scan names a stop of its own run that is not yet confirmed', () => {
  const { addKeg, confirm, scan, runs, stops } = createDay();
  const keg = addKeg('in_transit');
  expect(scan('deliver', keg, stops[2], { runId: runs[0].id }).error).toBe('unknown_stop');
  confirm(stops[0]);
  expect(scan('deliver', keg, stops[0]).error).toBe('stop_confirmed');
});

test('a scan older than another’s move is refused, but not one older than one’s own', () => {
  const { addKeg, scan, state } = createDay();
  const movedBy = (driverId) =>
    addKeg('at_dairy', { lastMove: { eventId: randomUUID(), at: minute(30), driverId } });
  expect(scan('load', movedBy(randomUUID())).error).toBe('keg_moved');
  expect(scan('load', movedBy(null)).error).toBe('keg_moved');
  expect(scan('load', movedBy(state.driverId)).keg.state).toBe('in_transit');
  expect(scan('load', movedBy(null), undefined, { at: minute(31) }).keg.state).toBe('in_transit');
});

test('undo takes back a keg’s moves, latest first, and it can then be scanned again', () => {
  const { act, addKeg, scan, state, stops } = createDay();
  const keg = addKeg('at_venue', { currentVenueId: stops[1].venueId });
  const undo = ({ event }) => act({ action: 'undo', eventId: event.id });
  const loaded = scan('load', keg);
  const delivered = scan('deliver', keg, stops[0]);

  expect(undo(loaded).error).toBe('scan_superseded');
  expect(undo(delivered).keg.state).toBe('in_transit');
  expect(undo(delivered).error).toBe('already_undone');
  expect(undo(scan('deliver', keg, stops[0])).keg.state).toBe('in_transit');
  expect(undo(loaded).keg).toEqual(keg);
  expect(state.events.size).toBe(3);
});

test('a scan cannot be undone once its stop is confirmed', () => {
  const { act, addKeg, confirm, scan, stops } = createDay();
  const { event } = scan('deliver', addKeg('in_transit'), stops[0]);
  confirm(stops[0]);
  expect(act({ action: 'undo', eventId: event.id }).error).toBe('stop_confirmed');
});
