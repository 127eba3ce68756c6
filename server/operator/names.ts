/** Staff know things by name, and no two people or programs type a name quite alike. */
import { stripVTControlCharacters } from 'node:util';
import { groupBy } from '@/domain/groupBy';
import { refuse } from './errors';

const INVISIBLE = /[\u00ad\u200b\u2060\ufeff\p{Bidi_Control}]/gu;

/** The form in which text is kept: on one line, singly spaced, with accents composed. */
export function tidy(text: string): string {
  return stripVTControlCharacters(text)
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Undoes the curly quotes and long dashes that word processors put in. */
export function plainPunctuation(text: string): string {
  return text
    .replace(/[‘’ʼ′`´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[\p{Pd}−]/gu, '-');
}

/** The form in which names are compared: "CAFE O’BRIEN" is "Café O'Brien", and "St." is "St". */
export function nameKey(name: string): string {
  return plainPunctuation(tidy(name))
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\.(?= |$)/g, '')
    .toLowerCase();
}

/** Gives a look-up by name. Where two names are alike, only the exact spelling will do. */
export function byName<Item extends { name: string }>(
  items: Item[],
): (name: string) => Item | undefined {
  const groups = groupBy(items, ({ name }) => nameKey(name));
  return (name) => {
    const alike = groups.get(nameKey(name)) ?? [];
    if (alike.length < 2) return alike[0];
    return (
      alike.find((item) => item.name === tidy(name)) ??
      refuse(name, `could be ${alike.map((item) => item.name).join(' or ')}. Spell it exactly.`)
    );
  };
}
