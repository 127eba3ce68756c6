import { normaliseCode } from '@/domain/kegCodes';
import { KEG_STATES, type KegState } from '@/domain/model';
import { refuse } from '@/server/operator/errors';
import { plainPunctuation } from '@/server/operator/names';

const CODE_MAX_LENGTH = 40;
const CODE = /^[A-Z0-9][A-Z0-9 _./#:-]*$/;

const SHORTENED_BY_EXCEL = /^\d([.,]\d+)?E\+\d+$/i;
const DECIMAL = /^\d+([.,]0+|(,\d{3})+)$/;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)';
const DATED_BY_EXCEL = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d|\\d\\d?/\\d\\d?/\\d{4})$`);
const ADVICE = 'Format the column as Text and enter the codes again.';

const STATE_WORDS: Record<KegState, RegExp> = {
  at_dairy: /^(at|in)?(the)?(dairy|depot)$/,
  in_transit: /^((in)?transit|loaded|on(the)?(van|truck))$/,
  at_venue: /^((at)?(the)?venue|delivered)$/,
  returning: /^(returning|collected)$/,
  retired: /^(retired|scrapped)$/,
};

export function readKegCode(typed: string): string {
  if (SHORTENED_BY_EXCEL.test(typed)) {
    refuse(typed, `is a long number that Excel shortened, losing its last digits. ${ADVICE}`);
  }
  if (DECIMAL.test(typed)) refuse(typed, `is a code that Excel formatted as a number. ${ADVICE}`);
  if (DATED_BY_EXCEL.test(typed)) refuse(typed, `is a code that Excel took for a date. ${ADVICE}`);

  const code = normaliseCode(plainPunctuation(typed));
  if (code.length > CODE_MAX_LENGTH) refuse(typed, `is longer than ${CODE_MAX_LENGTH} characters.`);
  if (CODE.test(code)) return code;
  return refuse(typed, 'must start with a letter or digit, and hold only those and - _ . / # :');
}

export function readKegState(typed: string): KegState {
  const words = typed.toLowerCase().replace(/[^a-z]/g, '');
  return (
    KEG_STATES.find((state) => STATE_WORDS[state].test(words)) ??
    refuse(typed, `is not one of: ${KEG_STATES.join(', ').replaceAll('_', ' ')}.`)
  );
}

/** Says what is wrong if a keg's state and its venue, or its lack of one, disagree. */
export function placeConflict(state: KegState, venue?: string): string | null {
  if (state === 'at_venue')
    return venue ? null : 'A keg that is at a venue needs the venue’s name.';
  return venue ? `A keg can’t be both ${state.replace('_', ' ')} and at ${venue}.` : null;
}
