import { expect, test } from 'vitest';
import { looseCode, matchKeg } from '@/domain/kegCodes';

const kegs = ['KG-20417', 'A-12-3', 'A-1-23'].map((code) => ({ code }));

test.each([
  [' kg-20417\n', 'camera', 'KG-20417'],
  ['KG20417', 'camera', 'unknown_keg'],
  ['kg20417', 'typed', 'KG-20417'],
  ['kg 20417', 'typed', 'KG-20417'],
  ['a-1-23', 'typed', 'A-1-23'],
  ['a123', 'typed', 'ambiguous_code'],
  ['', 'typed', 'unknown_keg'],
])('%j, %s, gives %s', (text, source, expected) => {
  const candidates = kegs.filter(({ code }) => looseCode(code) === looseCode(text));
  const { code, error } = matchKeg(candidates, text, source);
  expect(code ?? error).toBe(expected);
});
