/** When and where the demo is being looked at. Its day is laid out around this. */
export interface Moment {
  now: Date;
  timeZone: string;
}

export function dateOf({ now, timeZone }: Moment): string {
  // Swedish writes dates the ISO way.
  return now.toLocaleDateString('sv', { timeZone });
}
