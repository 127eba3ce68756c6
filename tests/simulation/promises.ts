/** What must hold once the link has healed, judged from the tables and not by the app's rules. */
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { today } from '@/tests/support/fixtures';

const sortedIds = (rows) => rows.map(({ id }) => id).sort();

/** The server has one copy of each, or else the phone says why not: never both, never neither. */
async function nothingLostOrDoubled({ database: { rows }, settings }, { driver, phone, saw }) {
  const rejected = new Set(phone.unsynced.filter((item) => item.rejectReason).map(({ id }) => id));
  const kept = (...actions) =>
    [...saw.records.values()].filter(
      ({ id, action }) => actions.includes(action) && !rejected.has(id),
    );
  const mine = (sql) => rows(`SELECT ${sql}`, [driver.id]);
  const distinct = (records, field) => [...new Set(records.map((record) => record[field]))].sort();

  const events = await mine('* FROM keg_events WHERE driver_id = $1 ORDER BY applied_order');
  // A scan that the driver took back and the server never took leaves nothing to show.
  for (const { id, eventId } of kept('undo')) {
    if (!events.some((event) => event.id === eventId)) rejected.add(id).add(eventId);
  }
  assert.deepEqual(
    events.map(({ id, kind, keg_id, stop_id }) => [id, kind, keg_id, stop_id]),
    kept('keg_event').map(({ id, kind, kegId, stopId }) => [id, kind, kegId, stopId]),
  );
  assert.deepEqual(
    sortedIds(events.filter((event) => event.undone_at)),
    distinct(kept('undo'), 'eventId'),
  );

  const mismatches = kept('confirm').filter(
    ({ delivered, collected }) => delivered !== 1 || collected !== 1,
  );
  assert.deepEqual(
    sortedIds(
      await mine('issues.id FROM issues JOIN stops ON stops.id = stop_id WHERE driver_id = $1'),
    ),
    sortedIds([...kept('issue', 'skip'), ...mismatches]),
  );
  for (const [action, field, table, column] of [
    ['confirm', 'stopId', 'stops', 'completed_at'],
    ['start', 'runId', 'runs', 'started_at'],
    ['finish', 'runId', 'runs', 'finished_at'],
  ]) {
    const stamped = await mine(`id FROM ${table} WHERE driver_id = $1 AND ${column} IS NOT NULL`);
    assert.deepEqual(sortedIds(stamped), distinct(kept(action), field));
  }

  // Nothing in these days gives the server cause to refuse a photo or a message.
  const photos = await mine('* FROM photos WHERE driver_id = $1 AND removed_at IS NULL');
  assert.deepEqual(
    sortedIds(photos),
    [...saw.photos].flatMap(([id, { removed }]) => (removed ? [] : id)).sort(),
  );
  for (const { storage_path, sha256 } of photos) {
    const bytes = await readFile(join(settings.photoDir, storage_path));
    assert.equal(createHash('sha256').update(bytes).digest('hex'), sha256);
  }
  const messages = await mine('* FROM messages WHERE sender_id = $1 ORDER BY sent_at');
  assert.deepEqual(
    messages.flatMap(({ body }) => body || []),
    saw.messages,
  );
  assert.deepEqual(
    messages.flatMap(({ photo_path }) => photo_path ?? []).sort(),
    photos.flatMap((photo) => (photo.conversation_id ? photo.storage_path : [])).sort(),
  );
}

async function phoneAgreesWithServer({ database: { rows } }, { driver, phone }) {
  for (const run of await rows('SELECT * FROM runs WHERE driver_id = $1 AND date = $2', [
    driver.id,
    today(),
  ])) {
    const shown = phone.view.runs.get(run.id);
    assert.deepEqual(
      [shown.status, shown.startedAt, shown.finishedAt],
      [run.status, run.started_at, run.finished_at],
    );
    const stops = await rows(
      `SELECT id, status, arrived_at AS "arrivedAt", completed_at AS "completedAt", silent,
         ARRAY(SELECT id::text FROM keg_events WHERE stop_id = stops.id AND undone_at IS NULL ORDER BY keg_events.id) AS scans,
         ARRAY(SELECT id::text FROM issues WHERE stop_id = stops.id ORDER BY issues.id) AS issues,
         ARRAY(SELECT id::text FROM kegs WHERE current_venue_id = venue_id ORDER BY kegs.id) AS kegs
       FROM stops WHERE run_id = $1 ORDER BY sequence`,
      [run.id],
    );
    const shownStops = shown.stops.map(
      ({ id, status, arrivedAt, completedAt, silent, ...stop }) => ({
        ...{ id, status, arrivedAt, completedAt, silent },
        scans: sortedIds(stop.scans.filter(({ counted }) => counted)),
        issues: sortedIds(stop.issues),
        kegs: sortedIds(stop.kegsAtVenue),
      }),
    );
    assert.deepEqual(shownStops, stops);
  }

  for (const { code, state } of await rows('SELECT * FROM kegs WHERE dairy_id = $1', [
    driver.dairyId,
  ])) {
    assert.equal((await phone.driver.work.kegsResembling(code))[0].state, state);
  }

  const { conversations, threads } = phone.driver.chat;
  for (const { id, unread } of await rows('SELECT * FROM conversations WHERE driver_id = $1', [
    driver.id,
  ])) {
    assert.equal(conversations.getState().find((each) => each.id === id).unread, unread);
    assert.deepEqual(
      (threads.getState().get(id)?.messages ?? []).map(({ body }) => ({ body })),
      await rows('SELECT body FROM messages WHERE conversation_id = $1 ORDER BY sent_at', [id]),
    );
  }
}

async function kegsFollowTheirTrails({ database: { rows } }, kegsAtDawn) {
  for (const keg of kegsAtDawn) {
    let place = [keg.state, keg.current_venue_id];
    const trail = await rows(
      `SELECT kind, from_state, from_venue_id, venue_id FROM keg_events LEFT JOIN stops ON stops.id = stop_id
       WHERE keg_id = $1 AND undone_at IS NULL ORDER BY applied_order`,
      [keg.id],
    );
    for (const { kind, from_state, from_venue_id, venue_id } of trail) {
      assert.deepEqual([from_state, from_venue_id], place);
      assert.notEqual(from_state, 'retired');
      if (kind === 'deliver') assert.deepEqual(place, ['in_transit', null]);
      if (kind === 'collect') assert.deepEqual(place, ['at_venue', venue_id]);
      place = {
        load: ['in_transit', null],
        deliver: ['at_venue', venue_id],
        collect: ['returning', null],
        unload: ['at_dairy', null],
      }[kind];
    }
    const [now] = await rows('SELECT * FROM kegs WHERE id = $1', [keg.id]);
    assert.deepEqual([now.state, now.current_venue_id], place);
  }
}

async function noticesFollowConfirms({ database: { rows } }, { driver, saw }) {
  const stops = await rows(
    `SELECT id, completed_at, silent,
       (SELECT coalesce(json_agg(ARRAY[delivered, collected]), '[]') FROM delivery_notices WHERE stop_id = stops.id) AS notices
     FROM stops WHERE driver_id = $1`,
    [driver.id],
  );
  const records = [...saw.records.values()];
  for (const { id, completed_at, silent, notices } of stops) {
    const first =
      completed_at && records.find(({ action, stopId }) => action === 'confirm' && stopId === id);
    assert.equal(silent, first?.silent ?? false);
    assert.deepEqual(notices, first && !silent ? [[first.delivered, first.collected]] : []);
  }
}

export async function checkPromises({ server, kegs, vans }) {
  for (const van of vans) {
    await nothingLostOrDoubled(server, van);
    await phoneAgreesWithServer(server, van);
    await noticesFollowConfirms(server, van);
  }
  await kegsFollowTheirTrails(server, kegs);
  assert.deepEqual(
    server.logs.splice(0).filter((line) => line.includes('"statusCode":500')),
    [],
  );
}
