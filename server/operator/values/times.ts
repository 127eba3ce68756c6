import { refuse } from '@/server/operator/errors';

export const DAY_MINUTES = 24 * 60;

const IN_WORDS = new Map([
  ['midnight', 0],
  ['noon', 720],
  ['midday', 720],
]);
const CLOCK = /^(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.][0-5]\d(?:\.0+)?)?)? ?(?:([ap])\.? ?m?\.?|h|hrs)?$/;
const ADVICE = 'Write it as 6:30 am or 06:30.';

/** Gives the minutes past midnight. A time with no am or pm is on the 24-hour clock. */
export function readTime(typed: string): number {
  const text = typed.normalize('NFKC').toLowerCase();
  const named = IN_WORDS.get(text.replace(/^12 ?/, ''));
  if (named !== undefined) return named;

  if (/^0[.,]\d+$/.test(text)) {
    refuse(typed, 'is Excel’s fraction of a day. Format the column as a time and save again.');
  }
  if (/^\d\d?[.,]\d$/.test(text)) refuse(typed, `could be minutes or a part of an hour. ${ADVICE}`);
  if (/^\d\d?$/.test(text)) refuse(typed, `needs minutes, or am or pm. ${ADVICE}`);

  const [, hourText, minuteText = 0, half] = CLOCK.exec(text) ?? [];
  const hour = Number(hourText);
  const contradicts = half === 'a' ? hour > 12 : half === 'p' && (hour === 0 || hour > 23);
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const minutes = hourOfDay * 60 + Number(minuteText);
  return minutes <= DAY_MINUTES && !contradicts
    ? minutes
    : refuse(typed, `is not a time. ${ADVICE}`);
}

export function timeInWords(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}

export interface ClockTime {
  typed: string;
  minutes: number;
}

/** In "1:00 to 2:00 pm", the one "pm" may be meant for both. */
export function mayShareAfternoon(start: ClockTime, end: ClockTime): boolean {
  const isBare = /^[1-9]\d?[:.][\d:.]+$/.test(start.typed);
  return isBare && /p/i.test(end.typed) && start.minutes + DAY_MINUTES / 2 <= end.minutes;
}
