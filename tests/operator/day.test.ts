import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { dayTables } from '@/server/operator/commands/dayTables';
import { dayReport } from '@/server/operator/day';
import { createMorning, createRun, minutesFromNow, today } from '@/tests/support/fixtures';
import { postPhoto } from '@/tests/support/photos';
import { startTestServer } from '@/tests/support/server';
import { collect, confirm, deliver, issue, start, sync, undo } from '@/tests/support/serverRecords';

const server = await startTestServer();
afterAll(server.close);
const { pool } = server.database;

test('the report has all that the driver sent, and nothing of another dairy’s', async () => {
  await createMorning(pool);
  const { dairy, driver, run, stops } = await createMorning(pool, { stops: 3, status: 'active' });
  const [quiet, noticed, troubled] = [stops[0]!, stops[1]!, stops[2]!];
  const phone = await server.signIn(driver);
  const misScan = deliver(troubled, troubled.full[0]!);
  await sync(phone, [
    ...quiet.full.map((keg) => deliver(quiet, keg)),
    collect(quiet, quiet.empties[0]!),
    confirm(quiet, { silent: true }),
    confirm(noticed),
    misScan,
    undo(misScan),
    collect(troubled, noticed.empties[0]!),
    issue(troubled, { note: 'Gate\nlocked\x1b[2J' }),
  ]);
  const removed = randomUUID();
  await postPhoto(phone, { stopId: troubled.id });
  await postPhoto(phone, { stopId: troubled.id, id: removed });
  await phone.delete(`/photos/${removed}`);
  const ping = (lat: number, minutes: number) => ({
    runId: run.id,
    lat,
    lng: 145,
    at: minutesFromNow(minutes),
  });
  await phone.post('/pings/batch', { pings: [ping(-37.2, -1), ping(-37.1, -2)] });

  const report = await dayReport(pool, dairy, run.date);
  expect(report).toMatchObject({
    runs: [{ run: run.name, status: 'active' }],
    stops: [{ status: 'completed' }, { status: 'completed' }, { status: 'problem' }],
    deliveries: [
      {
        venue: quiet.venue.name,
        silent: true,
        delivered: quiet.full.map(({ code }) => code),
        collected: [quiet.empties[0]!.code],
      },
      { venue: noticed.venue.name, silent: false },
    ],
    notices: [{ venue: noticed.venue.name }],
    issues: [{ venue: troubled.venue.name, type: 'access' }],
    rejected: [{ venue: troubled.venue.name, action: 'collect', keg: noticed.empties[0]!.code }],
    photos: [{ venue: troubled.venue.name, issue: null }],
    positions: [{ driver: driver.displayName, lat: -37.2 }],
  });
  const { path } = report.photos[0]!;
  expect(existsSync(join(server.settings.photoDir, path))).toBe(true);

  const tables = dayTables(report).join('\n');
  const shown = ['silent', 'Gate locked\ufffd[2J', report.rejected[0]!.reason, path, '-37.20000'];
  for (const text of shown) expect(tables).toContain(text);
});

test('today also has an earlier run that is under way, and a rejection that names no run', async () => {
  const { dairy, driver, run } = await createMorning(pool, { date: today(-2), status: 'paused' });
  await createRun(pool, driver, [], { date: today(-2), status: 'completed' });
  const at = '2025-06-30T14:30:00.000Z';
  await sync(await server.signIn(driver), [start({ id: randomUUID() }, { at })]);

  expect((await dayReport(pool, dairy, today())).runs).toMatchObject([{ run: run.name }]);
  expect((await dayReport(pool, dairy, today(2))).runs).toEqual([]);
  expect((await dayReport(pool, dairy, '2025-06-30')).rejected).toEqual([]);
  expect((await dayReport(pool, dairy, '2025-07-01')).rejected).toMatchObject([
    { action: 'start', run: null, at },
  ]);
});
