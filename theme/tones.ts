import type { Colour } from './palette';

export type Tone = 'neutral' | 'primary' | 'good' | 'waiting' | 'bad';

/** Classes are written out whole because Tailwind finds them by reading the source. */
export const tones: Record<Tone, { colour: Colour; tint: string }> = {
  neutral: { colour: 'soft', tint: 'border-soft/50 bg-soft/10' },
  primary: { colour: 'primary', tint: 'border-primary/50 bg-primary/10' },
  good: { colour: 'good', tint: 'border-good/50 bg-good/10' },
  waiting: { colour: 'waiting', tint: 'border-waiting/50 bg-waiting/10' },
  bad: { colour: 'bad', tint: 'border-alarm/60 bg-alarm/10' },
};
