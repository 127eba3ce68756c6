import { expect, test } from 'vitest';
import { byId } from '@/domain/work/state';
import { runsOfToday } from '@/domain/work/today';

const fourAm = new Date('2027-01-07T04:00:00+11:00');
const run = (id, date, status, finishedAt = null) => ({
  id,
  name: id,
  date,
  status,
  finishedAt,
  stops: [],
});

test('Today lists the date’s runs, and earlier ones still under way or finished since midnight', () => {
  const runs = byId([
    run('today', '2027-01-07', 'planned'),
    run('tomorrow', '2027-01-08', 'planned'),
    run('never started', '2027-01-06', 'planned'),
    run('left paused', '2027-01-05', 'paused'),
    run('finished last night', '2027-01-06', 'completed', '2027-01-06T12:59:00.000Z'),
    run('finished after midnight', '2027-01-06', 'completed', '2027-01-06T13:01:00.000Z'),
  ]);
  const listed = runsOfToday({ runs, downloaded: { date: '2027-01-07' } }, fourAm);
  expect(listed.map(({ id }) => id)).toEqual(['left paused', 'finished after midnight', 'today']);
});

test.each([
  [null, null],
  [{ date: '2027-01-05' }, null],
  [{ date: '2027-01-06' }, []],
  [{ date: '2027-01-07' }, []],
])('with the download %o, no runs reads as %o', (downloaded, expected) => {
  expect(runsOfToday({ runs: new Map(), downloaded }, fourAm)).toEqual(expected);
});
