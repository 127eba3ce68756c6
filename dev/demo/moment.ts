import { todayIn } from '@/server/operator/values/zone';

/** When and where the demo is being looked at. Its day is laid out around this. */
export interface Moment {
  now: Date;
  timeZone: string;
}

export function dateOf({ now, timeZone }: Moment): string {
  return todayIn(timeZone, now);
}
