/** Each reader in this folder turns what staff typed into a value, or says what is wrong with it. */
import { z } from 'zod';
import { OperatorError, refuse } from '@/server/operator/errors';
import { tidy } from '@/server/operator/names';

// What é and ’ become when Excel opens UTF-8 as Windows text and saves it again.
const GARBLED = /Ã[\u00a1-\u00bf]|â€/;

const emailSchema = z.email().max(254);
const addressSchema = z.url({ protocol: /^https?$/ }).max(2000);

export function textUpTo(maxLength: number): (typed: string) => string {
  return (typed) => {
    const text = tidy(typed);
    if (!text) throw new OperatorError('is empty.');
    if (text.length > maxLength) refuse(text, `is longer than ${maxLength} characters.`);
    if (GARBLED.test(text)) refuse(text, 'has a garbled accent or apostrophe. Type it again.');
    return text;
  };
}

export const readName = textUpTo(120);

export function readRego(typed: string): string {
  return textUpTo(12)(typed).toUpperCase();
}

export function readEmail(typed: string): string {
  const email = tidy(typed).toLowerCase();
  return emailSchema.safeParse(email).data ?? refuse(typed, 'is not an email address.');
}

export function readAvatarUrl(typed: string): string {
  const address = addressSchema.safeParse(tidy(typed)).data;
  return address ? new URL(address).href : refuse(typed, 'is not a web address (https://…).');
}
