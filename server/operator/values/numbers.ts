import type { Coordinates } from '@/domain/model';
import { KEGS_PER_STOP_MAX } from '@/domain/work/records';
import { refuse } from '@/server/operator/errors';
import { plainPunctuation } from '@/server/operator/names';

const LITRES_MAX = 1000;
const STOP_NUMBER_MAX = 1_000_000;

// From Macquarie Island to the Torres Strait, and from the Cocos Islands to Norfolk Island.
const isSouthing = (degrees: number): boolean => degrees >= 9 && degrees <= 55;
const isEasting = (degrees: number): boolean => degrees >= 96 && degrees <= 168;

const DECIMAL_DEGREES = /^(\d{1,3}(?:\.\d+)?) ?°?$/;
const DEGREES_MINUTES_SECONDS = /^(\d{1,3})° ?([0-5]?\d(?:\.\d+)?)'(?: ?([0-5]?\d(?:\.\d+)?)")?$/;
const SCIENTIFIC = /^-?\d(?:[.,](\d+))?E\+\d\d?$/i;

function plainFigures(typed: string): string {
  const text = plainPunctuation(typed).replace('º', '°').normalize('NFKC');
  return SCIENTIFIC.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

function wholeNumber(typed: string, unit: RegExp, min: number, max: number, what: string): number {
  const digits = plainFigures(typed).replace(unit, '');
  if (/^\d{1,3}[.,]\d{3}$/.test(digits)) {
    refuse(typed, 'could be thousands or a decimal. Write it with no point or comma.');
  }
  const value = /^\+?\d+([.,]0+)?$/.test(digits) ? parseInt(digits, 10) : NaN;
  if (value >= min && value <= max) return value;
  return refuse(typed, `is not ${what} from ${min} to ${max}.`);
}

export function readKegCount(typed: string): number {
  return wholeNumber(typed, / ?kegs?$/i, 0, KEGS_PER_STOP_MAX, 'a whole number of kegs');
}

export function readStopNumber(typed: string): number {
  return wholeNumber(typed, /^(stop |#)|\.$/gi, 0, STOP_NUMBER_MAX, 'a whole number');
}

export function readLitres(typed: string): number {
  return wholeNumber(
    typed,
    / ?(l|lt|ltrs?|lit(re|er)s?)\.?$/i,
    1,
    LITRES_MAX,
    'a whole number of litres',
  );
}

/** Reads -37.8136, -37,8136, 37.8136° S and 37°48'49"S alike. */
function readDegrees(typed: string, example: string): number {
  const [scientific, decimals = ''] = SCIENTIFIC.exec(typed) ?? [];
  if (scientific && decimals.length < 5) {
    refuse(typed, 'was rounded by Excel. Format the column as General and save again.');
  }
  const text = plainFigures(typed)
    .replace(/^\((.+)\)$/, '-$1')
    .replace(',', '.');
  const [, before = '', figure = '', after = ''] = /^([-+nsew]?) ?(.*?) ?([-nsew]?)$/i.exec(text)!;
  const parts = DECIMAL_DEGREES.exec(figure) ?? DEGREES_MINUTES_SECONDS.exec(figure);
  if (!parts) refuse(typed, `is not a number of degrees, such as ${example}.`);

  const [, degrees, minutes = 0, seconds = 0] = parts;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-sw]/i.test(before + after) ? -size : size;
}

export const readLatitude = (typed: string): number => readDegrees(typed, '-37.8136');
export const readLongitude = (typed: string): number => readDegrees(typed, '144.9631');

/** Says what is wrong with a point that is not in Australia, where all venues are. */
export function misplacement({ lat, lng }: Coordinates): string | null {
  if (isSouthing(-lat) && isEasting(lng)) return null;
  const point = `Latitude ${lat} and longitude ${lng}`;
  if (isEasting(Math.abs(lat)) && isSouthing(Math.abs(lng))) {
    return `${point} are swapped. In Australia the latitude is the one below zero.`;
  }
  if (isSouthing(lat) && isEasting(lng)) {
    return `Latitude ${lat} is north of the equator. It needs a minus sign.`;
  }
  return `${point} are not in Australia.`;
}
