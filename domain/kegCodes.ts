import { refusal, type Refusal } from './errors';
import type { ListedKeg } from './model';

export type CodeSource = 'camera' | 'typed';

/** The form in which a code is stored and printed. */
export function normaliseCode(text: string): string {
  return text.trim().toUpperCase();
}

/** The form in which a code is looked up, since gloved thumbs leave the hyphens out. */
export function looseCode(text: string): string {
  return normaliseCode(text).replace(/[\s-]/g, '');
}

/** Picks the keg that `text` means from those that share its loose code. */
export function matchKeg(
  candidates: ListedKeg[],
  text: string,
  source: CodeSource,
): ListedKeg | Refusal {
  const exact = candidates.find((keg) => normaliseCode(keg.code) === normaliseCode(text));
  if (exact) return exact;
  const [only, ...others] = source === 'typed' ? candidates : [];
  if (!only) return refusal('unknown_keg');
  return others.length > 0 ? refusal('ambiguous_code') : only;
}
