import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { byName, nameKey } from '@/server/operator/names';
import { readDate } from '@/server/operator/values/dates';
import { readKegCode, readKegState } from '@/server/operator/values/kegs';
import { readKegCount, readLatitude, readLitres } from '@/server/operator/values/numbers';
import { readAvatarUrl, readName } from '@/server/operator/values/text';
import { readTime, timeInWords } from '@/server/operator/values/times';
import { readTimeZone, wallClock } from '@/server/operator/values/zone';

type Reader = (typed: string) => unknown;

const SPELLINGS: [Reader, unknown, string][] = [
  [readDate, '2027-01-07', '7/1/2027|07/01/27|7.1.2027|7-1-2027|2027-01-07|2027/1/7|20270107'],
  [readDate, '2027-01-07', '7-Jan-27|7Jan2027|Thursday, 7 January 2027|Thurs 7th of Jan 2027'],
  [readDate, '2027-01-07', 'January 7, 2027|7/01/2027 0:00|7/1/27 12:00:00 AM|2027-01-07T00:00:00'],
  [readDate, '2027-09-01', '1 Sept 2027|1st September 27'],
  [readTime, 390, '6:30|06:30:00|6:30 am|6.30am|6:30:00 AM|6:30 a.m.|0630|630|6.30|6h30'],
  [readTime, 1080, '6pm|6:00 PM|18:00|18:00 pm|1800 hrs'],
  [readTime, 0, '12am|12:00 am|0:00|midnight'],
  [readTime, 720, '12pm|12:00|12 noon|Midday'],
  [readLitres, 18, '18|18 L|18l|18 Litres|18.0|18,00|1.80E+01|１８'],
  [readKegCount, 2, '2|2.0|2 kegs'],
  [readLatitude, -37.8125, `-37.8125|-37,8125|−37.8125|37.8125° S|S 37.8125|37°48'45"S|(37.8125)`],
  [readLatitude, -37.8125, '-3.78125E+01|37°48.75′S'],
  [readKegCode, 'WC-0001', 'wc-0001|WC–0001'],
  [readKegCode, 'MAR-01', 'MAR-01'],
  [readKegState, 'in_transit', 'in_transit|In Transit|IN-TRANSIT|on van'],
  [readTimeZone, 'Australia/Adelaide', 'australia/adelaide'],
  [
    nameKey,
    "cafe o'brien",
    "Café O'Brien|CAFE\u0301 O’BRIEN|cafe\u00a0\u202fo`brien.|\u200bCafé O'Brien ",
  ],
];

describe.each(SPELLINGS)('%o gives %j', (read, value, spellings) => {
  test.each(spellings.split('|'))('for %s', (typed) => expect(read(typed)).toBe(value));
});

test.each<[string, Reader, string]>([
  ['1/13/2027', readDate, 'has the month first'],
  ['30/2/2027', readDate, 'is not a date'],
  ['7-Jan', readDate, 'needs a day, a month and a year'],
  ['Friday 7 January 2027', readDate, 'wrong day of the week for Thu 7 Jan 2027'],
  ['46394', readDate, 'Excel’s own count of days'],
  ['2027-01-06T13:00:00Z', readDate, 'is not a date'],
  ['today', readDate, 'is not a date'],
  ['6.5', readTime, 'could be minutes or a part of an hour'],
  ['6', readTime, 'needs minutes, or am or pm'],
  ['0.25', readTime, 'Excel’s fraction of a day'],
  ['13:00 am', readTime, 'is not a time'],
  ['24:01', readTime, 'is not a time'],
  ['6:75', readTime, 'is not a time'],
  ['1,000', readKegCount, 'could be thousands or a decimal'],
  ['-1', readKegCount, 'is not a whole number of kegs'],
  ['18.5', readLitres, 'is not a whole number of litres'],
  ['5 gal', readLitres, 'is not a whole number of litres'],
  ['-3.78E+01', readLatitude, 'rounded by Excel'],
  ['1.2E+11', readKegCode, 'a long number that Excel shortened'],
  ['1,001', readKegCode, 'formatted as a number'],
  ['Mar-01', readKegCode, 'took for a date'],
  ['=A1', readKegCode, 'must start with a letter or digit'],
  ['full', readKegState, 'is not one of: at dairy, in transit'],
  ['CafÃ© Blue', readName, 'garbled accent'],
  ['C:\\Photos\\mia.png', readAvatarUrl, 'is not a web address'],
  ['+10:00', readTimeZone, 'is not a time zone'],
  ['EST', readTimeZone, 'is not a time zone'],
  ['Australia/Geelong', readTimeZone, 'is not a time zone'],
])('%s is refused with its cause', (typed, read, cause) => {
  expect(() => read(typed)).toThrow(cause);
});

test('of two names that are alike, only the exact one is taken', () => {
  const find = byName([{ name: 'Rosé' }, { name: 'Rose' }]);
  expect(find('Rose\u0301')).toEqual({ name: 'Rosé' });
  expect(() => find('ROSE')).toThrow('could be Rosé or Rose');
});

test('every minute of the day is read back from its own wording', () => {
  const minutes = Array.from({ length: 1440 }, (_, minute) => minute);
  expect(minutes.map((minute) => readTime(timeInWords(minute)))).toEqual(minutes);
});

test('any date is read back from each way that Australia writes it', () => {
  const days = fc.date({ min: new Date('2020'), max: new Date('2099'), noInvalidDate: true });
  const styles = fc.constantFrom('short', 'medium', 'long', 'full');
  const property = fc.property(days, styles, (day, dateStyle) => {
    const typed = day.toLocaleDateString('en-AU', { dateStyle, timeZone: 'UTC' });
    expect(readDate(typed)).toBe(day.toISOString().slice(0, 10));
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test.each([
  ['Australia/Melbourne', '2027-01-07', 390, ['2027-01-06T19:30']],
  ['Australia/Adelaide', '2027-07-07', 390, ['2027-07-06T21:00']],
  ['Australia/Melbourne', '2027-10-03', 119, ['2027-10-02T15:59']],
  ['Australia/Melbourne', '2027-10-03', 150, []],
  ['Australia/Melbourne', '2027-10-03', 180, ['2027-10-02T16:00']],
  ['Australia/Melbourne', '2027-04-04', 150, ['2027-04-03T15:30', '2027-04-03T16:30']],
  ['Australia/Melbourne', '2027-04-03', 1440 + 240, ['2027-04-03T18:00']],
  ['Australia/Brisbane', '2027-10-03', 150, ['2027-10-02T16:30']],
])('in %s on %s, minute %i is %j in UTC', (zone, date, minutes, instants) => {
  expect(wallClock(zone)(date, minutes).map((instant) => instant.slice(0, 16))).toEqual(instants);
});
