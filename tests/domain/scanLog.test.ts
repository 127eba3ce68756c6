import { expect, test } from 'vitest';
import { refusal } from '@/domain/errors';
import { codeOf, dismissScan, EMPTY_SCAN_LOG, logScan } from '@/domain/work/scanLog';

const accepted = (code): any => ({ accepted: true, keg: { code } });
const refused = (scannedText, error, keg = null): any => ({
  accepted: false,
  keg,
  scannedText,
  refusal: refusal(error),
});
const logOf = (...scans) => scans.reduce(logScan, EMPTY_SCAN_LOG);

test('refusals outlast later scans, newest first and one for each label', () => {
  const log = logOf(
    refused('A', 'unknown_keg'),
    refused('B', 'unknown_keg'),
    refused('A', 'unknown_keg'),
    accepted('C'),
  );
  expect(log.refused.map(codeOf)).toEqual(['A', 'B']);
  expect(codeOf(log.latest)).toBe('C');
});

test('a refusal goes once its keg is accepted, however its code was typed', () => {
  const log = logOf(refused('kg1', 'keg_not_loaded', { code: 'KG-1' }), accepted('KG-1'));
  expect(log.refused).toEqual([]);
});

test('"Already scanned" is told but not kept', () => {
  const repeat = refused('A', 'already_scanned');
  expect(logOf(repeat)).toEqual({ latest: repeat, refused: [] });
});

test('dismissing one refusal leaves the others', () => {
  const [first, second] = [refused('A', 'unknown_keg'), refused('B', 'unknown_keg')];
  expect(dismissScan(logOf(first, second), first)).toEqual({ latest: second, refused: [second] });
  expect(dismissScan(logOf(first, second), second)).toEqual({ latest: null, refused: [first] });
});

test('a mistyped code goes when the next one is typed, and an unknown label stays', () => {
  const typed = (scan) => ({ ...scan, typed: true });
  const log = logOf(
    refused('A', 'unknown_keg'),
    typed(refused('B9', 'unknown_keg')),
    typed(accepted('B')),
  );
  expect(log.refused.map(codeOf)).toEqual(['A']);
});
