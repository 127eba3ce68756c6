import { expect, test } from 'vitest';
import { scanProgress } from '@/domain/work/scanProgress';

const scans = (kind: string, count: number) => Array(count).fill({ kind, counted: true });

function atDairy(kind, dairyScans, van: { full: number; empty: number }) {
  const view: any = {
    runs: new Map([['run', { plannedDeliver: 6, dairyScans }]]),
    stops: new Map(),
    van: { full: Array(van.full), empty: Array(van.empty) },
  };
  return scanProgress(view, { runId: 'run', stopId: null, kind });
}

test('a load counts towards its own run, whatever else is on the van', () => {
  const progress = atDairy('load', scans('load', 4), { full: 28, empty: 0 });
  expect(progress).toMatchObject({ scanned: 4, expected: 6 });
});

test('a rejected load is listed first if newest, and not counted', () => {
  const rejected = { kind: 'load', counted: false };
  const progress = atDairy('load', [...scans('load', 1), rejected], { full: 1, empty: 0 });
  expect(progress).toMatchObject({ scanned: 1, rows: [rejected, { counted: true }] });
});

test('an unload waits for the empties, and not for the full kegs', () => {
  const progress = atDairy('unload', [...scans('load', 6), ...scans('unload', 2)], {
    full: 6,
    empty: 3,
  });
  expect(progress).toMatchObject({ scanned: 2, expected: 5 });
});
